import { realTime } from "@/outing/captureTime";
import { localDayOf, MINUTE_MS, type Moment } from "@/outing/localTime";
import type { LibraryPhoto } from "@/outing/model";

export const GRID_COLUMNS = 4;

export type PhotoGroup = {
  /** For a day, its newest photo's time in the phone's zone. */
  heading: Moment | "walk" | "undated";
  photos: LibraryPhoto[];
};

export type GridRow = { key: string } & ({ group: PhotoGroup } | { photos: LibraryPhoto[] });

const HOUR_MS = 60 * MINUTE_MS;

/**
 * A library lists no zones, so days are the phone's. But the phone's midnight may be noon where the
 * photos were taken, so a day runs on past it for as long as the photos do.
 */
function isSameDay(newest: Moment, previous: number, moment: Moment) {
  const runsOn = previous - moment.at < 4 * HOUR_MS && newest.at - moment.at < 18 * HOUR_MS;
  return runsOn || localDayOf(moment) === localDayOf(newest);
}

/** Groups a library that is listed newest first. A walk's photos come before the rest. */
export function groupByDay(
  walk: readonly LibraryPhoto[],
  library: readonly LibraryPhoto[],
  momentAt: (at: number) => Moment,
): PhotoGroup[] {
  const days: { heading: Moment; photos: LibraryPhoto[] }[] = [];
  const undated: LibraryPhoto[] = [];
  // Pages overlap when a photo arrives between two reads.
  const seen = new Set(walk.map(({ assetId }) => assetId));
  for (const photo of library) {
    if (seen.has(photo.assetId)) continue;
    seen.add(photo.assetId);
    const at = realTime(photo.libraryTime);
    const day = days.at(-1);
    if (at === null) undated.push(photo);
    else if (day && isSameDay(day.heading, day.photos.at(-1)?.libraryTime ?? at, momentAt(at)))
      day.photos.push(photo);
    else days.push({ heading: momentAt(at), photos: [photo] });
  }
  const groups: PhotoGroup[] = [
    { heading: "walk", photos: [...walk] },
    ...days,
    { heading: "undated", photos: undated },
  ];
  return groups.filter(({ photos }) => photos.length > 0);
}

export const gridRows = (groups: readonly PhotoGroup[]): GridRow[] =>
  groups.flatMap((group) => [
    { key: `over ${group.photos[0]?.assetId}`, group },
    ...Array.from({ length: Math.ceil(group.photos.length / GRID_COLUMNS) }, (_, row) => {
      const photos = group.photos.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS);
      return { key: `from ${photos[0]?.assetId}`, photos };
    }),
  ]);
