import { BLOCKS_ROUND_WORLD, GRID_TURN, toGrid, turned } from "./streetGrid";
import type { MapFrame, Point } from "@/outing/mapFrame";

/** The street grid as a frame sees it. */
export function gridView(frame: MapFrame) {
  const blockPx = frame.worldWidth / BLOCKS_ROUND_WORLD;
  const center = toGrid(frame.center);
  const [cos, sin] = [Math.cos(GRID_TURN), Math.abs(Math.sin(GRID_TURN))];
  const reach = {
    x: (frame.width * cos + frame.height * sin) / 2 / blockPx,
    y: (frame.width * sin + frame.height * cos) / 2 / blockPx,
  };

  // Grid numbers are too large for a canvas transform, which has single precision.
  function toScreen(x: number, y: number): Point {
    const offset = turned({ x: x - center.x, y: y - center.y }, GRID_TURN);
    return { x: frame.width / 2 + offset.x * blockPx, y: frame.height / 2 + offset.y * blockPx };
  }

  return {
    blockPx,
    /** The fewest blocks, doubling from one, that span so many pixels. */
    stepFor: (pixels: number) => 2 ** Math.max(Math.ceil(Math.log2(pixels / blockPx)), 0),
    /** The multiples of `step` in view along an axis, and one more each way. */
    marks(axis: keyof Point, step: number) {
      const first = Math.floor((center[axis] - reach[axis]) / step) - 1;
      const length = Math.ceil((2 * reach[axis]) / step) + 4;
      return Array.from({ length }, (_, index) => (first + index) * step);
    },
    toScreen,
    /** Whether a point is in view, or at most so many blocks outside it. */
    isWithin(x: number, y: number, blocks: number) {
      const at = toScreen(x, y);
      return Math.max(-at.x, -at.y, at.x - frame.width, at.y - frame.height) < blocks * blockPx;
    },
  };
}

export type GridView = ReturnType<typeof gridView>;

export const boxOnScreen = (view: GridView, x0: number, y0: number, x1: number, y1: number) => [
  view.toScreen(x0, y0),
  view.toScreen(x1, y0),
  view.toScreen(x1, y1),
  view.toScreen(x0, y1),
];
