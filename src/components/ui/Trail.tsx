import Svg, { Circle, Path } from "react-native-svg";

import { palette } from "@/theme/tokens";
import { TRAIL } from "@/theme/trail";

type Props = { width?: number; colour?: string; ringColour?: string };

export function Trail({
  width = TRAIL.width,
  colour = palette.accent,
  ringColour = palette.text,
}: Props) {
  const { ring, dot } = TRAIL;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * TRAIL.height) / TRAIL.width}
      viewBox={`0 0 ${TRAIL.width} ${TRAIL.height}`}
    >
      <Path
        d={TRAIL.path}
        fill="none"
        stroke={colour}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="0.6 9.4"
      />
      <Circle cx={ring.x} cy={ring.y} r={7} fill="none" stroke={ringColour} strokeWidth={2.5} />
      <Circle cx={dot.x} cy={dot.y} r={8} fill={colour} />
    </Svg>
  );
}
