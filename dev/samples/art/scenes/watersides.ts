import { nth, pick, roll } from "../chance";
import { CREAM, darker, INK, LAMPLIGHT, lit, paler, shining } from "../light";
import { terrace, windmill } from "../parts/houses";
import { bough, foliage, hills, sky, tree, water } from "../parts/nature";
import { bicycle, cat, railing, streetLamp, walker } from "../parts/props";
import { rowingBoat, sailingBoat } from "../parts/vehicles";
import { arch, at, faint, halo, line, mirrored, oval, rect, shape, times, type Art } from "../svg";
import type { Stage } from "../towns";

export function canal(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const waterline = h * 0.74;
  const deck = "M-700-50Q0-230 700-50";
  const spans = [
    [-130, 260, 108],
    [-400, 200, 76],
    [200, 200, 76],
  ] as const;
  const openings = spans
    .map(([x, width, rise]) => `M${x} 0a${width / 2} ${rise} 0 0 1 ${width} 0`)
    .join("");
  const deckY = (x: number) => -140 + 90 * (x / 700) ** 2;
  const bridge = at(
    w / 2,
    waterline,
    1,
    at(150, deckY(150), 0.66, walker(nth(town.accents, 2))),
    [-290, 290].map((x) => at(x, deckY(x), 0.66, streetLamp(stage))),
    faint(0.55, shape(openings, INK)),
    shape(`${deck}V0H-700Z${openings}`, "#a2553f"),
    line(openings, "#ecd9bd", 11),
    times(59, (post) => line(`M${post * 24 - 700} ${deckY(post * 24 - 700)}v-50`, INK, 2.6)),
    at(0, -50, 1, line(deck, INK, 5)),
    line(deck, "#ecd9bd", 12),
    at(-90, deckY(-90) - 4, 0.7, bicycle(nth(town.accents, 0), town.blossom)),
    [-220, 50, 370].map((x) => foliage(x, deckY(x) - 44, 36, 18, town.blossom, 5)),
  );
  const street = [
    lit(light, 0.12, terrace(stage, waterline - 70, w > h ? 0.76 : 0.92, [4, 3, 4, 4, 3])),
    rect(0, waterline - 72, w, 40, darker(town.paving, 0.4)),
    [20, w - 30].map((x) => at(x, waterline - 60, 1.2, tree(town.leaves))),
  ];
  return [
    sky(stage, h * 0.42),
    street,
    rect(0, waterline - 34, w, 36, shining(light.water)),
    water(stage, waterline, [street, bridge]),
    bridge,
    at(w * 0.72, h * 0.93, 1, at(-30, -30, 1, cat(INK)), rowingBoat(pick(town.accents))),
  ];
}

const lighthouse = (): Art => [
  halo(0, -300, 240, LAMPLIGHT, 0.9),
  shape("M-46 0l18-270h56l18 270Z", CREAM),
  shape("M-42-56l3-54h78l3 54ZM-35-164l4-54h62l4 54Z", "#e0432f"),
  rect(-20, -320, 40, 50, shining("#fff0bd")),
  railing(-38, -270, 76, 20),
  shape("M-30-318l30-32l30 32Z", "#e0432f"),
  arch(-11, -40, 22, 40, INK),
];

const suspensionBridge = (): Art => [
  line("M-500-56Q-330-70-220-200Q0 50 220-200Q330-70 500-56", "#b5402f", 3),
  times(21, (index) =>
    line(`M${index * 22 - 220}-52V${-75 - 125 * (index / 10 - 1) ** 2}`, "#b5402f", 1.2),
  ),
  line("M-900-52H900M-220 0v-204M220 0v-204", "#b5402f", 9),
];

const tulips = ({ w, h }: Stage): Art =>
  times(170, (index) => {
    const [x, y] = [roll(0, w), h - 96 + index * 0.56];
    return at(
      x,
      y,
      0.8 + index / 260,
      line("M0 0q3 50 0 120M0 70q-16-16-16-40", pick(["#2f6b4b", "#4f8f52"]), 4),
      shape(
        "M-10-20l6 6l4-9l4 9l6-6q3 24-10 24t-10-24Z",
        pick(["#e6402f", "#f7b733", "#f58aa5", "#e6402f"]),
      ),
    );
  });

