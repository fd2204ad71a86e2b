import { clear, createStore, del, get, keys, set, setMany } from "idb-keyval";

import { switches } from "../state/switches";
import { discardAllTemporary, discardTemporary, lastingUri, readBlob } from "./objectUrls";
import type { FileStore } from "@/services/contracts/files";

const folder = createStore("amblet-dev-files", "files");
const uris = new Map<string, string>();

export const files: FileStore = {
  async keep(temporaryUri, name) {
    if (switches()["disk-full"]) throw new Error("No space left on the phone");
    await set(name, await readBlob(temporaryUri), folder);
    discardTemporary(temporaryUri);
  },
  async uriOf(name) {
    const blob = uris.has(name) ? undefined : await get<Blob>(name, folder);
    if (blob && !uris.has(name)) uris.set(name, lastingUri(blob));
    return uris.get(name) ?? null;
  },
  list: () => keys<string>(folder),
  async remove(name) {
    await del(name, folder);
    const uri = uris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    uris.delete(name);
  },
  discard: async (temporaryUri) => discardTemporary(temporaryUri),
  clearTemporary: async () => discardAllTemporary(),
};

export async function copyFile(name: string, newNames: readonly string[]) {
  const blob = await get<Blob>(name, folder);
  await setMany(
    newNames.map((newName) => [newName, blob]),
    folder,
  );
}

export const removeAllFiles = () => clear(folder);
