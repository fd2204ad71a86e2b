import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "../contracts/files";

const images = new Directory(Paths.document, "images");
const scratch = new Directory(Paths.cache, "scratch");

/** Where temporary images collect, by the start of their file's or folder's name. */
const LEFTOVERS = [
  { folder: Paths.cache, prefix: scratch.name },
  { folder: Paths.cache, prefix: "ImageManipulator" },
  // A pick that outlived the app is safe: Android copies it here only when it is asked for.
  { folder: Paths.cache, prefix: "ImagePicker" },
  // Captures and map snapshots that the app was killed too soon to adopt.
  { folder: Paths.cache, prefix: "ReactNative-snapshot-image" },
  { folder: Paths.cache, prefix: "AirMapSnapshot" },
  { folder: Paths.document, prefix: "snapshot-" },
];

async function moveInto(folder: Directory, file: File, name: string) {
  folder.create({ idempotent: true, intermediates: true });
  const target = new File(folder, name);
  await file.move(target);
  return target.uri;
}

function deleteIfPresent(file: File) {
  if (file.exists) file.delete();
}

/** Moves a library's output to where `clearTemporary` finds it. On iOS it comes as a bare path. */
export function adoptTemporary(pathOrUri: string): Promise<string> {
  const file = new File(pathOrUri.replace(/^\//, "file:///"));
  return moveInto(scratch, file, file.name);
}

export const files: FileStore = {
  async keep(temporaryUri, name) {
    await moveInto(images, new File(temporaryUri), name);
  },
  async uriOf(name) {
    const file = new File(images, name);
    return file.exists ? file.uri : null;
  },
  list: async () => (images.exists ? images.list().map(({ name }) => name) : []),
  remove: async (name) => deleteIfPresent(new File(images, name)),
  discard: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  async clearTemporary() {
    for (const { folder, prefix } of LEFTOVERS) {
      for (const entry of folder.list()) if (entry.name.startsWith(prefix)) entry.delete();
    }
  },
};
