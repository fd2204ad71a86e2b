import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { openDatabase, type Database } from "./database";

// Held for good: on Android, collecting a second wrapper of a connection breaks the first.
let connection: SQLiteDatabase | undefined;
let opening: Promise<Database> | undefined;

async function open() {
  connection ??= await openDatabaseAsync("amblet.db", { useNewConnection: true });
  return openDatabase(connection);
}

/** The diary on this device, opened once for screens and the background task alike. */
export function openDiaryFile(): Promise<Database> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
