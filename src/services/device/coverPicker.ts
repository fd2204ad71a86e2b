import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { CoverPicker, PickedImage } from "../contracts/coverPicker";

function imageIn({ assets }: ImagePickerResult): PickedImage | null {
  if (!assets?.[0]) return null;
  const { uri, assetId } = assets[0];
  // iOS leaves off the scheme that the library's ids have. Android's id, if any, is not one of them.
  return { uri, assetId: Platform.OS === "ios" && assetId ? `ph://${assetId}` : null };
}

export const coverPicker: CoverPicker = {
  pick: () =>
    launchImageLibraryAsync({ mediaTypes: ["images"], shouldDownloadFromNetwork: true }).then(
      imageIn,
    ),
  async pendingPick() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? imageIn(result) : null;
  },
};