export function harbour(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const horizon = h * 0.56;
  const hasMills = town.build === "brick";
  const shore = hasMills
    ? [
        lit(
          light,
          0.55,
          terrace(stage, horizon, 0.2, [2, 3, 2, 4, 3]),
          at(w * 0.12, horizon, 0.5, windmill(stage)),
        ),
        lit(
          light,
          0.12,
          at(w * 0.72, horizon, 1.1, windmill(stage)),
          times(5, (index) => foliage(w * 0.56 + index * 90, horizon - 14, 64, 30, town.leaves, 6)),
        ),
      ]
    : [
        hills(stage, horizon, 60, 0.75),
        lit(light, 0.3, at(w * 0.36, horizon, 1.1, suspensionBridge())),
      ];
  const pier = [
    faint(0.3, rect(-190, 50, 500, 34, INK, 14)),
    rect(-200, 0, 500, 60, darker(town.paving, 0.45)),
    rect(-208, -6, 500, 14, town.paving, 4),
    at(40, -4, 1.3, lighthouse()),
    [-140, -104].map((x, index) => at(x, -5, 0.56, mirrored(walker(nth(town.accents, index + 1))))),
  ];
  return [
    sky(stage, horizon, w * 0.36),
    shore,
    water(stage, horizon, shore, w * 0.36),
    at(w * 0.56, horizon + 70, 0.34, sailingBoat(nth(town.accents, 2))),
    at(w * 0.2, h * (hasMills ? 0.78 : 0.88), 0.88, sailingBoat(nth(town.accents, 1))),
    hasMills ? tulips(stage) : at(w - 230, h * 0.79, 1, pier),
  ];
}

function footbridge(paint: string, coat: string): Art {
  const curve = "M-230 0Q0-150 230 0";
  return [
    at(20, -80, 0.66, walker(coat)),
    line(curve, darker(paint, 0.25), 20),
    times(11, (post) =>
      line(`M${post * 46 - 230} ${-75 * (1 - (post / 5 - 1) ** 2)}v-60`, paint, 7),
    ),
    [-28, -52].map((y) => at(0, y, 1, line(curve, paint, 6))),
  ];
}

export function park(stage: Stage): Art {
  const { w, h, town, light } = stage;
  const pond = h * 0.64;
  const isTimber = town.build === "timber";
  const grass = nth(town.leaves, 2);
  const grove = (distance: number, scale: number) =>
    lit(
      light,
      distance,
      times(w / 150 + 1, (index) =>
        at(
          index * 160 + roll(-50, 30),
          pond - 50,
          scale * roll(0.8, 1.15),
          tree(pick([town.leaves, town.leaves, town.blossom])),
        ),
      ),
    );
  const bank = [
    grove(0.66, 1.15),
    grove(0.34, 0.8),
    shape(`M0 ${pond}v-60q${w / 2} -30 ${w} 0v60Z`, paler(grass, 0.15)),
    at(w * 0.1, pond - 14, 1.35, tree(town.blossom)),
    at(w * 0.92, pond - 10, 1.5, tree(town.blossom)),
    at(
      w / 2,
      pond,
      1,
      footbridge(isTimber ? "#dd4126" : CREAM, nth(town.accents, isTimber ? 1 : 0)),
    ),
    [-330, -260, 270, 350].map((x) => foliage(w / 2 + x, pond - 16, 60, 30, town.leaves, 6)),
  ];
  const swan = [
    faint(0.25, oval(0, 3, 46, 6, INK)),
    shape("M-46-30q26 12 44 0q26 0 36 14q0 18-24 18h-26q-24-6-30-32Z", CREAM),
    line("M27-12q8-14-2-32q-4-18 12-16", CREAM, 8),
    line("M41-59l8 5", "#ee8a2b", 4),
  ];
  return [
    sky(stage, pond * 0.7, w * 0.56),
    hills(stage, pond, 220, 0.8),
    bank,
    water(stage, pond, bank),
    at(w * 0.36, h * 0.8, 1.1, swan),
    at(w * 0.52, h * 0.78, 0.9, mirrored(swan)),
    times(50, () => oval(roll(0, w), roll(h * 0.3, h), 5, 3, pick(town.blossom))),
    isTimber ? [0, w].map((x) => foliage(x, h, 260, 110, town.leaves, 11)) : tulips(stage),
    h > w && at(0, 0, 1.3, bough(town.blossom)),
  ];
}
