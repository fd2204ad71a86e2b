import { heightAt, mapTile, photoTile, type Block } from "./blocks";
import { layoutForCount, LAYOUTS, type LayoutId } from "./catalogue";
import { area, place, type Collage, type Fit } from "./place";
import { excess, type Rule } from "./rules";
import { blemish, jogs } from "./taste";
import { clamp } from "@/utils/numbers";

export type LayoutRequest = {
  layout: LayoutId;
  /** Width ÷ height of each photo, in card order with the hero first. */
  aspects: readonly number[];
  width: number;
  maxHeight: number;
  withMap: boolean;
};

type Problem = LayoutRequest & { minHeight: number; rule: Rule };
type Trial = { arrangement: Block; fit: Fit; collage: Collage; breach: number; cost: number };

const MIN_HEIGHT_SHARE = 0.88;
const MIN_PHOTO_SIDE = 170;
const MIN_MAP_SIDE = 220;
const MAX_MAP_SHARE = 0.5;
/** In a collage smaller than a square of this side, the minimum sides shrink with it. */
const FULL_SIDE = 930;
const HERO_WEIGHT = 4;

const FINALISTS = 5;
const MAX_FINALISTS = 12;
const STEPS = [0.24, 0.12, 0.06, 0.03, 0.01];
/** About the crop that it takes to mend a breach, for ranking arrangements before tuning. */
const MENDING_COST = 0.4;

/** Lays out up to six photos and the map. A layout that doesn't suit the count is replaced. */
export function layoutCard(request: LayoutRequest): Collage {
  const { width, maxHeight, withMap } = request;
  const height = Math.floor(maxHeight);
  // A photo whose size couldn't be read gets a square frame.
  const aspects = request.aspects.map((aspect) => (aspect > 0 ? clamp(aspect, 0.1, 10) : 1));
  if (aspects.length === 0) {
    return { frames: [], map: withMap ? { x: 0, y: 0, w: width, h: height } : null, height };
  }

  const { counts, family, rule, hasHero } = LAYOUTS[layoutForCount(request.layout, aspects.length)];
  if (!counts.includes(aspects.length))
    throw new RangeError(`No layout holds ${aspects.length} photos`);
  const scale = Math.min(1, Math.sqrt(width * height) / FULL_SIDE);
  const photos = aspects.map((aspect, index) =>
    photoTile(aspect, Math.round(MIN_PHOTO_SIDE * scale), hasHero && index === 0 ? HERO_WEIGHT : 1),
  );
  const map = withMap ? mapTile(Math.round(MIN_MAP_SIDE * scale)) : null;
  const minHeight = Math.ceil(maxHeight * MIN_HEIGHT_SHARE);
  return search(family(photos, map), { ...request, aspects, minHeight, maxHeight: height, rule });
}

function search(arrangements: Block[], problem: Problem): Collage {
  const { width, maxHeight } = problem;
  const ranked = arrangements
    .filter(({ minWidth, minHeight }) => minWidth <= width && minHeight <= maxHeight)
    .map((arrangement) => sketch(arrangement, problem))
    .sort((a, b) => a.cost - b.cost);

  let best: Trial | undefined;
  for (const [rank, sketched] of ranked.slice(0, MAX_FINALISTS).entries()) {
    if (rank >= FINALISTS && best?.breach === 0) break;
    const tuned = tune(sketched, problem);
    if (!best || beats(tuned, best)) best = tuned;
  }
  if (!best) throw new RangeError(`No collage fits in ${width} × ${maxHeight}`);
  return best.collage;
}

/** The fit that crops least with the squarest map, solved in one pass. */
function sketch(arrangement: Block, problem: Problem): Trial {
  const { width, minHeight, maxHeight } = problem;
  const height = clamp(Math.round(heightAt(arrangement, width)), minHeight, maxHeight);
  const trial = attempt(arrangement, { height, widen: 1, heighten: 1, pull: 0 }, problem);
  trial.cost += MENDING_COST * trial.breach;
  return trial;
}

/** Trades a little crop for the rules and for looks, in ever smaller steps. */
function tune({ arrangement, fit }: Trial, problem: Problem): Trial {
  let best = attempt(arrangement, fit, problem);
  best.cost += jogs(best.collage);
  for (const step of STEPS) {
    let from;
    do {
      from = best;
      for (const nearby of neighbours(from.fit, step, problem)) {
        const trial = attempt(arrangement, nearby, problem);
        if (!beats(trial, best)) continue;
        trial.cost += jogs(trial.collage);
        if (beats(trial, best)) best = trial;
      }
    } while (best !== from);
  }
  return best;
}

function neighbours(fit: Fit, step: number, { minHeight, maxHeight, withMap }: Problem): Fit[] {
  const fits: Fit[] = [];
  for (const change of [step, -step]) {
    const height = clamp(Math.round(fit.height * (1 + change / 2)), minHeight, maxHeight);
    const pull = clamp(fit.pull + change, 0, 1);
    if (height !== fit.height) fits.push({ ...fit, height });
    if (pull !== fit.pull) fits.push({ ...fit, pull });
    if (!withMap) continue;
    fits.push({ ...fit, widen: fit.widen * Math.exp(change / 2) });
    fits.push({ ...fit, heighten: fit.heighten * Math.exp(change / 2) });
  }
  return fits;
}

function attempt(arrangement: Block, fit: Fit, problem: Problem): Trial {
  const { width, maxHeight, aspects, rule } = problem;
  const collage = place(arrangement, width, fit);
  const mapShare = collage.map ? area(collage.map) / (width * fit.height) : 0;
  const breach = rule(collage) + excess(mapShare, MAX_MAP_SHARE);
  return { arrangement, fit, collage, breach, cost: blemish(collage, aspects, maxHeight) };
}

/** Rules come before looks, and a gain too small to see is none. */
const beats = (a: Trial, b: Trial) =>
  a.breach === b.breach ? a.cost < b.cost - 1e-4 : a.breach < b.breach;
