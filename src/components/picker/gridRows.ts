import { realTime } from "@/outing/captureTime";
import { localDayOf, type Moment } from "@/outing/localTime";
import type { LibraryPhoto } from "@/outing/model";

export const GRID_COLUMNS = 4;

export type PhotoGroup = {
  /** A moment of the group's day. */
  heading: Moment | "walk" | "undated";
  photos: LibraryPhoto[];
};

export type GridRow = { key: string } & ({ group: PhotoGroup } | { photos: LibraryPhoto[] });

/** A library lists no zones, so its days are the phone's. A walk's photos come first. */
export function groupByDay(
  walk: readonly LibraryPhoto[],
  library: readonly LibraryPhoto[],
  momentAt: (at: number) => Moment,
): PhotoGroup[] {
  const groups = new Map<number | string, PhotoGroup>();
  if (walk.length > 0) groups.set("walk", { heading: "walk", photos: [...walk] });
  // Pages overlap when a photo arrives between two reads.
  const seen = new Set(walk.map(({ assetId }) => assetId));
  for (const photo of library) {
    if (seen.has(photo.assetId)) continue;
    seen.add(photo.assetId);
    const at = realTime(photo.libraryTime);
    const heading = at === null ? "undated" : momentAt(at);
    const key = heading === "undated" ? heading : localDayOf(heading);
    const group = groups.get(key) ?? { heading, photos: [] };
    group.photos.push(photo);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export const gridRows = (groups: readonly PhotoGroup[]): GridRow[] =>
  groups.flatMap((group) => [
    { key: `over ${group.photos[0]?.assetId}`, group },
    ...Array.from({ length: Math.ceil(group.photos.length / GRID_COLUMNS) }, (_, row) => {
      const photos = group.photos.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS);
      return { key: `from ${photos[0]?.assetId}`, photos };
    }),
  ]);
