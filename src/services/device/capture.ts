import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { CardCapture } from "../contracts/capture";
import { adoptTemporary } from "./files";

const JPEG_QUALITY = 0.92;

export const capture: CardCapture = {
  // Android's display size can change while the app runs.
  get pixelRatio() {
    return PixelRatio.get();
  },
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
