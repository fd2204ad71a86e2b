import { randomUUID } from "expo-crypto";

import type { App } from "./app";
import { cardMakerOf } from "./cards/cardMaker";
import { imageShelfOf } from "./imageShelf";
import { nameOuting } from "./names/nameOuting";
import { whereIs } from "./photoReader";
import { recorderOf } from "./recording/recorder";
import { onPhone } from "./systemClock";
import { isBehind } from "@/card/content";
import { withCard, withOuting, withOutingPhotos } from "@/card/edits";
import { blankCard } from "@/card/plan";
import { readIsPro } from "@/db/entitlement";
import { changeEntry, deleteOutingRows, writeEntry } from "@/db/entries";
import { blankOuting, type OutingPhoto } from "@/outing/model";
import { quietly } from "@/utils/quietly";

/** Draws whatever the card still lacks, and retries blank place names. Never rejects. */
export async function completeOuting(app: App, outingId: string) {
  await Promise.all([cardMakerOf(app).catchUp(outingId), quietly(nameOuting(app, outingId))]);
}

async function describeChange(app: App, photos: readonly OutingPhoto[]) {
  const places = await Promise.all(photos.map((photo) => quietly(whereIs(app, photo))));
  // Cloud photos are passed over, unless the card would otherwise have none and they can be had.
  const usable = !places.includes("here") && app.connectivity.isOnline() ? "cloud" : "here";
  const unusable = new Set(photos.flatMap(({ id }, index) => (places[index] === usable ? [] : id)));
  const isPro = await app.db.read(readIsPro);
  return { photos, isPro, isUsable: ({ id }: OutingPhoto) => !unusable.has(id) };
}

/** Stores a new outing and starts drawing its card. Resolves to its id once it is stored. */
export async function createPhotoOuting(app: App, photos: readonly OutingPhoto[]) {
  const outing = blankOuting(randomUUID(), "photos", onPhone(app.clock));
  const blank = { outing, photos: [], card: blankCard(randomUUID(), "photos") };
  const entry = withOutingPhotos(blank, await describeChange(app, photos));
  await app.db.write((sql) => writeEntry(sql, entry));
  void completeOuting(app, outing.id);
  return outing.id;
}

export async function changeOutingPhotos(
  app: App,
  outingId: string,
  photos: readonly OutingPhoto[],
) {
  const change = await describeChange(app, photos);
  await app.db.write((sql) =>
    changeEntry(sql, outingId, (stored) => {
      const changed = withOuting(withOutingPhotos(stored, change), { updatedAt: app.clock.now() });
      return withCard(changed, { renderState: isBehind(changed) ? "rendering" : "ok" });
    }),
  );
  void completeOuting(app, outingId);
  return outingId;
}

/** Removes the outing's rows and card files. Library photos are never touched. */
export async function deleteOuting(app: App, outingId: string) {
  const recorder = recorderOf(app);
  if (recorder.store.getState().outing?.id === outingId) return recorder.discard();
  await imageShelfOf(app).drop(await app.db.write((sql) => deleteOutingRows(sql, outingId)));
}
