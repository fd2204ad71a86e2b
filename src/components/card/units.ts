import { useApp } from "@/context/AppContext";
import type { Box } from "@/card/layout";

/** A card is designed in pixels of its image, and laid out so that a capture has exactly those. */
export function useCardUnits() {
  const scale = 1 / useApp().capture.pixelRatio;
  return {
    scale,
    px: (pixels: number) => pixels * scale,
    place: ({ x, y, w, h }: Box) =>
      ({
        position: "absolute",
        left: x * scale,
        top: y * scale,
        width: w * scale,
        height: h * scale,
      }) as const,
  };
}
