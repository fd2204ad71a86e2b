import { aroundHero, inRows, sideBySide, topToBottom, type Family } from "./families";
import { evenSizes, heroDominates, noneDwarfed, type Rule } from "./rules";

export type Layout = { counts: number[]; family: Family; rule: Rule; hasHero?: boolean };

/** Of the layouts that suit a count, the first is its default. */
const ENTRIES = {
  single: { counts: [1], family: inRows, rule: () => 0 },
  split: { counts: [2], family: sideBySide, rule: noneDwarfed },
  stacked: { counts: [2], family: topToBottom, rule: noneDwarfed },
  trio: { counts: [3], family: inRows, rule: evenSizes },
  "hero+2": { counts: [3], family: aroundHero, rule: heroDominates, hasHero: true },
  grid: { counts: [4, 5, 6], family: inRows, rule: evenSizes },
  "hero+grid": { counts: [4, 5, 6], family: aroundHero, rule: heroDominates, hasHero: true },
} satisfies Record<string, Layout>;

export type LayoutId = keyof typeof ENTRIES;
export const LAYOUTS: Record<LayoutId, Layout> = ENTRIES;
export const LAYOUT_IDS = Object.keys(ENTRIES) as LayoutId[];

/** The default comes first. */
export function layoutsFor(count: number): LayoutId[] {
  return LAYOUT_IDS.filter((id) => LAYOUTS[id].counts.includes(count));
}

/** The layout to carry on with after the number of photos has changed. */
export function layoutForCount(current: LayoutId, count: number): LayoutId {
  const choices = layoutsFor(count);
  if (choices.includes(current)) return current;
  const hero = choices.find((id) => LAYOUTS[id].hasHero && LAYOUTS[current].hasHero);
  return hero ?? choices[0] ?? "single";
}
