import Svg, { Path } from "react-native-svg";

import type { Tone } from "./Copy";
import { palette } from "@/theme/tokens";

const STROKES = {
  home: "M4.5 10.5 12 4l7.5 6.5V20h-15Z",
  sliders: "M4 8h16M4 16h16M9 5v6M15 13v6",
  left: "m14.5 6-6 6 6 6",
  right: "m9.5 6 6 6-6 6",
  up: "m6 14.5 6-6 6 6",
  down: "m6 9.5 6 6 6-6",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  check: "m5 12.5 4.5 4.5L19 7.5",
  close: "m6 6 12 12M18 6 6 18",
  more: "M4.5 11.5h1v1h-1ZM11.5 11.5h1v1h-1ZM18.5 11.5h1v1h-1Z",
  lock: "M6 11h12v9H6ZM8.5 11V8a3.5 3.5 0 0 1 7 0v3",
  calendar: "M4.5 6.5h15v13h-15ZM4.5 10.5h15M8.5 4v4M15.5 4v4",
  clock: "M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16ZM12 8v4.5l3 1.5",
  shift: "M4 8h14m-3-3 3 3-3 3M20 16H6m3-3-3 3 3 3",
  pin: "M12 21c-3-4-6.5-7-6.5-11a6.5 6.5 0 0 1 13 0c0 4-3.5 7-6.5 11ZM12 9.5v1",
  unpin: "M12 21c-3-4-6.5-7-6.5-11a6.5 6.5 0 0 1 13 0c0 4-3.5 7-6.5 11ZM4 4l16 16",
  flag: "M6 21V4m0 1h12l-3 4 3 4H6",
  frame: "M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5",
  crop: "M7 3v14h14M3 7h14v14",
  star: "m12 4 2.5 5.2 5.5.8-4 4 1 5.6-5-2.7-5 2.7L8 14l-4-4 5.5-.8Z",
  cloud: "M7.5 18a4 4 0 0 1-.5-8 5.2 5.2 0 0 1 10 .5 3.8 3.8 0 0 1-.3 7.5Z",
  photo: "M4 5h16v14H4Zm0 11 5-5 4 4 2.5-2.5L20 17M15.5 9h.01",
  trash: "M5 7h14M9.5 7V4.5h5V7M7 7l.8 13h8.4L17 7",
  warning: "M12 4 3 19.5h18ZM12 10v4M12 16.8v.2",
} as const;

export type IconName = keyof typeof STROKES;

type Props = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 24, tone = "text" }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={STROKES[name]}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={size < 18 ? 2.4 : 1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
