export const GAP = 14;

/** A tile, or a row or column of blocks. Blocks never change, so arrangements share them. */
export type Block = {
  kind: "photo" | "map" | "row" | "column";
  parts: readonly Block[];
  /** Nothing in the block is cropped when width = slope × height + offset. */
  slope: number;
  offset: number;
  minWidth: number;
  minHeight: number;
  /** Its claim on the collage's area if shapes counted for nothing. */
  weight: number;
  hasMap: boolean;
};

export function photoTile(aspect: number, minSide: number, weight: number): Block {
  return {
    kind: "photo",
    parts: [],
    slope: aspect,
    offset: 0,
    minWidth: minSide,
    minHeight: minSide,
    weight,
    hasMap: false,
  };
}

/** Square by preference only: when placed, it takes what the photos leave. */
export function mapTile(minSide: number): Block {
  return { ...photoTile(1, minSide, 1), kind: "map", hasMap: true };
}

export const row = (parts: readonly Block[]) => join("row", parts);
export const column = (parts: readonly Block[]) => join("column", parts);

/** Side by side, aspects add; stacked, their reciprocals do. */
function join(kind: "row" | "column", parts: readonly Block[]): Block {
  if (parts.length === 1 && parts[0]) return parts[0];
  const isRow = kind === "row";
  const gaps = GAP * (parts.length - 1);
  let rate = 0;
  let fixed = gaps;
  let minLength = gaps;
  let minBreadth = 0;
  let weight = 0;
  let hasMap = false;
  for (const part of parts) {
    rate += isRow ? part.slope : 1 / part.slope;
    fixed += isRow ? part.offset : -part.offset / part.slope;
    minLength += isRow ? part.minWidth : part.minHeight;
    minBreadth = Math.max(minBreadth, isRow ? part.minHeight : part.minWidth);
    weight += part.weight;
    hasMap ||= part.hasMap;
  }
  return {
    kind,
    parts,
    slope: isRow ? rate : 1 / rate,
    offset: isRow ? fixed : -fixed / rate,
    minWidth: isRow ? minLength : minBreadth,
    minHeight: isRow ? minBreadth : minLength,
    weight,
    hasMap,
  };
}

export const widthAt = (block: Block, height: number) => block.slope * height + block.offset;
export const heightAt = (block: Block, width: number) => (width - block.offset) / block.slope;
