import { chance, pick, roll } from "../chance";
import { CREAM, darker, INK, LAMPLIGHT, paler, SHADOW, shining } from "../light";
import {
  at,
  dot,
  faint,
  halo,
  line,
  oval,
  rect,
  ring,
  shape,
  times,
  type Art,
  type Spot,
} from "../svg";
import type { Stage } from "../towns";

export const WOOD = "#b97f4e";
export const PRODUCE = ["#e5452f", "#f59a23", "#8db843", "#f5cf3d", "#8a3f78", "#ef7f8e"];

// Each thing stands on its origin, at about 100 units to the metre.

export const groundShadow = (reach: number) =>
  faint(0.2, oval(-reach * 0.2, 0, reach, 4 + reach * 0.06, SHADOW));

export function walker(coat: string): Art {
  const skin = pick(["#f0bf9b", "#d69a72", "#9c6547"]);
  return [
    groundShadow(42),
    line("M-5-72l-4 36l-11 32h9M6-72l8 34l1 34h9", "#303049", 10),
    rect(-4, -146, 9, 14, skin),
    shape("M-15-132q15-10 30 0q8 30 10 74q-25 8-50 0q2-44 10-74Z", coat),
    line("M-6-126q-9 24 0 46", darker(coat), 9),
    dot(-4, -75, 4.5, skin),
    dot(2, -154, 12, skin),
    shape("M13-160q-8-14-21-5q-9 9-4 24q14 0 14-16Z", pick([INK, "#6b3b2a"])),
    chance(0.5)
      ? shape("M-21-161l9-3q2-12 13-12t13 12l9 3q-22 5-44 0Z", "#efd08c")
      : [line("M8-132l-27 42", CREAM, 2.5), rect(-32, -94, 22, 24, CREAM, 4)],
  ];
}

export const cat = (fur: string): Art => [
  line("M12-3q26 2 22-20q-2-10 5-14", fur, 5),
  shape("M-15 0q-3-20 3-34q-7-6-5-14l1-13l8 7h7l8-7l1 13q1 7-3 12q18 14 14 36Z", fur),
  [-10, 0].map((x) => oval(x, -45, 2, 1.5, LAMPLIGHT)),
];

export const bicycle = (paint: string, flowers: readonly string[]): Art => [
  [-56, 56].map((x) => [
    line(`M${x - 32}-34h64M${x}-66v64m-23-9l46-46m-46 0l46 46`, "#9a97a3", 0.9),
    ring(x, -34, 33, INK, 4.5),
  ]),
  line("M-56-34l30-46l16 48Zm46 2q30-10 50-52M56-34l-20-66M-26-80l-4-12", paint, 5),
  line("M36-100q-2-12-20-8M-40-94h20", INK, 5),
  times(16, () => dot(roll(46, 78), roll(-118, -100), 5, pick(flowers))),
  shape("M43-102h38l-5 26h-28Z", "#d3a05f"),
];

export function streetLamp({ light }: Stage): Art {
  const isOn = light.lamps > 0.15;
  return [
    isOn && halo(0, -300, 150, LAMPLIGHT, light.lamps),
    shape("M-11 0l4-56l3-8v-212h8v212l3 8l4 56Z", INK),
    shape("M-12-278l-8-44h40l-8 44Z", isOn ? shining("#fff0bd") : CREAM),
    line("M-12-278l-8-44h40l-8 44ZM0-322v44M0-340v-8M-14-256h28", INK, 3),
    shape("M-25-321l25-22l25 22Z", INK),
  ];
}

/** Hangs from its origin. */
export const lantern = ({ light }: Stage, paper = pick(["#f0502f", "#f0502f", "#ffcf87"])): Art => [
  halo(0, 38, 110, shining("#ff9a4d"), light.lamps * 0.85),
  line("M0 0v10", INK, 2),
  rect(-22, 10, 44, 56, shining(paper), 21),
  halo(0, 40, 27, shining("#fff0b0"), 0.35 + light.lamps * 0.8),
  faint(0.18, line("M-19 22h38M-21 32h42M-21 43h42M-19 54h38", INK, 1.2)),
  [7, 63].map((y) => rect(-11, y, 22, 6, INK, 2)),
];

export const pennant = (colour: string) => shape("M-14 0h28l-14 34Z", colour);

export const bulb = (): Art => [halo(0, 8, 40, LAMPLIGHT, 0.8), dot(0, 8, 6, shining("#fff3c9"))];

export const washing = (colour: string) =>
  shape(
    pick([
      "M-16 0h32l11 14l-9 7l-3-4v34h-30v-34l-3 4l-9-7Z",
      "M-20 0h40l2 62h-42Z",
      "M-14 0h28l4 64h-13l-5-42l-5 42h-13Z",
    ]),
    colour,
  );

/** A sagging line with things hung along it. */
export function strung(
  [x0, y0]: Spot,
  [x1, y1]: Spot,
  count: number,
  scale: number,
  item: (index: number) => Art,
): Art {
  const sag = (x1 - x0) * 0.09;
  return [
    line(`M${x0} ${y0}Q${(x0 + x1) / 2} ${(y0 + y1) / 2 + sag * 2} ${x1} ${y1}`, INK, 1.8 * scale),
    times(count, (index) => {
      const t = (index + 1) / (count + 1);
      return at(x0 + (x1 - x0) * t, y0 + (y1 - y0) * t + 4 * sag * t * (1 - t), scale, item(index));
    }),
  ];
}

/** Hangs from the middle of its top edge. */
export function awning(width: number, drop: number, colour: string): Art {
  const stripes = Math.round(width / 88) * 2 + 1;
  const [top, hem] = [(width * 0.88) / stripes, width / stripes];
  return times(stripes, (index) => {
    const [cloth, from] = [index % 2 ? CREAM : colour, index - stripes / 2];
    return [
      shape(
        `M${from * top} 0h${top + 0.5}L${(from + 1) * hem + 0.5} ${drop}H${from * hem}Z`,
        cloth,
      ),
      shape(
        `M${from * hem} ${drop}h${hem}v14a${hem / 2} ${hem / 2.6} 0 0 1 ${-hem} 0Z`,
        darker(cloth, 0.12),
      ),
    ];
  });
}

/** Setts from `top` down, larger as they come nearer. */
export const pavement = ({ w, h, town }: Stage, top: number): Art => [
  rect(-100, top, w + 200, h, town.paving),
  times(15, (row) => {
    const size = 16 + row * 3.4;
    const y = top + 6 + (h + 60 - top) * (row / 15) ** 1.45;
    return times(w / size, (column) => {
      const stone = pick([darker(town.paving, 0.1), paler(town.paving, 0.3)]);
      return (
        chance(0.42) &&
        rect((column - (row % 2) / 2) * size * 1.12, y, size, size * 0.22, stone, size * 0.1)
      );
    });
  }),
];

export const railing = (x: number, y: number, width: number, height: number, gap = 9): Art => [
  line(`M${x} ${y - height}h${width}M${x} ${y}h${width}`, INK, gap / 3.5),
  times(width / gap, (index) => line(`M${x + (index + 0.3) * gap} ${y}v${-height}`, INK, gap / 6)),
];
