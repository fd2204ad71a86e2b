import { nth, pick, roll } from "../chance";
import { CREAM, darker, INK, LAMPLIGHT, lit, mix, paler, SHADOW, shining } from "../light";
import { church, pagoda, terrace } from "../parts/houses";
import { FIRST_STEP, laneGround, laneHouses, laneView, slab, type Lane } from "../parts/lane";
import { bough, foliage, hills, pottedPlant, sky, tree } from "../parts/nature";
import {
  bicycle,
  bulb,
  cat,
  lantern,
  pennant,
  streetLamp,
  strung,
  walker,
  washing,
} from "../parts/props";
import { tramFront } from "../parts/vehicles";
import {
  at,
  faint,
  halo,
  line,
  mirrored,
  oval,
  rect,
  shape,
  through,
  times,
  type Art,
} from "../svg";
import type { Stage } from "../towns";

const across = (
  { spot, halfWidth }: Lane,
  y: number,
  z: number,
  count: number,
  item: (index: number) => Art,
) => strung(spot(-halfWidth, y, z), spot(halfWidth, y + roll(-0.3, 0.3), z), count, 7.6 / z, item);

export function tramStreet(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const lane = laneView([w * 0.47, h * 0.69], 3.1);
  const { spot, put } = lane;
  return [
    sky(stage, h * 0.6, w * 0.56),
    lit(light, 0.3, at(w * 0.45, h * 0.66, 0.95, church(stage))),
    laneHouses(stage, lane, 6),
    laneGround(stage, lane, 22),
    faint(0.16, slab(lane, -3.1, -1.3, 1.2, 22, SHADOW)),
    [-0.35, 0.95].map((x) => slab(lane, x - 0.04, x + 0.04, 1.2, 22, "#6b6070")),
    line(through(spot(0.64, 4.9, 1.5), spot(0.64, 4.9, 20)), INK, 2),
    [5.6, 4.2].map((z) => across(lane, 4.7, z, 15, (index) => pennant(nth(town.accents, index)))),
    put(-2.2, 0, 8, walker(nth(town.accents, 1))),
    put(0.3, 0, 5.2, tramFront(stage)),
    put(2.75, 0, 5.2, pottedPlant(town.leaves, nth(town.blossom, 1))),
    bough(["#6a55b0", "#9079d6", "#bfaaf0"]),
  ];
}

export function stairs(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const lane = laneView([w * roll(0.44, 0.56), h * 0.76], w > h ? 2.9 : 2.1, 0.42);
  const { spot, put, halfWidth } = lane;
  const isTimber = town.build === "timber";
  const step = (index: number) => {
    const z = FIRST_STEP + index * 0.4;
    const band = (nearGround: number, farZ: number, fill: string) =>
      shape(
        through(
          spot(-halfWidth, 0, z, nearGround),
          spot(halfWidth, 0, z, nearGround),
          spot(halfWidth, 0, farZ, z + 0.4),
          spot(-halfWidth, 0, farZ, z + 0.4),
        ),
        fill,
      );
    return [
      band(z + 0.4, z + 0.4, paler(town.paving)),
      band(z - 0.08, z, darker(town.paving, 0.22)),
      band(z + 0.3, z, paler(town.paving, 0.4)),
    ];
  };
  const hung = (index: number) => {
    if (isTimber) return lantern(stage);
    return light.lamps > 0.4 ? bulb() : washing(nth([CREAM, ...town.accents], index));
  };
  return [
    sky(stage, h * 0.55, w * 0.55),
    lit(light, 0.2, put(0.3, -0.6, 16, isTimber ? pagoda(stage) : at(0, 0, 1.25, church(stage)))),
    put(-halfWidth + 0.2, -0.6, 15.2, tree(isTimber ? town.blossom : town.leaves)),
    laneHouses(stage, lane, 4),
    times(25, step).reverse(),
    laneGround(stage, lane, FIRST_STEP),
    put(halfWidth - 0.5, 0, 9.5, streetLamp(stage)),
    put(roll(-0.7, 0.5), 0, 8.2, walker(nth(town.accents, 1))),
    [8.6, 6.2].map((z) => across(lane, 4.6, z, 6, hung)),
    [7.4, 6.2, 5].map((z) =>
      put(0.4 - halfWidth, 0, z, pottedPlant(town.leaves, pick(town.blossom))),
    ),
    put(halfWidth - 0.4, 0, 5.4, pottedPlant(town.leaves, CREAM)),
    put(0.8, 0, 5.8, cat(INK)),
    at(w, 0, 1, mirrored(bough(town.blossom))),
  ];
}

