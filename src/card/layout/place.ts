import { GAP, heightAt, widthAt, type Block } from "./blocks";

export type Box = { x: number; y: number; w: number; h: number };
export type Collage = { frames: Box[]; map: Box | null; height: number };

/** What is left to choose once the arrangement is known. */
export type Fit = {
  height: number;
  /** Scales the width of photos beside the map; 1 leaves them whole. */
  widen: number;
  /** Scales the height of photos above or below the map. */
  heighten: number;
  /** At 0 tiles are sized by their shapes, at 1 by their weights. */
  pull: number;
};

export const area = (box: Box) => box.w * box.h;

/** Fills width × fit.height exactly, in whole pixels. */
export function place(arrangement: Block, width: number, fit: Fit): Collage {
  const collage: Collage = { frames: [], map: null, height: fit.height };
  fill(collage, arrangement, { x: 0, y: 0, w: width, h: fit.height }, fit);
  return collage;
}

function fill(collage: Collage, block: Block, box: Box, fit: Fit) {
  if (block.kind === "photo") collage.frames.push(box);
  else if (block.kind === "map") collage.map = box;
  else divide(collage, block, box, fit);
}

function divide(collage: Collage, block: Block, { x, y, w, h }: Box, fit: Fit) {
  const { parts } = block;
  const isRow = block.kind === "row";
  const room = (isRow ? w : h) - GAP * (parts.length - 1);

  // Photos take their uncropped length, and the part with the map takes the rest.
  let uncropped = 0;
  let mapMinimum = 0;
  for (const part of parts) {
    if (part.hasMap) mapMinimum = isRow ? part.minWidth : part.minHeight;
    else uncropped += isRow ? widthAt(part, h) : heightAt(part, w);
  }
  const photoRoom = block.hasMap
    ? Math.min(uncropped * (isRow ? fit.widen : fit.heighten), room - mapMinimum)
    : room;

  // Each part is sure of its minimum, and shares what is spare by how much more it wants.
  let wanted = 0;
  const wantedSoFar = parts.map((part) => {
    const byShape = part.hasMap
      ? room - photoRoom
      : ((isRow ? widthAt(part, h) : heightAt(part, w)) * photoRoom) / uncropped;
    const length = byShape + ((room * part.weight) / block.weight - byShape) * fit.pull;
    return (wanted += Math.max(length - (isRow ? part.minWidth : part.minHeight), 1e-6));
  });

  const spare = isRow ? w - block.minWidth : h - block.minHeight;
  let start = isRow ? x : y;
  let given = 0;
  parts.forEach((part, index) => {
    // Rounding the running total keeps the errors from adding up.
    const extra = Math.round((spare * (wantedSoFar[index] ?? wanted)) / wanted) - given;
    const length = (isRow ? part.minWidth : part.minHeight) + extra;
    fill(collage, part, isRow ? { x: start, y, w: length, h } : { x, y: start, w, h: length }, fit);
    start += length + GAP;
    given += extra;
  });
}
