import { chance, nth, pick, roll, shuffled } from "../chance";
import { CREAM, darker, INK, LAMPLIGHT, mix, paler, SHADOW } from "../light";
import { arch, at, dot, faint, line, mirrored, rect, shape, times, type Art } from "../svg";
import type { Stage } from "../towns";
import { lantern, railing } from "./props";

export const HOUSE_WIDTH = 200;
export const TIMBER = "#4a2f2a";
const STOREY = 100;

export const glass = ({ light }: Stage) =>
  chance(light.lamps) ? LAMPLIGHT : mix("#2c3f58", light.sky[1], roll(0.05, 0.35));

export const paperScreen = ({ light }: Stage) =>
  chance(light.lamps * 1.2) ? LAMPLIGHT : "#e9d3a6";

export const sash = (stage: Stage, x: number, y: number, w: number, h: number): Art => [
  rect(x - w * 0.12, y - w * 0.12, w * 1.24, h + w * 0.24, CREAM),
  rect(x, y, w, h, glass(stage)),
  faint(0.2, rect(x, y, w, h * 0.12, SHADOW)),
  line(`M${x + w / 2} ${y}v${h}M${x} ${y + h * 0.36}h${w}`, CREAM, w * 0.06),
];

export const lattice = (stage: Stage, x: number, y: number, w: number, h: number): Art => [
  rect(x, y, w, h, paperScreen(stage)),
  times(w / 9, (bar) => rect(x + bar * 9, y, 2.5, h, TIMBER)),
  line(`M${x} ${y}h${w}v${h}h${-w}Zm0 ${h / 2}h${w}`, TIMBER, 3),
];

/** Its eaves lie at `y`, and overhang a house on both sides. */
const tiledRoof = (y: number, height: number, hip: number, colour: string): Art => [
  faint(0.22, rect(0, y, HOUSE_WIDTH, 14, SHADOW)),
  shape(`M-10 ${y}l${hip} ${-height}H${210 - hip}l${hip} ${height}Z`, colour),
  times(17, (rib) =>
    line(
      `M${rib * 13 - 4} ${y - 1}L${hip - 6 + (rib * (212 - 2 * hip)) / 16} ${y - height + 2}`,
      darker(colour, 0.18),
      2,
    ),
  ),
  line(`M-10 ${y}h220M${hip - 10} ${y - height}H${210 - hip}`, paler(colour, 0.2), 4),
];

function plasterHouse(stage: Stage, wall: string, floors: number): Art {
  const top = -floors * STOREY - 14;
  const { accents, roof, blossom } = stage.town;
  return [
    rect(0, top, HOUSE_WIDTH, -top, wall),
    rect(0, top, 12, -top, darker(wall, 0.14)),
    rect(0, -20, HOUSE_WIDTH, 20, darker(wall, 0.16)),
    rect(roll(40, 140), top - 62, 16, 40, CREAM),
    tiledRoof(top, 44, pick([14, 46]), mix(roof, "#ef9455", roll(0, 0.6))),
    times(floors, (floor) => {
      const [y, hasBalcony] = [-floor * STOREY - 84, floor > 0 && chance(0.55)];
      return [28, 86, 144].map((x, bay) =>
        floor === 0 && bay === 1
          ? [arch(x - 7, -88, 46, 88, CREAM), arch(x - 2, -83, 36, 83, pick(accents))]
          : [
              sash(stage, x, y, 32, hasBalcony ? 64 : 50),
              hasBalcony && railing(x - 7, y + 68, 46, 26, 6.6),
              hasBalcony &&
                chance(0.4) &&
                times(12, () => dot(x + roll(-4, 36), y + roll(34, 48), 4, pick(blossom))),
            ],
      );
    }),
  ];
}

const GABLES = [
  "M0 1v-22h24v-26h24v-26h24v-30h56v30h24v26h24v26h24v22",
  "M0 1q52-8 56-76q10-34 44-34t44 34q4 68 56 76",
  "M0 1q10-34 52-38v-52l48-24l48 24v52q42 4 52 38",
  "M0 1l82-96v-16h36v16l82 96",
];

function brickHouse(stage: Stage, wall: string, floors: number): Art {
  const [top, gable] = [-floors * STOREY - 8, pick(GABLES)];
  return [
    rect(0, top, HOUSE_WIDTH, -top, wall),
    at(0, top, 1, shape(gable, wall), line(gable, CREAM, 6), sash(stage, 86, -62, 28, 44)),
    times(floors * 14, () => rect(roll(4, 180), roll(top, -8), 14, 4, paler(wall, 0.13))),
    rect(0, top, 5, -top, darker(wall, 0.3)),
    times(floors, (floor) =>
      [25, 83, 141].map((x, bay) =>
        floor === 0 && bay === 0
          ? [rect(x - 5, -88, 44, 88, CREAM), rect(x, -82, 34, 82, pick(stage.town.accents))]
          : sash(stage, x, -floor * STOREY - 84, 34, 62),
      ),
    ),
  ];
}

