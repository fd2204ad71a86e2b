import type { ImageRef } from "expo-image";
import type { View } from "react-native";

export interface CardCapture {
  /** Pixels per layout point in a capture: a view is laid out at its pixel size over this. */
  readonly pixelRatio: number;
  /** What the image manipulator should start from to make a copy this wide. Release an image. */
  sourceFor(uri: string, width: number): Promise<string | ImageRef>;
  /** Draws a mounted view into a temporary JPEG of exactly that many pixels, with no metadata. */
  captureView(view: View, pixels: { width: number; height: number }): Promise<string>;
}
