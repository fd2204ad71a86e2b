import { GAP } from "./blocks";
import { area, type Collage } from "./place";

export type Brief = {
  aspects: readonly number[];
  width: number;
  maxHeight: number;
  hasHero: boolean;
};

// Prices are in units of mean crop loss: 0.01 is worth one per cent of every photo.
const DEEP_CROP = 2;
const OBLONG_MAP = 0.08;
/** For each photo that it dwarfs. */
const LARGE_MAP = 0.35;
const SMALL_MAP = 0.4;
const MAP_OFF_THE_FOOT = 0.008;
const SMALL_HERO = 0.2;
const UNUSED_HEIGHT = 0.1;
const JOG = 0.015;

// Shares of the collage that cost nothing.
const MAP_FROM = 0.1;
const MAP_UP_TO = 0.25;
const HERO_FROM = 0.42;

/** What a collage costs in cropped photos and in looks. */
export function blemish(collage: Collage, brief: Brief): number {
  const { frames, height } = collage;
  const hero = brief.hasHero ? frames[0] : undefined;
  return (
    cropCost(collage, brief) +
    mapCost(collage, brief) +
    (hero ? SMALL_HERO * Math.max(0, HERO_FROM - area(hero) / (brief.width * height)) : 0) +
    UNUSED_HEIGHT * (1 - height / brief.maxHeight)
  );
}

function cropCost({ frames }: Collage, { aspects, hasHero }: Brief): number {
  let cost = 0;
  frames.forEach(({ w, h }, index) => {
    // Close to the loss for a light crop, but unbounded, so no photo is given up for the rest.
    const misfit = Math.abs(Math.log(w / h / (aspects[index] ?? 1)));
    cost += (misfit + DEEP_CROP * misfit * misfit) * (hasHero && index === 0 ? 2 : 1);
  });
  return cost / frames.length;
}

function mapCost({ frames, map, height }: Collage, { width }: Brief): number {
  if (!map) return 0;
  const share = area(map) / (width * height);
  const fairShare = Math.max(MAP_UP_TO, 1 / (frames.length + 1));
  return (
    OBLONG_MAP * Math.log(map.w / map.h) ** 2 +
    Math.max(0, LARGE_MAP * frames.length * (share - fairShare), SMALL_MAP * (MAP_FROM - share)) +
    (map.y + map.h < height ? MAP_OFF_THE_FOOT : 0)
  );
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
