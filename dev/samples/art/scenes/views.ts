import { chance, pick, roll } from "../chance";
import { CREAM, lit } from "../light";
import { church, house, HOUSE_WIDTH, pagoda, terrace } from "../parts/houses";
import { cypress, foliage, hills, sky, tree, water } from "../parts/nature";
import { sailingBoat } from "../parts/vehicles";
import { at, rect, times, type Art } from "../svg";
import type { Stage } from "../towns";

export function rooftops(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const horizon = h * 0.42;
  const isTimber = town.build === "timber";
  // The hill falls towards the sun.
  const sunShare = light.lamps > 0 ? 0.26 : 0.76;
  const fall = (x: number) => (x / w - 0.5) * (sunShare - 0.5) * 620;
  const row = (depth: number) => {
    const scale = 0.34 + depth * 0.15;
    const base = h * (0.61 + depth * 0.085 + depth ** 2 * 0.012);
    const lots = times(
      w / (HOUSE_WIDTH * scale) + 1,
      (index) => (index - roll(0.3, 0.5)) * HOUSE_WIDTH * scale,
    );
    return lit(
      light,
      0.36 - depth * 0.09,
      lots.map((x) => {
        const wall = pick([CREAM, ...town.walls]);
        return at(
          x,
          base + fall(x) + roll(-30, 30) * scale,
          scale,
          rect(0, -1, HOUSE_WIDTH, 400, wall),
          house(stage, wall, 2),
        );
      }),
      lots.map(
        (x) =>
          chance(0.3) &&
          at(
            x,
            base + fall(x) + 20 * scale,
            scale,
            isTimber
              ? tree(town.blossom)
              : pick([tree(town.leaves), at(0, 0, 1.7, cypress(town.leaves))]),
          ),
      ),
    );
  };
  return [
    sky(stage, horizon, w * sunShare),
    hills(stage, horizon, isTimber ? 190 : 50, 0.78),
    isTimber
      ? [hills(stage, horizon + 90, 170, 0.62), hills(stage, horizon + 170, 140, 0.48)]
      : [
          water(stage, horizon, false, w * sunShare),
          [-0.16, 0.02, 0.14].map((offset) =>
            at(
              w * (sunShare + offset),
              horizon + roll(40, 95),
              roll(0.12, 0.2),
              sailingBoat(pick(town.accents)),
            ),
          ),
        ],
    lit(
      light,
      0.16,
      at(
        w * (1.02 - sunShare),
        h * (isTimber ? 0.55 : 0.5),
        isTimber ? 0.68 : 0.82,
        (isTimber ? pagoda : church)(stage),
      ),
    ),
    times(5, row),
    foliage(w * (1 - sunShare) * 1.1 - 60, h, 280, 100, town.blossom, 12),
  ];
}

export function pagodaHills(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const wood = (y: number, distance: number, size: number) =>
    lit(
      light,
      distance,
      times(w / size + 1, (index) =>
        foliage(
          index * size,
          y + roll(-30, 30),
          size * 0.9,
          size * 0.6,
          pick([town.leaves, town.blossom, town.blossom]),
          size / 13,
        ),
      ),
    );
  return [
    sky(stage, h * 0.56, w * 0.3),
    [0.84, 0.7, 0.56].map((distance, index) =>
      hills(stage, h * (0.56 + index * 0.1), 200, distance),
    ),
    lit(light, 0.42, terrace(stage, h * 0.8, 0.36, [2])),
    wood(h * 0.84, 0.3, 80),
    at(w * 0.7, h * 0.9, 1.08, pagoda(stage)),
    wood(h * 0.99, 0, 130),
  ];
}
