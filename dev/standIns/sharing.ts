import { switches } from "../state/switches";
import type { Sharing } from "@/services/contracts/sharing";

function download(href: string) {
  Object.assign(document.createElement("a"), { href, download: "amblet-card.jpg" }).click();
}

export const sharing: Sharing = {
  share: async (imageUri) => download(imageUri),
  async saveToPhotos(imageUri) {
    if (switches()["refuse-save"]) return "refused";
    download(imageUri);
    return "saved";
  },
};
