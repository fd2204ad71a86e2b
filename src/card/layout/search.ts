import { heightAt, mapTile, photoTile, type Block } from "./blocks";
import { layoutForCount, LAYOUTS, type LayoutId } from "./catalogue";
import { place, type Collage, type Fit } from "./place";
import { tidy, type Rule } from "./rules";
import { blemish, jogs, type Brief } from "./taste";
import { clamp } from "@/utils/numbers";

export type LayoutRequest = {
  layout: LayoutId;
  /** Width ÷ height of each photo, in card order with the hero first. */
  aspects: readonly number[];
  width: number;
  maxHeight: number;
  withMap: boolean;
};

type Problem = Brief & { withMap: boolean; minHeight: number; rule: Rule };
type Trial = { arrangement: Block; fit: Fit; collage: Collage; breach: number; cost: number };

const MIN_HEIGHT_SHARE = 0.88;
const MIN_PHOTO_SIDE = 170;
const MIN_MAP_SIDE = 220;
/** In a collage smaller than a square of this side, the minimum sides shrink with it. */
const FULL_SIDE = 930;
const HERO_WEIGHT = 4;

const SHORTLIST = 5;
const FINALISTS = 2;
const COARSE_STEPS = [0.27, 0.09];
const FINE_STEPS = [0.04, 0.02, 0.008];
const MOVES_PER_STEP = 3;
/** About the crop that it takes to mend a breach, for ranking arrangements before tuning. */
const MENDING_COST = 0.4;
const SMALLEST_GAIN = 1e-4;

/** Lays out up to six photos and the map. A layout that doesn't suit the count is replaced. */
export function layoutCard(request: LayoutRequest): Collage {
  const { width, maxHeight, withMap } = request;
  const height = Math.floor(maxHeight);
  // A photo whose size couldn't be read gets a square frame.
  const aspects = request.aspects.map((aspect) =>
    Number.isFinite(aspect) && aspect > 0 ? clamp(aspect, 0.1, 10) : 1,
  );
  if (aspects.length === 0) {
    return { frames: [], map: withMap ? { x: 0, y: 0, w: width, h: height } : null, height };
  }

  const {
    counts,
    family,
    rule,
    hasHero = false,
  } = LAYOUTS[layoutForCount(request.layout, aspects.length)];
  if (!counts.includes(aspects.length)) {
    throw new RangeError(`No layout holds ${aspects.length} photos`);
  }
  const scale = Math.min(1, Math.sqrt(width * height) / FULL_SIDE);
  const photos = aspects.map((aspect, index) =>
    photoTile(aspect, Math.round(MIN_PHOTO_SIDE * scale), hasHero && index === 0 ? HERO_WEIGHT : 1),
  );
  const map = withMap ? mapTile(Math.round(MIN_MAP_SIDE * scale)) : null;
  const minHeight = Math.ceil(maxHeight * MIN_HEIGHT_SHARE);
  const problem = { aspects, width, minHeight, maxHeight: height, withMap, hasHero, rule };
  return search(family(photos, map), problem);
}

function search(arrangements: Block[], problem: Problem): Collage {
  const { width, maxHeight } = problem;
  const ranked = arrangements
    .filter(({ minWidth, minHeight }) => minWidth <= width && minHeight <= maxHeight)
    .map((arrangement) => sketch(arrangement, problem))
    .sort((a, b) => a.cost - b.cost);

  const shortlist = ranked.slice(0, SHORTLIST).map((trial) => tune(trial, COARSE_STEPS, problem));
  if (shortlist.every(({ breach }) => breach > 0)) {
    const lawful = firstLawful(ranked, problem);
    if (lawful) shortlist.push(tune(lawful, COARSE_STEPS, problem));
  }
  const [best] = shortlist
    .sort(byMerit)
    .slice(0, FINALISTS)
    .map((trial) => tune(trial, FINE_STEPS, problem))
    .sort(byMerit);
  if (!best) throw new RangeError(`No collage fits in ${width} × ${maxHeight}`);
  return best.collage;
}

/** The fit that crops least with the squarest map, solved in one pass. */
function sketch(arrangement: Block, problem: Problem): Trial {
  const height = allowedHeight(heightAt(arrangement, problem.width), arrangement, problem);
  const trial = attempt(arrangement, { height, widen: 1, heighten: 1, pull: 0 }, problem);
  trial.cost += MENDING_COST * trial.breach;
  return trial;
}

/** For awkward shapes: the best arrangement that keeps the rules once shapes are ignored. */
function firstLawful(ranked: Trial[], problem: Problem): Trial | null {
  for (const { arrangement, fit } of ranked) {
    const trial = attempt(arrangement, { ...fit, pull: 1 }, problem);
    if (trial.breach === 0) return trial;
  }
  return null;
}

/** Trades a little crop for the rules and for looks, in ever smaller steps. */
function tune({ arrangement, fit }: Trial, steps: number[], problem: Problem): Trial {
  let best = attempt(arrangement, fit, problem);
  best.cost += jogs(best.collage);
  for (const step of steps) {
    for (let move = 0; move < MOVES_PER_STEP; move++) {
      const from = best;
      for (const nearby of neighbours(from, step, problem)) {
        const trial = attempt(arrangement, nearby, problem);
        if (!beats(trial, best)) continue;
        trial.cost += jogs(trial.collage);
        if (beats(trial, best)) best = trial;
      }
      if (best === from) break;
    }
  }
  return best;
}

function neighbours({ arrangement, fit }: Trial, step: number, problem: Problem): Fit[] {
  const fits: Fit[] = [];
  for (const change of [step, -step]) {
    const height = allowedHeight(fit.height * (1 + change / 2), arrangement, problem);
    const pull = clamp(fit.pull + change, 0, 1);
    if (height !== fit.height) fits.push({ ...fit, height });
    if (pull !== fit.pull) fits.push({ ...fit, pull });
    if (!problem.withMap) continue;
    fits.push({ ...fit, widen: fit.widen * Math.exp(change / 2) });
    fits.push({ ...fit, heighten: fit.heighten * Math.exp(change / 2) });
  }
  return fits;
}

function allowedHeight(height: number, arrangement: Block, { minHeight, maxHeight }: Problem) {
  return clamp(Math.round(height), Math.max(minHeight, arrangement.minHeight), maxHeight);
}

function attempt(arrangement: Block, fit: Fit, problem: Problem): Trial {
  const { width, aspects, rule } = problem;
  const collage = place(arrangement, width, fit);
  const breach = rule(collage) + tidy(collage, aspects, width);
  return { arrangement, fit, collage, breach, cost: blemish(collage, problem) };
}

/** Rules come before looks. */
const byMerit = (a: Trial, b: Trial) => a.breach - b.breach || a.cost - b.cost;

const beats = (a: Trial, b: Trial) =>
  a.breach === b.breach ? a.cost < b.cost - SMALLEST_GAIN : a.breach < b.breach;
