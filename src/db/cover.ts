import type { Reader, Writer } from "./database";
import { readable, upsert } from "./rows";
import { z } from "@/utils/zod";

export const MAX_COVER_TITLE_LENGTH = 40;

const coverRow = z.object({
  assetId: z.string().nullable(),
  imagePath: z.string().nullable(),
  /** Empty for the default title, which follows the language. */
  title: z.string().max(MAX_COVER_TITLE_LENGTH),
});

export type HomeCover = z.infer<typeof coverRow>;

export async function readCover(sql: Reader): Promise<HomeCover> {
  const [cover] = readable(coverRow, await sql.all("SELECT * FROM homeCover"));
  return cover ?? { assetId: null, imagePath: null, title: "" };
}

export async function writeCover(sql: Writer, cover: HomeCover) {
  await upsert(sql, "homeCover", [{ id: 1, ...coverRow.parse(cover) }]);
  sql.touch(["cover"]);
}