export function alley(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const horizon = h * 0.62;
  const lane = laneView([w * 0.52, horizon], w > h || town.build === "plaster" ? 2.7 : 1.8);
  const { put, halfWidth } = lane;
  const gleam = () =>
    times(9, (row) =>
      faint(0.42 - row * 0.04, oval(roll(-9, 9), row * 9, roll(18, 44), 2.6, shining("#ffa95e"))),
    );
  const parasol = [
    line("M8-110l6-80", INK, 2),
    shape("M-50-178q60-56 126 10Z", shining("#d8432f")),
  ];
  return [
    sky(stage, horizon, w * 0.54),
    hills(stage, horizon, 200, 0.7),
    lit(light, 0.4, terrace(stage, horizon + 60, 0.5, [2])),
    laneHouses(stage, lane, 7),
    laneGround(stage, lane, 25),
    halo(w * 0.52, horizon + 20, 380, shining("#ffa95e"), 0.5),
    [13, 9, 6].map((z) =>
      across(lane, 4.4, z, Math.round(halfWidth * 2.6), () => at(0, 0, 0.7, lantern(stage))),
    ),
    [18, 14, 11, 8.2, 6, 4.3].map((z) =>
      [-1, 1].map((side) => [
        put(side * (halfWidth - 0.6), 0, z, gleam()),
        put(side * (halfWidth - 0.35), 2.6, z + side * 0.3, lantern(stage)),
      ]),
    ),
    put(-0.5, 0, 14, walker(nth(town.accents, 2))),
    put(0.2, 0, 7.4, walker(CREAM), town.build === "timber" && parasol),
    w > h
      ? put(-1.7, 0, 5.4, bicycle(CREAM, town.blossom))
      : put(0.5 - halfWidth, 0, 4.6, pottedPlant(town.leaves, CREAM)),
  ];
}

export function pagodaStreet(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const horizon = h * 0.72;
  const lane = laneView([w * 0.5, horizon], 3.4);
  return [
    sky(stage, horizon, w * 0.66),
    hills(stage, horizon, 260, 0.7),
    lit(light, 0.1, at(w * 0.5, horizon + 20, 1.12, pagoda(stage))),
    lit(
      light,
      0.15,
      [-110, 0, 120].map((x) =>
        foliage(w / 2 + x, horizon + 40, 90, 60, x ? town.blossom : town.leaves, 6),
      ),
    ),
    laneHouses(stage, lane, 5),
    laneGround(stage, lane, 18.2),
    faint(0.18, slab(lane, -3.4, -1.2, 1.2, 18.2, SHADOW)),
    [11, 7].map((z) => [-3, 3].map((x) => lane.put(x, 2.6, z, lantern(stage)))),
    [0.2, 0.85].map((x, index) =>
      lane.put(x, 0, 7.6 - index * 0.2, walker(nth(town.accents, index))),
    ),
    bough(town.blossom),
  ];
}

export function gates(stage: Stage): Art {
  const { w, h, town } = stage;
  const lane = laneView([w * 0.5, h * 0.58], 2.4);
  const gate = (index: number) => {
    const paint = mix("#d93a1e", "#ffb04d", Math.min(index / 11, 1));
    const post = [
      rect(132, -350, 34, 350, paint),
      rect(126, -350, 12, 350, darker(paint, 0.3)),
      rect(123, -46, 46, 48, INK, 3),
      times(7, (mark) =>
        faint(
          0.7,
          line(`M147 ${-250 + mark * 22}h11m-5-5v${roll(6, 13)}m-5 0l11 ${roll(-4, 3)}`, INK, 1.5),
        ),
      ),
    ];
    return lane.put(
      index ** 2 * 0.006,
      0,
      3.3 * 1.17 ** index,
      post,
      mirrored(post),
      rect(-200, -306, 400, 24, paint),
      rect(-126, -284, 252, 6, darker(paint, 0.35)),
      shape("M-222-378q222 22 444 0l-10 34q-212 12-424 0Z", paint),
      shape("M-236-398q236 30 472 0l-8 22q-228 22-456 0Z", INK),
      index === 0 && [
        rect(-20, -358, 40, 58, INK, 3),
        line("M-14-352h28v46h-28ZM-7-336h14m-7-8q0 22-8 28m8-18q2 12 8 18", "#e7b85a", 2),
      ],
      index === 2 && at(0, -280, 0.7, lantern(stage, "#ffcf87")),
    );
  };
  return [
    rect(0, 0, w, h, nth(town.leaves, 0)),
    times(14, (index) =>
      foliage((index % 4) * (w / 3), 60 + Math.floor(index / 4) * 220, 170, 130, town.leaves, 13),
    ),
    laneGround(stage, lane, 26),
    halo(w * 0.53, h * 0.57, 260, shining("#fff3c9"), 2.4),
    times(12, gate).reverse(),
    halo(w * 0.53, h * 0.58, 300, LAMPLIGHT, 0.5),
    faint(
      0.3,
      times(7, (index) =>
        slab(lane, -1.1, 1.2, 3.45 * 1.17 ** index, 3.65 * 1.17 ** index, LAMPLIGHT),
      ),
    ),
    lane.put(-0.15, 0, 7, walker(nth(town.accents, 1))),
    lane.put(0.85, 0, 3.5, cat(CREAM)),
  ];
}
