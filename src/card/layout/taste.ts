import { GAP } from "./blocks";
import type { Collage } from "./place";

// Prices are in units of mean crop loss: 0.01 is worth one per cent of every photo.
const DEEP_CROP = 2;
const LONG_MAP = 0.02;
const UNUSED_HEIGHT = 0.06;
const JOG = 0.015;

/** What a collage costs in cropped photos, an oblong map and height left empty. */
export function blemish(collage: Collage, aspects: readonly number[], maxHeight: number): number {
  const { frames, map, height } = collage;
  let crop = 0;
  frames.forEach((frame, index) => {
    const ratio = frame.w / frame.h / (aspects[index] ?? 1);
    const loss = 1 - (ratio < 1 ? ratio : 1 / ratio);
    crop += loss + DEEP_CROP * loss * loss;
  });
  const oblong = map ? Math.log(map.w / map.h) ** 2 : 0;
  return crop / frames.length + LONG_MAP * oblong + UNUSED_HEIGHT * (1 - height / maxHeight);
}

/** What it costs in gaps that almost line up from one row to the next, which look like slips. */
export function jogs({ frames, map }: Collage): number {
  const tiles = (map ? [...frames, map] : frames).filter((tile) => tile.x > 0);
  let cost = 0;
  for (const upper of tiles) {
    for (const lower of tiles) {
      if (lower.y !== upper.y + upper.h + GAP) continue;
      const offset = Math.abs(upper.x - lower.x);
      if (offset > 0 && offset < 2 * GAP) cost += JOG;
    }
  }
  return cost;
}
