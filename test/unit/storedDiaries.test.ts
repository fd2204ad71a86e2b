import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { sqliteConnection } from "../support/sqlite";
import { readCover } from "@/db/cover";
import { openDatabase } from "@/db/database";
import { readIsPro } from "@/db/entitlement";
import { readEntry } from "@/db/entries";
import { MIGRATIONS } from "@/db/migrations";
import { listOutings } from "@/db/outingList";
import { readPoints } from "@/db/track";

// Each format has a diary that its release wrote, and a record of what is in it. Neither changes.
test.each(MIGRATIONS.map((_, index) => index + 1))(
  "a diary of format %d opens whole",
  async (format) => {
    const frozen = `test/diaries/format-${format}`;
    const folder = mkdtempSync(join(tmpdir(), "amblet-"));
    copyFileSync(`${frozen}.db`, join(folder, "amblet.db"));
    const connection = sqliteConnection(join(folder, "amblet.db"));

    const diary = await (
      await openDatabase(connection)
    ).read(async (sql) => {
      const whole = async ({ id }) => ({
        ...(await readEntry(sql, id)),
        points: await readPoints(sql, id),
      });
      const outings = await Promise.all((await listOutings(sql, 0, 100)).map(whole));
      return { isPro: await readIsPro(sql), cover: await readCover(sql), outings };
    });
    connection.raw.close();
    rmSync(folder, { recursive: true });

    expect(diary).toMatchObject(JSON.parse(readFileSync(`${frozen}.json`, "utf8")));
  },
);
