import { temporaryUri } from "./objectUrls";
import { displayable, PHOTO_TYPES } from "./photos/formats";
import type { CoverPicker } from "@/services/contracts/coverPicker";

const chooseFile = () =>
  new Promise<File | undefined>((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: PHOTO_TYPES, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const coverPicker: CoverPicker = {
  async pick() {
    const file = await chooseFile();
    return file ? { uri: temporaryUri(await displayable(file)), assetId: null } : null;
  },
  pendingPick: async () => null,
};
