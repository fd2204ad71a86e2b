import { Database } from "node-sqlite3-wasm";

/** Real SQLite behind the calls that the diary makes of expo-sqlite. In memory without a path. */
export function sqliteConnection(path?: string) {
  const raw = new Database(path);
  // This build has no shared memory, so it can only use a write-ahead log alone.
  if (path) raw.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    raw,
    execAsync: async (source) => raw.exec(source),
    runAsync: async (source, params) => raw.run(source, params),
    getAllAsync: async (source, params) => raw.all(source, params),
  };
}
