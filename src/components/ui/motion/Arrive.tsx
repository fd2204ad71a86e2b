import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";

import { springs } from "./springs";

type Props = {
  /** Its place among the things that arrive one after another. */
  turn?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Arrive({ turn = 0, style, children }: Props) {
  const away = useSharedValue(1);
  useEffect(() => away.set(withDelay(turn * 50, withSpring(0, springs.arrive))), [away, turn]);
  const rising = useAnimatedStyle(() => ({
    opacity: 1 - away.get(),
    transform: [{ translateY: away.get() * 10 }],
  }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
