import { noise } from "../../noise";

let seed: number[] = [];
let draws = 0;

/** Each picture starts from its own name, so it comes out the same every time. */
export function reseed(name: string) {
  seed = [...name].map((letter) => letter.charCodeAt(0));
  draws = 0;
}

export const roll = (low: number, high: number) => low + noise(...seed, draws++) * (high - low);

export const chance = (share: number) => roll(0, 1) < share;

/** Goes round the list, so that neighbours never match. */
export const nth = <T>(items: readonly T[], index: number) => items[index % items.length] as T;

export const pick = <T>(items: readonly T[]) => nth(items, Math.floor(roll(0, items.length)));

export const shuffled = <T>(items: readonly T[]) =>
  items
    .map((item) => ({ item, order: roll(0, 1) }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
