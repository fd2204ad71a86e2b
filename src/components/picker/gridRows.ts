import { localDayOf, type Moment } from "@/outing/localTime";
import type { DatedPhoto } from "@/services/libraryPages";

export const GRID_COLUMNS = 4;

export type PhotoGroup = {
  heading: Moment | "walk" | "undated";
  photos: DatedPhoto[];
};

export type GridRow = { key: string } & ({ group: PhotoGroup } | { photos: DatedPhoto[] });

/** One group for each local date, after the photos of the walk if there are any. */
export function groupByDay(
  walk: readonly DatedPhoto[],
  library: readonly DatedPhoto[],
): PhotoGroup[] {
  const groups = new Map<number | string, PhotoGroup>();
  if (walk.length > 0) groups.set("walk", { heading: "walk", photos: [...walk] });
  // Pages overlap when a photo arrives between two reads.
  const seen = new Set(walk.map(({ assetId }) => assetId));
  for (const photo of library) {
    if (seen.has(photo.assetId)) continue;
    seen.add(photo.assetId);
    const key = photo.moment ? localDayOf(photo.moment) : "undated";
    const group = groups.get(key) ?? { heading: photo.moment ?? "undated", photos: [] };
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
