import path from "node:path";

import { expoModule } from "./modules";

// expo-file-system ships an in-memory twin of its native half, but does not export it.
const root = path.dirname(require.resolve("expo-file-system/package.json"));
const native = expoModule("FileSystem", jest.requireActual(path.join(root, "mocks/FileSystem")));

beforeEach(() => native.__resetMockFileSystem());

const filesUnder = (uri) =>
  new native.FileSystemDirectory(uri)
    .listAsRecords()
    .flatMap((entry) => (entry.isDirectory ? filesUnder(entry.uri) : entry.uri));

export const disk = {
  documents: native.documentDirectory,
  cache: native.cacheDirectory,
  write(uri, content = "pixels") {
    const file = new native.FileSystemFile(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return uri;
  },
  read: (uri) => new native.FileSystemFile(uri).textSync(),
  has: (uri) => new native.FileSystemFile(uri).exists,
  /** Every file in the app's documents and cache. */
  all: () => [disk.documents, disk.cache].flatMap(filesUnder),
};
