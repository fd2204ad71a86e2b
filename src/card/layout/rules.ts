import { area, type Box, type Collage } from "./place";

/** How far a collage is from keeping a rule about sizes: 0 when it keeps it. */
export type Rule = (collage: Collage) => number;

const HERO_LEAD = 1.5;
/** Well short of a hero's lead, so that the two layouts of a count never look alike. */
const EVEN_LEAD = 1.2;
const EVEN_SPREAD = 2.5;
const PAIR_SPREAD = 5;

export const excess = (value: number, limit: number) =>
  value > limit ? Math.log(value / limit) : 0;

function sizes(frames: Box[]) {
  let first = 0;
  let largestOther = 0;
  let smallest = Infinity;
  for (const frame of frames) {
    const size = frame.w * frame.h;
    if (first === 0) first = size;
    else if (size > largestOther) largestOther = size;
    if (size < smallest) smallest = size;
  }
  return { first, largestOther, spread: Math.max(first, largestOther) / smallest };
}

export const noneDwarfed: Rule = ({ frames }) => excess(sizes(frames).spread, PAIR_SPREAD);

export const evenSizes: Rule = ({ frames }) => {
  const { first, largestOther, spread } = sizes(frames);
  return excess(spread, EVEN_SPREAD) + excess(first, EVEN_LEAD * largestOther);
};

export const heroDominates: Rule = ({ frames, map }) => {
  const { first, largestOther } = sizes(frames);
  return excess(Math.max(HERO_LEAD * largestOther, map ? area(map) : 0), first);
};
