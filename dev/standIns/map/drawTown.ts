import { noise } from "../../noise";
import { fillShape, strokeLine, type Pen } from "../canvas";
import { boxOnScreen, gridView, type GridView } from "./gridView";
import type { MapLook } from "./looks";
import { streetAt } from "./streetGrid";
import type { MapFrame, Point } from "@/outing/mapFrame";
import { clamp } from "@/utils/numbers";

// Zooming out drops every second street and river, so the town is as dense at any scale.
const LEAST_BLOCK_PX = 26;
const BLOCKS_PER_RIVER = 16;
/** Rivers keep this many blocks south of their mark, which puts one beside the scripted walk. */
const RIVER_SHIFT = 8;
const PARK_SHARE = 0.12;

/** `step` is the number of the smallest blocks that one drawn block spans. */
type Town = { pen: Pen; view: GridView; look: MapLook; step: number; blocks: Point[] };

const isAvenue = (number: number, step: number) => number % (step * 4) === 0;
const isPark = (x: number, y: number) => noise(x, y, 1) < PARK_SHARE;
const riverWidth = (step: number) => step * 0.8;

/** A river that stays in view further out also has longer bends. */
function riverY(mark: number, x: number) {
  let y = mark + RIVER_SHIFT;
  for (let size = 1; size < 4096 && mark % (size * BLOCKS_PER_RIVER) === 0; size *= 2) {
    y += Math.sin(x / size / 3.2 + noise(mark, size) * 7) * size * 0.7;
  }
  return y;
}

function drawParks({ pen, view, look, step, blocks }: Town) {
  for (const { x, y } of blocks) {
    if (!isPark(x, y)) continue;
    const box = boxOnScreen(view, streetAt(x), streetAt(y), streetAt(x + step), streetAt(y + step));
    fillShape(pen, box, look.park);
  }
}

function drawStreets({ pen, view, look, step, blocks }: Town, avenues: boolean) {
  const width = clamp(step * view.blockPx * 0.07, 1.5, 14) * (avenues ? 2.4 : 1);
  const crossing = (x: number, y: number) => view.toScreen(streetAt(x), streetAt(y));
  for (const { x, y } of blocks) {
    const gap = avenues ? 0.5 : noise(x, y, 2);
    if (isAvenue(y, step) === avenues && gap > 0.12) {
      strokeLine(pen, [crossing(x, y), crossing(x + step, y)], look.street, width);
    }
    if (isAvenue(x, step) === avenues && gap < 0.88) {
      strokeLine(pen, [crossing(x, y), crossing(x, y + step)], look.street, width);
    }
  }
}

function drawRivers({ pen, view, look, step }: Town) {
  for (const mark of view.marks("y", step * BLOCKS_PER_RIVER)) {
    const course = view.marks("x", step / 4).map((x) => view.toScreen(x, riverY(mark, x)));
    strokeLine(pen, course, look.water, riverWidth(step) * view.blockPx);
  }
}

/** The four lots of a block, as their edges on each axis. */
function lotsOf(x: number, y: number, step: number) {
  const halves = (number: number, split: number) => {
    const [from, to] = [streetAt(number), streetAt(number + step)];
    const at = (share: number) => from + (to - from) * share;
    return [[at(0.12), at(split - 0.03)] as const, [at(split + 0.03), at(0.88)] as const];
  };
  return halves(y, 0.4 + noise(x, y, 3) * 0.2).flatMap(([y0, y1], row) =>
    halves(x, 0.35 + noise(x, y, 4, row) * 0.3).map(([x0, x1]) => ({ x0, y0, x1, y1 })),
  );
}

function drawBuildings({ pen, view, look, step, blocks }: Town) {
  if (!look.buildings) return;
  const { roofs, wall, tree, height } = look.buildings;
  const blockPx = step * view.blockPx;
  const rivers = view.marks("y", step * BLOCKS_PER_RIVER);
  const isByRiver = (x: number, y: number) =>
    rivers.some((mark) => Math.abs(y - riverY(mark, x)) < riverWidth(step) * 0.9);
  for (const { x, y } of blocks) {
    lotsOf(x, y, step).forEach(({ x0, y0, x1, y1 }, lot) => {
      const [middleX, middleY] = [(x0 + x1) / 2, (y0 + y1) / 2];
      if (isByRiver(middleX, middleY)) return;
      const chance = noise(x, y, 5, lot);
      if (isPark(x, y) || chance < 0.12) {
        const trunk = view.toScreen(middleX, middleY);
        const crown = { x: trunk.x, y: trunk.y - 1 };
        return strokeLine(pen, [trunk, crown], tree, blockPx * (0.24 + chance * 0.16));
      }
      const rise = blockPx * height * (0.25 + chance ** 3);
      const base = boxOnScreen(view, x0, y0, x1, y1);
      const roof = base.map((at) => ({ x: at.x, y: at.y - rise }));
      // The grid's turn leaves the west and south walls in sight.
      const foot = [view.toScreen(x1, y1), view.toScreen(x0, y1), view.toScreen(x0, y0)];
      fillShape(pen, [...roof.slice(0, 3), ...foot], wall);
      fillShape(pen, roof, roofs[Math.floor(noise(x, y, 6, lot) * roofs.length)] ?? wall);
    });
  }
}

export function drawTown(pen: Pen, frame: MapFrame, look: MapLook) {
  const view = gridView(frame);
  const step = view.stepFor(LEAST_BLOCK_PX);
  const blocks = view
    .marks("y", step)
    .flatMap((y) => view.marks("x", step).map((x) => ({ x, y })))
    .filter(({ x, y }) => view.isWithin(x + step / 2, y + step / 2, step * 1.2));
  const town = { pen, view, look, step, blocks };
  drawParks(town);
  drawStreets(town, false);
  drawStreets(town, true);
  drawRivers(town);
  drawBuildings(town);
}
