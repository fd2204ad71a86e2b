import { Image } from "expo-image";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { CardCapture } from "../contracts/capture";
import { adoptTemporary } from "./files";

const JPEG_QUALITY = 0.92;
/** Taller than any ordinary picture, so that the width decides. */
const TALLEST_SHAPE = 8;

export const capture: CardCapture = {
  // Android's display size can change while the app runs.
  get pixelRatio() {
    return PixelRatio.get();
  },
  // Android's manipulator would decode at full size. On iOS expo-image does so too.
  sourceFor: async (uri, width) =>
    Platform.OS === "android"
      ? Image.loadAsync(uri, { maxWidth: width, maxHeight: width * TALLEST_SHAPE })
      : uri,
  async captureView(view, pixels) {
    // view-shot reads the size as points on iOS, but as pixels on Android.
    const pixelsPerUnit = Platform.OS === "ios" ? capture.pixelRatio : 1;
    const path = await captureRef(view, {
      format: "jpg",
      quality: JPEG_QUALITY,
      width: pixels.width / pixelsPerUnit,
      height: pixels.height / pixelsPerUnit,
    });
    return adoptTemporary(path);
  },
};
