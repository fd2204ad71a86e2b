import { useDeferredValue } from "react";

const SCREENFUL = 8;

/** A list's first screenful at once, and the rest after that has been drawn. */
export const useTopFirst = <T>(items: readonly T[]) =>
  items.slice(0, useDeferredValue(Infinity, SCREENFUL));
