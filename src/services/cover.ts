import type { App } from "./app";
import type { PickedImage } from "./contracts/coverPicker";
import { reducedCopy } from "./cutOut";
import { imageShelfOf } from "./imageShelf";
import { readCover, writeCover } from "@/db/cover";
import { oneLine } from "@/utils/text";

const COVER_WIDTH = 1280;

/** Without a new image, only the title changes. */
export async function saveCover(app: App, typed: string, picked: PickedImage | null) {
  const title = oneLine(typed) ?? "";
  if (!picked) {
    return app.db.write(async (sql) => writeCover(sql, { ...(await readCover(sql)), title }));
  }
  const reduced = await reducedCopy(app, picked.uri, COVER_WIDTH);
  await imageShelfOf(app).add(reduced, async (sql, imagePath) => {
    const before = await readCover(sql);
    await writeCover(sql, { title, imagePath, assetId: picked.assetId });
    return [before.imagePath];
  });
}
