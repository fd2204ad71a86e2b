import type { CardContent } from "./content";
import { cropLoss } from "./crop";
import { layoutCard, type Box, type Collage, type LayoutRequest } from "./layout";
import { COLLAGE_WIDTH } from "./model";
import { aspectOf } from "@/outing/model";
import { sum } from "@/utils/numbers";

const REMEMBERED = 16;
const recent = new Map<string, Collage>();

const SHARES_WITHOUT_MAP = [1, 0.87, 0.75];
/** Leaving the collage a tenth shorter is worth this many tenths of every photo. */
const PRICE_OF_PAPER = 0.45;

/** With no map to take up the slack, a shorter collage is better than halved photos. */
function bestWithoutMap(request: LayoutRequest): Collage {
  const { aspects, maxHeight } = request;
  const cost = ({ frames, height }: Collage) =>
    sum(frames.map(({ w, h }, index) => cropLoss({ photo: aspects[index] ?? 1, frame: w / h }))) /
      frames.length +
    PRICE_OF_PAPER * (1 - height / maxHeight);
  return SHARES_WITHOUT_MAP.map((share) => Math.floor(maxHeight * share))
    .filter((height) => height === maxHeight || height > COLLAGE_WIDTH / 2)
    .map((height) => layoutCard({ ...request, maxHeight: height }))
    .reduce((best, collage) => (cost(collage) < cost(best) ? collage : best));
}

/** The card's tiles. Recent answers are kept, so typing and dragging never repeat the search. */
export function collageOf(
  { layout, photos, withMap }: Pick<CardContent, "layout" | "photos" | "withMap">,
  maxHeight: number,
): Collage {
  const asked = { layout, aspects: photos.map(aspectOf), width: COLLAGE_WIDTH, maxHeight, withMap };
  const key = JSON.stringify(asked);
  const collage = recent.get(key) ?? (withMap ? layoutCard(asked) : bestWithoutMap(asked));
  recent.delete(key);
  recent.set(key, collage);
  for (const old of [...recent.keys()].slice(0, -REMEMBERED)) recent.delete(old);
  return collage;
}

export const sizeOf = ({ w, h }: Box) => ({ width: w, height: h });
