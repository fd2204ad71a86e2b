import { area, type Box, type Collage } from "./place";

/** How far a collage is from keeping a rule about sizes: 0 when it keeps it. */
export type Rule = (collage: Collage) => number;

const HERO_LEAD = 1.5;
const EVEN_SPREAD = 2.5;
const FIRST_OVER_SECOND = 5;
const SECOND_OVER_FIRST = 3;
// The first photo against the mean of the rest. The distance between these two is what keeps
// a hero layout from looking like the even one of the same count.
const HERO_MIN_PROMINENCE = 3;
const EVEN_MAX_PROMINENCE = 1.5;
const MAX_MAP_SHARE = 0.5;
/** A tile longer than this is a sliver, unless its photo has about that shape. */
const MAX_ELONGATION = 4.5;

const excess = (value: number, limit: number) => (value > limit ? Math.log(value / limit) : 0);

function sizes(frames: Box[]) {
  let first = 0;
  let largestOther = 0;
  let smallest = Infinity;
  let total = 0;
  for (const frame of frames) {
    const size = frame.w * frame.h;
    if (first === 0) first = size;
    else if (size > largestOther) largestOther = size;
    if (size < smallest) smallest = size;
    total += size;
  }
  const prominence = (first * (frames.length - 1)) / (total - first);
  return { first, largestOther, prominence, spread: Math.max(first, largestOther) / smallest };
}

export const noneDwarfed: Rule = ({ frames }) => {
  const { prominence } = sizes(frames);
  return excess(prominence, FIRST_OVER_SECOND) + excess(1 / prominence, SECOND_OVER_FIRST);
};

export const evenSizes: Rule = ({ frames }) => {
  const { prominence, spread } = sizes(frames);
  return excess(spread, EVEN_SPREAD) + excess(prominence, EVEN_MAX_PROMINENCE);
};

export const heroDominates: Rule = ({ frames, map }) => {
  const { first, largestOther, prominence } = sizes(frames);
  const rival = Math.max(HERO_LEAD * largestOther, map ? area(map) : 0);
  return Math.max(excess(rival, first), excess(HERO_MIN_PROMINENCE, prominence));
};

/** The rule of every layout: no slivers, and a map of at most half the collage. */
export function tidy({ frames, map, height }: Collage, aspects: readonly number[], width: number) {
  let breach = 0;
  frames.forEach(({ w, h }, index) => {
    const elongation = w > h ? w / h : h / w;
    if (elongation <= MAX_ELONGATION) return;
    const aspect = aspects[index] ?? 1;
    breach += excess(elongation, Math.max(MAX_ELONGATION, 1.05 * (w > h ? aspect : 1 / aspect)));
  });
  if (!map) return breach;
  breach += excess(Math.max(map.w / map.h, map.h / map.w), MAX_ELONGATION);
  return breach + excess(area(map), MAX_MAP_SHARE * width * height);
}
