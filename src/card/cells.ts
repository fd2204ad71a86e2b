import type { Card } from "./model";
import type { Outing } from "@/outing/model";
import type { StatId, Stats } from "@/outing/stats";

type Cells = Card["cells"];

export const DEFAULT_CELLS: Record<Outing["kind"], Cells> = {
  recorded: ["timeOfDay", "distance", "duration"],
  photos: ["timeOfDay", "places", "span"],
};

const SPARE_CELLS: StatId[] = ["photos", "routeLength", "days"];

/** The three different cells to draw. One that still has no data shows a dash. */
export function shownCells(chosen: Cells, kind: Outing["kind"], stats: Stats): Cells {
  const defaults = DEFAULT_CELLS[kind];
  const cells: Cells = [...chosen];
  const replaceEmpty = (mayGo: (id: StatId) => boolean, candidates: StatId[]) =>
    cells.forEach((id, slot) => {
      if (stats[id] || !mayGo(id)) return;
      cells[slot] = candidates.find((other) => !cells.includes(other)) ?? id;
    });
  replaceEmpty((id) => !defaults.includes(id), defaults);
  replaceEmpty(
    () => true,
    SPARE_CELLS.filter((id) => stats[id]),
  );
  return cells;
}

/** Choosing a cell that is in another slot swaps the two. */
export const withCell = (cells: Cells, slot: number, id: StatId) =>
  cells.map((held, index) => (index === slot ? id : held === id ? cells[slot] : held)) as Cells;
