import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";

import type { App } from "./app";
import type { Writer } from "@/db/database";
import { readImageNames } from "@/db/housekeeping";
import { oncePer } from "@/utils/once";
import { quietly } from "@/utils/quietly";

/** Keeps image files and the rows that name them in step: a row never names a missing file. */
export const imageShelfOf = oncePer(({ db, files }: App) => {
  // A sweep must not run between a file's arrival and its row's commit.
  const queue = pLimit(1);

  /** What cannot be removed now goes in the next sweep. */
  const drop = (names: readonly (string | null)[]) =>
    Promise.all(names.map((name) => name && quietly(files.remove(name))));

  return {
    drop,
    /** Stores the image under a new name, commits that name, then drops the files it made unused. */
    add: (
      temporaryUri: string,
      commit: (sql: Writer, name: string) => Promise<(string | null)[]>,
    ) =>
      queue(async () => {
        const name = `${randomUUID()}.jpg`;
        try {
          await files.keep(temporaryUri, name);
          await drop(await db.write((sql) => commit(sql, name)));
        } catch (error) {
          await Promise.all([drop([name]), quietly(files.discard(temporaryUri))]);
          throw error;
        }
      }),
    /** Removes every file that no row names. */
    sweep: () =>
      queue(async () => {
        const named = await db.read(readImageNames);
        for (const name of await files.list()) if (!named.has(name)) await files.remove(name);
      }),
  };
});
