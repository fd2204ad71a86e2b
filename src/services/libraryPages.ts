import type { App } from "./app";
import type { PhotoPage } from "./contracts/photoLibrary";
import { readPhotos } from "./photoReader";
import { realTime } from "@/outing/captureTime";
import { localMonthOf, MINUTE_MS, monthStart, type Moment } from "@/outing/localTime";
import type { LibraryPhoto } from "@/outing/model";

/** A listed photo with its time by the clocks of the place where it was taken. */
export type DatedPhoto = LibraryPhoto & { moment: Moment | null };

/** Photos closer together than this are taken to share a zone. */
const RUN_GAP_MS = 3 * 60 * MINUTE_MS;
const MOST_RUNS = 16;

function splitIntoRuns(listed: readonly LibraryPhoto[]) {
  const runs: LibraryPhoto[][] = [];
  let previous = Infinity;
  for (const photo of listed) {
    const at = realTime(photo.libraryTime) ?? 0;
    if (previous - at >= RUN_GAP_MS) runs.push([]);
    runs.at(-1)?.push(photo);
    previous = at;
  }
  return runs;
}

async function dateRun(app: App, run: LibraryPhoto[]): Promise<DatedPhoto[]> {
  // The largest is the likeliest to come from a camera, with tags.
  const largest = run.reduce((a, b) => (b.width * b.height > a.width * a.height ? b : a));
  const [sample] = (await readPhotos(app, [largest])).photos;
  const offsetMin =
    sample?.captureAt && sample.libraryTime
      ? sample.utcOffsetMin + Math.round((sample.captureAt - sample.libraryTime) / MINUTE_MS)
      : null;
  return run.map((photo) => {
    const at = realTime(photo.libraryTime);
    return {
      ...photo,
      moment: at === null ? null : { at, offsetMin: offsetMin ?? app.clock.offsetMinAt(at) },
    };
  });
}

/**
 * A page of the library and the offset of the next, if any. A library lists no zones, so one photo
 * of each run is read for its zone, and a sparse page is cut short to keep those reads few.
 */
export async function readLibraryPage(app: App, page: PhotoPage) {
  const listed = await app.photoLibrary.listPage(page);
  const runs = splitIntoRuns(listed).slice(0, MOST_RUNS);
  const photos = (await Promise.all(runs.map((run) => dateRun(app, run)))).flat();
  const isLast = listed.length < page.limit && photos.length === listed.length;
  return { photos, next: isLast ? null : page.offset + photos.length };
}

/** A page of the photos up to the end of a local month, wherever each was taken. */
export async function readPageUpTo(
  app: App,
  month: number,
  page: PhotoPage,
): ReturnType<typeof readLibraryPage> {
  // The month ends last at UTC−12.
  const to = monthStart(month + 1).at + 12 * 60 * MINUTE_MS;
  const { photos, next } = await readLibraryPage(app, { ...page, to });
  const within = photos.filter(({ moment }) => moment && localMonthOf(moment) <= month);
  if (within.length > 0 || next === null) return { photos: within, next };
  return readPageUpTo(app, month, { ...page, offset: next });
}
