import { nth, roll, shuffled } from "../chance";
import { CREAM, darker, INK, lit, paler } from "../light";
import { terrace, TIMBER } from "../parts/houses";
import { bough, hills, sky, tree } from "../parts/nature";
import {
  awning,
  bulb,
  groundShadow,
  lantern,
  pavement,
  pennant,
  PRODUCE,
  railing,
  streetLamp,
  strung,
  walker,
  WOOD,
} from "../parts/props";
import { tramSide } from "../parts/vehicles";
import { at, dot, line, mirrored, moved, rect, times, type Art } from "../svg";
import type { Stage } from "../towns";

function stall(stage: Stage, cloth: string): Art {
  const kinds = shuffled(PRODUCE);
  const crate = (fruit: string) => [
    times(3, (row) =>
      times(5 - row, (index) => {
        const [x, y] = [12 + row * 9 + index * 17.5, -36 - row * 13];
        return [
          dot(x, y, 10, darker(fruit, roll(0, 0.16))),
          dot(x + 3, y - 3, 2.6, paler(fruit, 0.5)),
        ];
      }),
    ),
    rect(0, -34, 94, 34, WOOD, 2),
    rect(0, -19, 94, 3, darker(WOOD)),
    rect(34, -28, 26, 17, CREAM, 2),
  ];
  return [
    groundShadow(190),
    rect(-152, -270, 304, 190, darker(cloth, 0.6)),
    line("M-154 0v-280M154 0v-280", TIMBER, 7),
    at(roll(-25, 25), -30, 1.1, walker(CREAM)),
    rect(-160, -92, 320, 84, darker(cloth, 0.1)),
    times(6, (index) =>
      at(-149 + (index % 3) * 102, index < 3 ? -88 : 4, 1, crate(nth(kinds, index))),
    ),
    [-112, 112].map((x) =>
      at(x, -236, 0.7, stage.town.build === "timber" ? lantern(stage) : bulb()),
    ),
    at(0, -344, 1, awning(356, 74, cloth)),
  ];
}

export function market(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const base = h - 210;
  const count = w > h ? 3 : 2;
  const cloths = shuffled(town.accents);
  const isTimber = town.build === "timber";
  return [
    sky(stage, h * 0.4),
    isTimber && hills(stage, h * 0.4, 240, 0.6),
    lit(light, 0.2, terrace(stage, base, isTimber ? 1.8 : 1.2, w > h ? [3, 4, 3] : [5, 4])),
    pavement(stage, base),
    times(count, (index) =>
      at(((index + 0.5) * w) / count, base + 80, w / count / 372, stall(stage, nth(cloths, index))),
    ),
    [0.1, 0.24].map((share, row) =>
      strung([-20, h * share], [w + 20, h * (0.2 - row * 0.12)], Math.round(w / 56), 1.3, (index) =>
        pennant(nth([CREAM, ...cloths], index)),
      ),
    ),
    at(w / count - 40, h - 44, 1.5, walker(nth(cloths, 3))),
    at(w > h ? w * 0.7 : w * 0.9, h - 28, 1.56, mirrored(walker(nth(cloths, 0)))),
    isTimber && bough(town.blossom),
  ];
}

export function tramPassing(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const base = h - 220;
  const climb = town.build === "plaster" ? -5 : 0;
  return [
    sky(stage, h * 0.45, w * 0.2),
    lit(light, 0.16, terrace(stage, base - climb * 11, 1.05, [3, 4, 3, 4, 4, 5, 4])),
    moved(
      `rotate(${climb} ${w / 2} ${base})`,
      pavement(stage, base),
      railing(-40, base + 10, w + 80, 50, 16),
      at(70, base + 30, 1.3, tree(climb ? town.leaves : town.blossom)),
      line(`M-50 ${base + 112}H${w + 50}M-50 ${base + 132}H${w + 50}`, "#5f566b", 5),
      line(`M-50 ${base - 376}H${w + 90}`, INK, 2.5),
      at(w - 120, base + 50, 1.3, streetLamp(stage)),
      // Its own lamps keep the tram bright after sunset.
      lit(
        { ...light, ambient: paler(light.ambient, 0.6) },
        0,
        at(w * 0.46, base + 128, 1.12, tramSide(stage)),
      ),
      at(w - 190, base + 196, 1.3, mirrored(walker(nth(town.accents, climb ? 1 : 0)))),
    ),
  ];
}
