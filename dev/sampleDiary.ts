import { SAMPLE_WALKS } from "./samples/walks";
import { services } from "./services";
import { copyFile } from "./standIns/files";
import { sampleAsset } from "./standIns/photos/sampleAssets";
import { usePhone } from "./state/phone";
import { switches } from "./state/switches";
import { withOuting } from "@/card/edits";
import type { Entry } from "@/card/model";
import { changeEntry, readEntry } from "@/db/entries";
import { upsert } from "@/db/rows";
import { MINUTE_MS } from "@/outing/localTime";
import { settleOffsets } from "@/outing/captureTime";
import { openApp, type App } from "@/services/app";
import { lookUpNames } from "@/services/names/nameOuting";
import { completeOuting, createPhotoOuting } from "@/services/outings";
import { readPhotos } from "@/services/photoReader";

const DAY_MS = 24 * 60 * MINUTE_MS;
// Copies lie before every sample walk, and take turns so that neighbours differ.
const NEWEST_COPY = Date.parse("2025-11-15");
const DAYS_BETWEEN_COPIES = 2;
// Keeps each statement well under SQLite's limit on bound values.
const COPIES_PER_STATEMENT = 50;

/** Goes through the app's own flows, as if the user had picked the photos. */
async function createEntry(app: App, { samples, note }: (typeof SAMPLE_WALKS)[number]) {
  const read = await readPhotos(
    app,
    samples.map((sample) => sampleAsset(sample).facts),
  );
  const photos = settleOffsets(read.photos);
  // Named first, or each batch of late names would redraw the card.
  const named = photos.map(
    async (photo) => (await lookUpNames(app, photo, false))?.(photo) ?? photo,
  );
  const id = await createPhotoOuting(app, await Promise.all(named));
  await app.db.write((sql) => changeEntry(sql, id, (entry) => withOuting(entry, { note })));
  await completeOuting(app, id);
  const entry = await app.db.read((sql) => readEntry(sql, id));
  if (!entry?.card.imagePath) throw new Error("A sample card could not be drawn.");
  return { entry, imagePath: entry.card.imagePath };
}

/** Moved by whole days, which keeps its time of day. */
function earlierCopy({ outing, photos, card }: Entry, byMs: number) {
  const outingId = crypto.randomUUID();
  const earlier = (at: number | null) =>
    at === null ? null : at - Math.round(byMs / DAY_MS) * DAY_MS;
  const photoIds = new Map<string | null, string>(
    photos.map(({ id }) => [id, crypto.randomUUID()]),
  );
  return {
    outing: {
      ...outing,
      id: outingId,
      startedAt: earlier(outing.startedAt),
      endedAt: earlier(outing.endedAt),
    },
    outingPhoto: photos.map((photo) => ({
      ...photo,
      id: photoIds.get(photo.id),
      outingId,
      captureAt: earlier(photo.captureAt),
    })),
    card: {
      ...card,
      id: crypto.randomUUID(),
      outingId,
      mainPhotoId: photoIds.get(card.mainPhotoId) ?? null,
      imagePath: `${outingId}.jpg`,
      previousImagePath: null,
    },
  };
}

/** Each copy shows the original's card until it is opened, when the app redraws its date. */
async function addCopies(app: App, entry: Entry, imagePath: string, starts: readonly number[]) {
  const copies = starts.map((start) =>
    earlierCopy(entry, (entry.outing.startedAt ?? start) - start),
  );
  await app.db.write(async (sql) => {
    for (let start = 0; start < copies.length; start += COPIES_PER_STATEMENT) {
      const batch = copies.slice(start, start + COPIES_PER_STATEMENT);
      for (const table of ["outing", "outingPhoto", "card"] as const) {
        await upsert(sql, table, batch.map((copy) => copy[table]).flat());
      }
    }
    await copyFile(
      imagePath,
      copies.map(({ card }) => card.imagePath),
    );
    sql.touch(["list"]);
  });
}

export async function loadSampleDiary() {
  const total = Number(switches()["diary-size"]) || SAMPLE_WALKS.length;
  const app = await openApp(services);
  if ((await app.photoLibrary.requestAccess()) !== "full") {
    throw new Error("The sample diary needs full permission for the camera roll.");
  }
  usePhone.setState({ hasSamples: true });
  const starts = Array.from(
    { length: total - SAMPLE_WALKS.length },
    (_, turn) => NEWEST_COPY - turn * DAYS_BETWEEN_COPIES * DAY_MS,
  );
  for (const [index, walk] of SAMPLE_WALKS.entries()) {
    const { entry, imagePath } = await createEntry(app, walk);
    const itsStarts = starts.filter((_, turn) => turn % SAMPLE_WALKS.length === index);
    await addCopies(app, entry, imagePath, itsStarts);
  }
  return `Added ${total} to the diary.`;
}
