import { nth, pick, roll } from "../chance";
import { CREAM, darker, INK, LAMPLIGHT, paler, SHADOW, shining } from "../light";
import { glass, lattice, sash, TIMBER } from "../parts/houses";
import { bough, foliage, pottedPlant } from "../parts/nature";
import {
  awning,
  bicycle,
  bulb,
  cat,
  groundShadow,
  lantern,
  pavement,
  PRODUCE,
  WOOD,
} from "../parts/props";
import {
  arch,
  at,
  dot,
  faint,
  halo,
  line,
  mirrored,
  rect,
  ring,
  shape,
  times,
  wash,
  type Art,
} from "../svg";
import type { Stage } from "../towns";

/** A wall from close by: glazed tiles, bricks or boards. */
function wallFace({ w, town }: Stage, base: number, paint: string): Art {
  const grid = (across: number, down: number, cell: (x: number, y: number, row: number) => Art) =>
    times(base / down, (row) =>
      times(w / across + 1, (column) => cell(column * across, row * down, row)),
    );
  const faces = {
    plaster: () =>
      grid(60, 60, (x, y) =>
        at(
          x,
          y,
          1,
          shape("M30 6q4 20 24 24q-20 4-24 24q-4-20-24-24q20-4 24-24Z", paler(paint, 0.7)),
          ring(0, 0, 9, darker(paint, 0.2), 3),
          dot(30, 30, 4, darker(paint, 0.3)),
        ),
      ),
    brick: () =>
      grid(54, 22, (x, y, row) =>
        rect(x - (row % 2) * 27, y, 50, 18, pick([paler, darker])(paint, roll(0.03, 0.13)), 2),
      ),
    timber: () =>
      times(w / 30, (board) => rect(board * 30, 0, 27, base, darker(paint, roll(0.05, 0.25)))),
  };
  return [
    rect(0, 0, w, base, paint),
    faces[town.build](),
    rect(0, base - 50, w, 50, darker(town.paving, 0.25)),
  ];
}

function boxedWindow(stage: Stage, paint: string): Art {
  const { build, leaves, blossom } = stage.town;
  if (build === "timber") return at(0, 0, 1.6, lattice(stage, -63, -90, 126, 80));
  const shutter = [
    rect(64, -190, 46, 196, paint, 3),
    times(13, (slat) => rect(71, -180 + slat * 14, 32, 4, darker(paint, 0.3))),
  ];
  return [
    sash(stage, -50, -180, 100, 176),
    shutter,
    mirrored(shutter),
    foliage(0, -8, 74, 26, leaves, 7),
    times(26, () => dot(roll(-64, 64), roll(-42, -4), roll(4, 8), pick(blossom))),
    rect(-68, 4, 136, 26, WOOD, 4),
  ];
}

export function doorway(stage: Stage): Art {
  const { w, h, town } = stage;
  const base = h - 170;
  const isTiled = town.build === "plaster";
  const paint = nth(town.accents, w > h || isTiled ? 1 : 2);
  const leaf = [
    [
      [-350, 170],
      [-160, 110],
    ].map(([y = 0, height = 0]) => [
      rect(20, y, 76, height, darker(paint, 0.25), 4),
      rect(28, y + 8, 60, height - 16, paler(paint, 0.1), 3),
    ]),
    dot(12, -172, 7, "#f3c969"),
  ];
  const door = [
    arch(-146, -540, 292, 540, CREAM),
    arch(-116, -510, 232, 490, paint),
    arch(-100, -494, 200, 106, glass(stage)),
    line("M0-390v-104M0-390l-70-74M0-390l70-74M-114-384h228", CREAM, 6),
    line("M0-378v356", darker(paint, 0.45), 4),
    leaf,
    mirrored(leaf),
    rect(-160, -22, 320, 24, "#dccbb2", 3),
    rect(-184, 0, 368, 26, "#f0e2ca", 3),
  ];
  const [doorX, scale] = [w * 0.33, w > h ? 1.1 : 1.3];
  return [
    wallFace(stage, base, isTiled ? "#6ba3d1" : nth(town.walls, w > h ? 0 : 1)),
    pavement(stage, base),
    at(doorX, base, scale, door),
    at(w * 0.77, base - 340 * scale, 1.25, boxedWindow(stage, paint)),
    faint(0.14, shape(`M0 0H${w}V${h * 0.1}L0 ${h * 0.55}Z`, SHADOW)),
    at(60, base + 60, 1.7, pottedPlant(town.leaves, "#f7b733")),
    at(doorX + 90, base + 2, 1.9, cat(isTiled ? INK : CREAM)),
    at(
      w * 0.76,
      base + 76,
      2.1,
      groundShadow(90),
      bicycle(nth(town.accents, isTiled ? 3 : 0), town.blossom),
    ),
    at(0, 0, w > h ? 1.1 : 1.5, bough(town.blossom)),
    at(w, -30, 0.9, mirrored(bough(town.leaves))),
  ];
}

