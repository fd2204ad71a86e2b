import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import type { Tone } from "./Copy";
import { palette } from "@/theme/tokens";

type Props = { size?: number; tone?: Tone; label?: string };

/** The trail, walking in a circle. */
export function Spinner({ size = 36, tone = "accent", label }: Props) {
  const { t } = useTranslation();
  const turn = useSharedValue(0);
  useEffect(() => {
    turn.set(withRepeat(withTiming(360, { duration: 1100, easing: Easing.linear }), -1));
  }, [turn]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get()}deg` }] }));
  const line = { fill: "none", stroke: palette[tone], strokeWidth: 2.4 };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label ?? t("common.loading")}
      style={[{ width: size, height: size }, turning]}
    >
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Circle cx={18} cy={5} r={3} {...line} strokeWidth={1.8} />
        <Path d="M25 7A13 13 0 1 1 5 18" {...line} strokeLinecap="round" strokeDasharray="0.4 6" />
        <Circle cx={5} cy={18} r={3.8} fill={palette[tone]} />
      </Svg>
    </Animated.View>
  );
}
