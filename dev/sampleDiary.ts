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
import { openApp, type App } from "@/services/app";
import { completeOuting, createPhotoOuting } from "@/services/outings";
import { readPhotos } from "@/services/photoReader";

const COPY_SPACING_MS = 5 * 24 * 60 * MINUTE_MS;
// Keeps each statement well under SQLite's limit on bound values.
const COPIES_PER_STATEMENT = 50;

/** Goes through the app's own flows, as if the user had picked the photos. */
async function createEntry(app: App, { samples, note }: (typeof SAMPLE_WALKS)[number]) {
  const { photos } = await readPhotos(
    app,
    samples.map((sample) => sampleAsset(sample).facts),
  );
  const id = await createPhotoOuting(app, photos);
  await app.db.write((sql) => changeEntry(sql, id, (entry) => withOuting(entry, { note })));
  await completeOuting(app, id);
  const entry = await app.db.read((sql) => readEntry(sql, id));
  if (!entry?.card.imagePath) throw new Error("A sample card could not be drawn.");
  return { entry, imagePath: entry.card.imagePath };
}

function earlierCopy({ outing, photos, card }: Entry, byMs: number) {
  const outingId = crypto.randomUUID();
  const earlier = (at: number | null) => (at === null ? null : at - byMs);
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
async function addCopies(app: App, entry: Entry, imagePath: string, length: number) {
  const copies = Array.from({ length }, (_, index) =>
    earlierCopy(entry, (index + 1) * COPY_SPACING_MS),
  );
  await app.db.write(async (sql) => {
    for (let start = 0; start < length; start += COPIES_PER_STATEMENT) {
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
  for (const [index, walk] of SAMPLE_WALKS.entries()) {
    const { entry, imagePath } = await createEntry(app, walk);
    await addCopies(app, entry, imagePath, Math.ceil((total - index) / SAMPLE_WALKS.length) - 1);
  }
  return `Added ${total} to the diary.`;
}