function tableForTwo(paint: string): Art {
  const chair = [
    line("M66 0l6-48h38l8 48M110-48q12-36 6-60", INK, 4),
    line("M70-50h40M115-76l2-30", paint, 9),
  ];
  return [
    groundShadow(120),
    chair,
    mirrored(chair),
    line("M0-78v66m-24 12q24-22 48 0", INK, 5),
    rect(-56, -84, 112, 9, CREAM, 4),
    [-36, 20].map((x) => shape(`M${x}-98h17q0 14-8 14t-9-14Z`, paint)),
    rect(-5, -108, 10, 24, "#8fc4c0", 4),
    times(5, () => dot(roll(-9, 9), roll(-126, -110), 5, pick(PRODUCE))),
  ];
}

export function cafe(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const base = h - 170;
  const [front, cloth] = [nth(town.accents, w > h ? 0 : 1), nth(town.accents, w > h ? 1 : 0)];
  const display = (x: number) => [
    wash(x, -330, 220, 240, ["#d98a45", "#ffd993"].map(shining)),
    [-190, -120].map((y) => [
      rect(x, y, 220, 6, TIMBER),
      times(6, (jar) =>
        arch(x + 12 + jar * 34, y - 28, 26, 28, pick([CREAM, WOOD, "#a8493a", TIMBER])),
      ),
    ]),
    [60, 160].map((offset) =>
      at(x + offset, -262, 1, line("M0-68v60", INK, 2), bulb(), arch(-18, -14, 36, 19, INK)),
    ),
    line(`M${x}-70h220v50h-220Z`, paler(front, 0.25), 3),
  ];
  const shop = [
    rect(-350, -490, 700, 490, darker(front, 0.15)),
    rect(-364, -502, 728, 16, darker(front, 0.4), 4),
    display(-320),
    display(100),
    rect(-70, -330, 140, 330, darker(front, 0.4)),
    arch(-48, -290, 96, 180, LAMPLIGHT),
    dot(52, -92, 6, "#f3c969"),
    faint(0.25, rect(-350, -340, 700, 56, SHADOW)),
    at(0, -416, 1, awning(780, 80, cloth)),
    // CAFÉ, as strokes, so that no font is needed.
    line(
      "M-62-466c-30-14-30 42 0 28M-42-435l14-35l14 35m-23-10h18M10-435v-34h20m-20 16h15M74-435h-21v-34h21m-21 16h16M62-477l7-4",
      shining("#ffe9b8"),
      5,
    ),
    town.build === "timber" && [-400, 400].map((x) => at(x, -320, 1.5, lantern(stage, "#f0502f"))),
  ];
  return [
    wallFace(stage, base, nth(town.walls, town.build === "brick" ? 2 : 1)),
    [-290, 0, 290].map((x) =>
      at(w / 2 + x, base - (w > h ? 570 : 660), 1.05, boxedWindow(stage, front)),
    ),
    pavement(stage, base),
    at(w / 2, base, w > h ? 1 : 1.08, shop),
    halo(w / 2, base - 80, 560, LAMPLIGHT, light.lamps * 0.55),
    [-220, 230].map((x) => at(w / 2 + x, base + 110, 1.45, tableForTwo(cloth))),
    w > h &&
      [110, w - 110].map((x) =>
        at(x, base + 30, 1.9, pottedPlant(town.leaves, pick(town.blossom))),
      ),
    at(w / 2, base + 20, 1.4, cat(INK)),
    at(w, -20, 1, mirrored(bough(town.blossom))),
  ];
}
