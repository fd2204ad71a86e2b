import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 320;
const SAME_SPOT = 16;

let last = { at: -Infinity, x: 0, y: 0 };

/** Drops the second half of a double tap, which would land on whatever the first half opened. */
export const singleTap =
  (onPress: () => void, repeats = false) =>
  ({ timeStamp: at, nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) => {
    // A keyboard or a screen reader presses with no position.
    if (x > 0 && at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT)
      return;
    if (!repeats) last = { at, x, y };
    onPress();
  };
