import { randomUUID } from "node:crypto";

import { withOutingPhotos } from "@/card/edits";
import { blankCard } from "@/card/plan";
import { i18n } from "@/i18n";
import { createFormat } from "@/i18n/format";
import { photoFromFacts, settleOffsets } from "@/outing/captureTime";
import { blankOuting } from "@/outing/model";
import { STAT_IDS, statsOf } from "@/outing/stats";

export const format = createFormat(i18n.getFixedT("en"), "en", true);

/** `time` is an EXIF wall clock, or only its "HH:MM" or "HH:MM:SS" on 1 March 2026. */
export const facts = (fileName, time, more = {}) => ({
  assetId: `asset/${fileName}`,
  fileName,
  width: 4000,
  height: 3000,
  libraryTime: null,
  wallClock: time && time.length <= 8 ? `2026:03:01 ${time.padEnd(8, ":00")}` : time,
  subSecondTag: null,
  offsetTag: null,
  lat: null,
  lon: null,
  altitudeM: null,
  ...more,
});

/** Photos ten minutes and about a kilometre apart, going north through Tokyo from 09:00. */
export const walkFacts = (count) =>
  Array.from({ length: count }, (_, index) =>
    facts(`p${index + 1}`, new Date((540 + index * 10) * 60_000).toISOString().slice(11, 16), {
      lat: (3560 + index) / 100,
      lon: 139.7,
    }),
  );

export const read = (list, phoneOffsetMin = 0) =>
  settleOffsets(list.map((each) => photoFromFacts(each, randomUUID(), () => phoneOffsetMin)));

export function entryOf(photos, isPro = false) {
  const outing = blankOuting(randomUUID(), "photos", { at: Date.UTC(2026, 5), offsetMin: 0 });
  const blank = { outing, photos: [], card: blankCard(randomUUID(), "photos") };
  return withOutingPhotos(blank, { photos, isPro, isUsable: () => true });
}

export const namesOf = (photos) => photos.map(({ fileName }) => fileName);

/** Every stat as it reads in English. */
export function shown(entry) {
  const stats = statsOf(entry);
  return Object.fromEntries(STAT_IDS.map((id) => [id, format.stat(stats[id])]));
}