function timberHouse(stage: Stage, wall: string): Art {
  const { accents, roof } = stage.town;
  const curtain = pick(accents);
  return [
    rect(0, -200, HOUSE_WIDTH, 200, wall),
    rect(0, -100, HOUSE_WIDTH, 100, "#6d4432"),
    [0, 97, 194].map((x) => rect(x, -200, 6, 200, TIMBER)),
    [20, 117].map((x) => lattice(stage, x, -178, 63, 38)),
    lattice(stage, 12, -82, 81, 58),
    rect(116, -86, 64, 86, paperScreen(stage)),
    times(3, (panel) => rect(116 + panel * 22, -88, 20, 44, curtain)),
    dot(148, -64, 7, CREAM),
    at(102, -96, 0.5, lantern(stage)),
    tiledRoof(-100, 24, 8, roof),
    tiledRoof(-200, 50, 22, paler(roof, roll(0, 0.16))),
  ];
}

const BUILDERS = { plaster: plasterHouse, brick: brickHouse, timber: timberHouse };

/** A front whose bottom left corner is the origin. */
export const house = (stage: Stage, wall: string, floors: number) =>
  BUILDERS[stage.town.build](stage, wall, floors);

export function terrace(stage: Stage, base: number, scale: number, floors: readonly number[]): Art {
  const [walls, start] = [shuffled(stage.town.walls), roll(-100, -20) * scale];
  return times(stage.w / (HOUSE_WIDTH * scale) + 1, (index) =>
    at(
      start + index * HOUSE_WIDTH * scale,
      base,
      scale,
      house(stage, nth(walls, index), nth(floors, index)),
    ),
  );
}

export function church(stage: Stage): Art {
  const tower = [
    rect(96, -290, 64, 290, CREAM),
    arch(102, -334, 52, 46, "#eadbc2"),
    [-294, -212].map((y) => rect(90, y, 76, 8, "#dcc8ab")),
    arch(116, -274, 24, 50, glass(stage)),
    line("M128-334v-20", INK, 3),
  ];
  return [
    arch(-14, -412, 28, 56, CREAM),
    line("M0-412v-28m-9 10h18", INK, 3),
    arch(-78, -368, 156, 200, CREAM),
    shape("M-78-170v-120a78 78 0 0 1 78-78q-46 24-46 78v120Z", "#e6d5c2"),
    rect(-86, -286, 172, 9, "#dcc8ab"),
    [-56, -10, 36].map((x) => arch(x, -264, 20, 44, glass(stage))),
    rect(-100, -180, 200, 180, "#f6e8d0"),
    shape("M-104-176l104-40l104 40Z", "#dcc8ab"),
    dot(0, -130, 20, glass(stage)),
    tower,
    mirrored(tower),
  ];
}

export const pagoda = (stage: Stage): Art => [
  line("M0-540v-150", "#c99a45", 5),
  times(7, (step) => rect(-14 + step, -585 - step * 12, 28 - step * 2, 5, "#c99a45", 2)),
  times(5, (tier) =>
    at(
      0,
      -tier * (116 - tier * 2.5),
      1 - tier * 0.075,
      rect(-72, -90, 144, 90, "#cf4a2e"),
      [-54, -14, 26].map((x) => rect(x, -58, 28, 36, paperScreen(stage))),
      line("M-88-26h176M-88-14h176M-88-30v20M88-30v20", "#8f2d25", 4),
      shape("M-140-84l68 24h144l68-24Z", "#73282a"),
      shape(
        `M-168-100Q-90-94 ${tier === 4 ? "0-190" : "-56-132H56"}Q90-94 168-100q-10 20-50 22h-236q-40-2-50-22Z`,
        stage.town.roof,
      ),
    ),
  ),
];

export const windmill = (stage: Stage): Art => [
  shape("M-70 0l32-250h76l32 250Z", "#5b4444"),
  shape("M20 0l-6-250h24l32 250Z", "#7a5a4e"),
  arch(-44, -296, 88, 50, "#3c3545"),
  [-70, -180].map((y) => sash(stage, -10, y, 20, 30)),
  railing(-92, -96, 184, 18),
  times(4, (sail) => [
    `<g transform="translate(0 -262) rotate(${sail * 90 + 28})">`,
    rect(2, -210, 40, 168, CREAM),
    times(9, (bar) => line(`M0 ${-210 + bar * 21}h42`, TIMBER, 1.6)),
    line("M0 0v-214", TIMBER, 6),
    "</g>",
  ]),
  dot(0, -262, 9, nth(stage.town.accents, 0)),
];
