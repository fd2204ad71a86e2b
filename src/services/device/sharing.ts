import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PermissionsAndroid, Platform } from "react-native";

import type { Sharing } from "../contracts/sharing";
import { isAndroidFrom } from "./androidVersion";

async function mayAddPhotos() {
  if (Platform.OS === "ios") return (await requestPermissionsAsync(true)).granted;
  if (isAndroidFrom(11)) return true;
  // The library's add-only request would also ask for photo positions, and fail without them.
  const answer = await PermissionsAndroid.request("android.permission.WRITE_EXTERNAL_STORAGE");
  return answer === "granted";
}

export const sharing: Sharing = {
  share: (imageUri, anchor) => shareAsync(imageUri, { mimeType: "image/jpeg", anchor }),
  async saveToPhotos(imageUri) {
    if (!(await mayAddPhotos())) return "refused";
    await Asset.create(imageUri);
    return "saved";
  },
};
