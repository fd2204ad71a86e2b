import type { CardContent } from "./content";
import { layoutCard } from "./layout";
import { COLLAGE_WIDTH } from "./model";
import { aspectOf } from "@/outing/model";

export type Collage = ReturnType<typeof layoutCard>;

const REMEMBERED = 16;
const recent = new Map<string, Collage>();

/** The card's tiles. Recent answers are kept, so typing and dragging never repeat the search. */
export function collageOf(
  { layout, photos, withMap }: Pick<CardContent, "layout" | "photos" | "withMap">,
  maxHeight: number,
): Collage {
  if (photos.length === 0) return { frames: [], map: null, height: 0 };
  const asked = { layout, aspects: photos.map(aspectOf), width: COLLAGE_WIDTH, maxHeight, withMap };
  const key = JSON.stringify(asked);
  const collage = recent.get(key) ?? layoutCard(asked);
  recent.delete(key);
  recent.set(key, collage);
  for (const old of [...recent.keys()].slice(0, -REMEMBERED)) recent.delete(old);
  return collage;
}

export const sizeOf = ({ w, h }: { w: number; h: number }) => ({ width: w, height: h });
