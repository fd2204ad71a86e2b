import { noise } from "../../noise";
import type { Position } from "@/outing/geo";
import { project, unproject, type MapFrame, type Point } from "@/outing/mapFrame";

/** One town covers the globe. Its unit is the block, 100 m at the equator. */
export const BLOCKS_ROUND_WORLD = 400_000;
/** Streets run askew, as real ones do. */
export const GRID_TURN = -0.3;

const WORLD: MapFrame = {
  width: 0,
  height: 0,
  center: { lat: 0, lon: 0 },
  worldWidth: BLOCKS_ROUND_WORLD,
};

export const turned = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** Where the street of that number lies, a little off its mark so that blocks differ. */
export const streetAt = (number: number) => number + (noise(number) - 0.5) * 0.36;

export const toGrid = (position: Position) => turned(project(WORLD, position), -GRID_TURN);

/** The street crossing nearest to a point of the grid. */
export function crossingAt({ x, y }: Point): Position {
  const crossing = { x: streetAt(Math.round(x)), y: streetAt(Math.round(y)) };
  return unproject(WORLD, turned(crossing, GRID_TURN));
}
