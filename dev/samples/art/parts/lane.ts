import { chance, nth, pick, roll, shuffled } from "../chance";
import { CREAM, darker, INK, lit, paler } from "../light";
import { at, line, shape, through, times, type Art, type Spot } from "../svg";
import type { Stage } from "../towns";
import { glass, paperScreen, TIMBER } from "./houses";
import { foliage } from "./nature";

const FOCAL_LENGTH = 760;
const EYE_HEIGHT = 1.9;
const FRONTAGE = 3.4;
export const FIRST_STEP = 5;

/** A street in perspective, in metres: x from its middle, y above its ground, z away. */
export function laneView(vanishing: Spot, halfWidth: number, slope = 0) {
  const spot = (x: number, y: number, z: number, groundZ = z): Spot => [
    vanishing[0] + (x * FOCAL_LENGTH) / z,
    vanishing[1] +
      ((EYE_HEIGHT - y - slope * Math.max(groundZ - FIRST_STEP, 0)) * FOCAL_LENGTH) / z,
  ];
  const put = (x: number, y: number, z: number, ...art: Art[]) =>
    at(...spot(x, y, z), FOCAL_LENGTH / z / 100, art);
  return { spot, put, halfWidth };
}

export type Lane = ReturnType<typeof laneView>;

/** Draws on one house's wall, by distance along it and height up it. */
function wallOf({ spot, halfWidth }: Lane, side: number, z: number) {
  const point = (along: number, up: number, out = 0) =>
    spot(side * (halfWidth - out), up, z + along, z + 1);
  return {
    point,
    scale: FOCAL_LENGTH / (z + FRONTAGE / 2) / 100,
    panel: (from: number, to: number, low: number, high: number, fill: string, out = 0) =>
      shape(
        through(
          point(from, low, out),
          point(to, low, out),
          point(to, high, out),
          point(from, high, out),
        ),
        fill,
      ),
    ledge: (from: number, to: number, up: number, out: number, fill: string): Art => [
      shape(
        through(
          point(from, up),
          point(to, up),
          point(to, up, out),
          point(to, up + 0.1, out),
          point(from, up + 0.1, out),
          point(from, up + 0.1 + out * 0.3),
        ),
        fill,
      ),
      shape(
        through(point(from, up), point(to, up), point(to, up, out), point(from, up, out)),
        darker(fill, 0.35),
      ),
    ],
  };
}

type Wall = ReturnType<typeof wallOf>;

function plasterFront(stage: Stage, { point, panel, ledge, scale }: Wall, height: number): Art {
  const { accents, blossom, roof } = stage.town;
  const paint = pick(accents);
  const opening = (along: number, low: number, high: number, fill: string) => [
    panel(along - 0.1, along + 0.8, low - 0.08, high + 0.1, CREAM),
    panel(along, along + 0.7, low, high, fill),
    panel(along + 0.33, along + 0.38, low, high, CREAM),
    panel(along, along + 0.7, high - 0.42, high - 0.38, CREAM),
  ];
  const balcony = (along: number, low: number) => [
    ledge(along - 0.15, along + 0.85, low - 0.15, 0.28, CREAM),
    times(7, (bar) =>
      line(
        through(
          point(along - 0.15 + bar / 6, low, 0.28),
          point(along - 0.15 + bar / 6, low + 0.6, 0.28),
        ),
        INK,
        1.6 * scale,
      ),
    ),
    line(
      through(
        point(along - 0.15, low + 0.6),
        point(along - 0.15, low + 0.6, 0.28),
        point(along + 0.85, low + 0.6, 0.28),
      ),
      INK,
      3 * scale,
    ),
    chance(0.5) &&
      at(...point(along + 0.2, low + 0.5, 0.3), scale, foliage(0, 0, 26, 22, blossom, 5)),
  ];
  return [
    opening(0.5, 0, 2, paint),
    opening(2.1, 1, 2, glass(stage)),
    times(Math.floor(height / 2.3) - 1, (floor) =>
      [2.1, 0.5].map((along) => {
        const low = 2.8 + floor * 2.2;
        return [opening(along, low, low + 1.35, glass(stage)), balcony(along, low)];
      }),
    ),
    ledge(0, FRONTAGE, height, 0.25, roof),
  ];
}

function timberFront(stage: Stage, { panel, ledge }: Wall, height: number): Art {
  const curtain = pick(stage.town.accents);
  const screen = (from: number, to: number, low: number, high: number) => [
    panel(from, to, low, high, paperScreen(stage)),
    times((to - from) / 0.2, (bar) =>
      panel(from + bar * 0.2, from + bar * 0.2 + 0.06, low, high, TIMBER),
    ),
    [low, (low + high) / 2, high].map((up) => panel(from, to, up - 0.02, up + 0.02, TIMBER)),
  ];
  return [
    panel(0, FRONTAGE, -1, 0.7, "#603c2f"),
    panel(0, 0.16, -1, height, TIMBER),
    screen(0.4, 1.8, 0.8, 2.2),
    panel(2.1, 3.1, 0.1, 2.2, paperScreen(stage)),
    times(3, (strip) => panel(2.1 + strip * 0.34, 2.4 + strip * 0.34, 1.4, 2.2, curtain)),
    screen(0.6, 2.8, 3.3, height - 0.5),
    ledge(0, FRONTAGE, 2.6, 0.5, stage.town.roof),
    ledge(-0.1, FRONTAGE, height, 0.6, stage.town.roof),
  ];
}

/** The houses on both sides, far ones first. The left side is in shade. */
export function laneHouses(stage: Stage, lane: Lane, count: number): Art {
  const isTimber = stage.town.build === "timber";
  return [-1, 1].map((side) => {
    const walls = shuffled(stage.town.walls);
    return times(count, (index) => {
      const z = 1.2 + index * FRONTAGE;
      const wall = wallOf(lane, side, z);
      const height = isTimber ? roll(4.4, 5) : pick([4.9, 5.3, 7.1]);
      const paint = darker(nth(walls, index), side < 0 ? 0.17 : 0);
      const foot = (along: number) => lane.spot(side * lane.halfWidth, -0.3, z + along);
      return lit(
        stage.light,
        index * 0.055,
        shape(
          through(
            foot(0),
            wall.point(0, height),
            wall.point(0, height + 1, -3),
            wall.point(0, 0, -9),
          ),
          darker(paint, 0.12),
        ),
        shape(
          through(foot(0), foot(FRONTAGE), wall.point(FRONTAGE, height), wall.point(0, height)),
          paint,
        ),
        (isTimber ? timberFront : plasterFront)(stage, wall, height),
      );
    }).reverse();
  });
}

/** A patch of the ground. */
export const slab = (
  { spot }: Lane,
  left: number,
  right: number,
  near: number,
  far: number,
  fill: string,
) =>
  shape(
    through(spot(left, 0, near), spot(right, 0, near), spot(right, 0, far), spot(left, 0, far)),
    fill,
  );

export function laneGround({ town }: Stage, lane: Lane, far: number): Art {
  const { halfWidth } = lane;
  const stone = halfWidth / 5;
  return [
    slab(lane, -halfWidth, halfWidth, 1.2, far, town.paving),
    times((far - 2.4) / 0.34, (row) =>
      times(10 - (row % 2), (column) => {
        const [x, z] = [-halfWidth + (column + (row % 2) / 2) * stone, 2 + row * 0.34];
        const fill = pick([darker(town.paving, 0.1), paler(town.paving, 0.25)]);
        return chance(0.6) && slab(lane, x + 0.02, x + stone - 0.02, z, z + 0.28, fill);
      }),
    ),
  ];
}
