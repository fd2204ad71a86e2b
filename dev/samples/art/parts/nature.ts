import { nth, roll } from "../chance";
import { darker, INK, lit, mix, shining } from "../light";
import {
  at,
  dot,
  faint,
  halo,
  line,
  moved,
  oval,
  rect,
  shape,
  times,
  wash,
  type Art,
} from "../svg";
import type { Stage } from "../towns";

const BARK = "#4d3539";
const CLOUD = "M-130 0q-2-24 34-24q8-34 48-26q22-42 68-22q24 10 28 36q40-12 52 18q34-2 38 18Z";

export function sky({ w, h, light }: Stage, horizon: number, sunX = w * 0.7): Art {
  const sunY = horizon * (1 - light.sunHeight);
  const isDark = light.lamps > 0.5;
  const star = () => dot(roll(0, w), roll(0, horizon * 0.45), roll(0.8, 2.2), shining(light.sun));
  const bird = line("M-13-4q8-4 13 4q5-8 13-6", INK, 2.4);
  return [
    rect(0, 0, w, h, shining(light.sky[2])),
    wash(0, 0, w, horizon, light.sky.map(shining)),
    isDark && faint(0.8, times(60, star)),
    halo(sunX, sunY, 340, shining(light.sun), isDark ? 0.45 : 0.8),
    dot(sunX, sunY, 90 - light.sunHeight * 60, shining(light.sun)),
    times(4, (index) => {
      const [x, y] = [
        (index + roll(0.1, 0.9)) * (w / 4),
        horizon * nth([0.3, 0.55, 0.2, 0.48], index),
      ];
      if (Math.hypot((x - sunX) / 2, y - sunY) < 80) return false;
      return faint(roll(0.55, 0.9), at(x, y, roll(0.6, 1.1), shape(CLOUD, shining(light.cloud))));
    }),
    !isDark &&
      faint(
        0.55,
        times(4, () => at(w * roll(0.36, 0.6), horizon * roll(0.14, 0.34), roll(0.6, 1.1), bird)),
      ),
  ];
}

export function hills(
  { w, h, light, town }: Stage,
  base: number,
  height: number,
  distance: number,
) {
  const phase = roll(0, 9);
  const ridge = times(w / 10 + 1, (step) => {
    const swell = 0.6 + 0.3 * Math.sin(step / 17 + phase) + 0.1 * Math.sin(step / 6 + phase * 2);
    return `L${step * 10} ${base - height * swell}`;
  });
  return lit(
    light,
    distance,
    shape(`M0 ${h}${ridge.join("")}V${h}Z`, darker(nth(town.leaves, 1), 0.4)),
  );
}

/** Water from `top` down, mirroring what stands on its far bank. */
export function water({ w, h, light }: Stage, top: number, bank: Art, sunX?: number): Art {
  const ripple = (x: number, depth: number, colour: string) => {
    const length = roll(30, 90) * (0.5 + depth * 1.4);
    return rect(
      x - length / 2,
      top + 4 + depth * (h - top),
      length,
      2 + depth * 5,
      shining(colour),
      3,
    );
  };
  const middle = mix(light.sky[1], light.water, 0.55);
  const id = `water${Math.round(top)}`;
  return [
    wash(
      0,
      top,
      w,
      h - top,
      [mix(light.sky[2], light.water, 0.3), middle, light.water].map(shining),
    ),
    `<clipPath id="${id}">${rect(0, top, w, h, INK)}</clipPath><g clip-path="url(#${id})">`,
    faint(0.38, moved(`translate(0 ${top * 1.85}) scale(1 -.85)`, bank)),
    "</g>",
    faint(
      0.75,
      times(110, () => ripple(roll(0, w), roll(0.05, 1), middle)),
    ),
    faint(
      0.45,
      times(46, () => ripple(roll(0, w), roll(0, 1) ** 1.5, light.sky[2])),
    ),
    sunX !== undefined &&
      faint(
        0.85,
        times(36, (step) =>
          ripple(sunX + roll(-1, 1) * (40 + step * 2), (step / 42) ** 1.6, light.sun),
        ),
      ),
  ];
}

/** A mass of leaves, dark below and bright on top. */
export function foliage(
  x: number,
  y: number,
  rx: number,
  ry: number,
  colours: readonly string[],
  leaf = 9,
): Art {
  return colours.map((colour, layer) => {
    const within = (reach: number) => {
      const [angle, out] = [roll(0, 7), Math.sqrt(roll(0, 1)) * reach * (1 - layer * 0.14)];
      return [
        x + rx * (Math.cos(angle) * out + layer * 0.08),
        y + ry * (Math.sin(angle) * out - layer * 0.16),
      ] as const;
    };
    return [
      times(22 - layer * 8, () => dot(...within(0.72), Math.min(rx, ry) * roll(0.22, 0.4), colour)),
      times((rx * ry) / leaf ** 2 / 1.3, () =>
        moved(
          `translate(${within(1.1)}) rotate(${roll(0, 180)})`,
          oval(0, 0, leaf, leaf * 0.58, colour),
        ),
      ),
    ];
  });
}

export const tree = (colours: readonly string[]): Art => [
  shape("M-13 0q8-70 3-170h16q-2 100 9 170Z", BARK),
  line("M0-95q-30-25-55-85M0-115q34-20 52-75", BARK, 8),
  foliage(0, -275, 90, 70, colours, 7),
  foliage(-68, -205, 76, 52, colours, 7),
  foliage(66, -212, 78, 54, colours, 7),
];

export const cypress = (colours: readonly string[]): Art => [
  shape("M-16 0q-18-80 16-190q34 110 16 190Z", nth(colours, 0)),
  shape("M4 0q10-90-4-190q34 110 16 190Z", nth(colours, 1)),
];

/** A branch that reaches in from the top left corner. */
export const bough = (colours: readonly string[]): Art => [
  line("M-20 40q150 0 360 70M90 48q50 60 70 150M-10 70q40 90 40 200", BARK, 8),
  foliage(50, 30, 140, 80, colours, 11),
  foliage(240, 50, 110, 46, colours, 11),
  foliage(350, 115, 60, 30, colours, 11),
  foliage(160, 185, 62, 40, colours, 11),
  foliage(22, 235, 52, 66, colours, 11),
];

export const pottedPlant = (leaves: readonly string[], flower: string): Art => [
  foliage(0, -84, 42, 42, leaves, 7),
  times(13, () => dot(roll(-36, 36), roll(-124, -62), roll(3.5, 6), flower)),
  shape("M-26-44h52l-8 44h-36Z", "#c9653d"),
  shape("M10-44h16l-8 44h-12Z", "#a84f35"),
  rect(-30, -52, 60, 11, "#dd7b4e", 3),
];
