import { NativeModules } from "react-native";

import { disk } from "./disk";
import { expoModule, freshEachTest, isIos, nativeError } from "./modules";

export const viewShot = freshEachTest(() => ({ fails: false, captures: [] }));
export const shareSheet = freshEachTest(() => ({ shared: [] }));
export const imagePicker = freshEachTest(() => ({
  cancels: false,
  /** Android holds a pick that outlived the app. */
  hasPendingPick: false,
  picks: 0,
}));

Object.defineProperty(NativeModules, "RNViewShot", {
  value: {
    async captureRef(_, options) {
      if (viewShot.fails) throw nativeError("E_UNABLE_TO_SNAPSHOT");
      const name = `${viewShot.captures.push(options)}.${options.format}`;
      return isIos
        ? disk.write(`file:///mock/tmp/ReactNative/${name}`).replace("file://", "")
        : disk.write(`file:///storage/cache/ReactNative-snapshot-image${name}`);
    },
  },
});

// The test renderer's views have no native tags, so any view gets the same one.
jest.doMock("react-native-view-shot", () => {
  const { captureRef } = jest.requireActual("react-native-view-shot");
  return { captureRef: (view, options) => captureRef(view && 1, options) };
});

expoModule("ExpoSharing", {
  async shareAsync(uri, options) {
    if (!disk.has(uri)) throw nativeError("ERR_FILE_PERMISSION");
    shareSheet.shared.push({ uri, ...options });
  },
});

function picked() {
  const uri = disk.write(`${disk.cache}ImagePicker/${++imagePicker.picks}.jpg`);
  const assetId = isIos ? "ASSET-1/L0/001" : null;
  return { canceled: false, assets: [{ uri, assetId, type: "image", width: 4000, height: 3000 }] };
}

expoModule("ExponentImagePicker", {
  launchImageLibraryAsync: async () =>
    imagePicker.cancels ? { canceled: true, assets: null } : picked(),
  ...(!isIos && {
    async getPendingResultAsync() {
      if (!imagePicker.hasPendingPick) return null;
      imagePicker.hasPendingPick = false;
      return picked();
    },
  }),
});
