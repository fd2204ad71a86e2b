import { failOnce } from "../state/switches";
import type { Database, Writer } from "@/db/database";
import { openDiaryFile } from "@/db/diaryFile";
import { oncePer } from "@/utils/once";

const CLEARS_OUTINGS = /^\s*DELETE FROM outing\s*;?\s*$/i;

const failingClear = (sql: Writer): Writer => ({
  ...sql,
  async run(source, ...params) {
    if (CLEARS_OUTINGS.test(source)) failOnce("fail-clear");
    return sql.run(source, ...params);
  },
});

// The app keys its flows by the database object, so it must always get the same one.
const withFaults = oncePer((db: Database): Database => ({
  ...db,
  write: (work) => db.write((sql) => work(failingClear(sql))),
}));

/** The real diary, in which the panel can make the next Clear data fail. */
export const openDiary = async () => withFaults(await openDiaryFile());
