import { Image } from "expo-image";

import type { App } from "./app";
import { cardMakerOf } from "./cards/cardMaker";
import { imageShelfOf } from "./imageShelf";
import { nameQueueOf } from "./names/nameQueue";
import { recorderOf } from "./recording/recorder";
import { deleteDiaryRows } from "@/db/housekeeping";
import { clearPreferences } from "@/stores/preferences";

/** Wipes everything but the entitlement. Each step can run again, so a retry finishes the job. */
export async function clearAllData(app: App) {
  await cardMakerOf(app).whenIdle(async () => {
    await recorderOf(app).reset(() => {
      nameQueueOf(app).forget();
      return app.db.write(deleteDiaryRows);
    });
    await imageShelfOf(app).sweep();
    await app.files.clearTemporary();
    await app.db.scrub();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache(), clearPreferences()]);
  });
}
