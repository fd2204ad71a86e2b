import type { Reader, Writer } from "./database";
import { readable } from "./rows";
import { z } from "@/utils/zod";

/** Every file that a row names, whether or not the rest of that row can be read. */
export async function readImageNames(sql: Reader): Promise<Set<string>> {
  const rows = await sql.all(
    `SELECT imagePath AS name FROM card
     UNION ALL SELECT previousImagePath FROM card
     UNION ALL SELECT imagePath FROM homeCover`,
  );
  const named = readable(z.object({ name: z.string().nullable() }), rows);
  return new Set(named.flatMap(({ name }) => name ?? []));
}

/** Everything but the entitlement. */
export async function deleteDiaryRows(sql: Writer) {
  for (const table of ["outing", "homeCover", "placeCache"]) await sql.run(`DELETE FROM ${table}`);
  sql.touch([]);
}
