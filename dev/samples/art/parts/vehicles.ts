import { chance, pick } from "../chance";
import { CREAM, darker, INK, LAMPLIGHT, paler, shining } from "../light";
import { arch, dot, faint, halo, line, oval, rect, shape, times, type Art } from "../svg";
import type { Stage } from "../towns";
import { groundShadow } from "./props";

function tramWindow({ light, town }: Stage, x: number, width: number, occupied: boolean): Art {
  const middle = x + width / 2;
  return [
    rect(x - 3, -239, width + 6, 96, "#8a5236", 9),
    rect(x, -236, width, 90, light.lamps > 0.4 ? LAMPLIGHT : "#6fa3b5", 7),
    occupied && [
      arch(middle - 18, -178, 36, 32, darker(pick(town.accents))),
      dot(middle, -190, 12, "#54394a"),
    ],
    faint(0.22, shape(`M${x} -170l${width} -50v22l${-width} 50Z`, shining(CREAM))),
  ];
}

export function tramFront(stage: Stage): Art {
  const paint = stage.town.tram;
  return [
    groundShadow(150),
    line("M0-300l34-190", INK, 4),
    rect(-84, -40, 168, 40, INK, 6),
    shape("M-112-262q10-40 112-42q102 2 112 42Z", "#d9d2c6"),
    rect(-108, -266, 216, 140, CREAM, 8),
    shape("M-110-134h220v74q0 28-30 28h-160q-30 0-30-28Z", paint),
    shape("M-110-134h56v102h-26q-30 0-30-28Z", darker(paint, 0.12)),
    rect(-114, -268, 228, 14, paint, 6),
    rect(-113, -138, 226, 7, darker(paint, 0.35), 3),
    tramWindow(stage, -98, 40, false),
    tramWindow(stage, -46, 92, true),
    tramWindow(stage, 58, 40, false),
    rect(-30, -322, 60, 46, INK, 6),
    // The line's number, 28, as strokes, so that no font is needed.
    line(
      "M-18-306c2-10 16-7 13 2l-13 16h14M11-301c-9-2-7-11 0-11s9 9 0 11c-10 2-8 13 0 13s10-11 0-13",
      CREAM,
      3,
    ),
    dot(0, -88, 20, CREAM),
    dot(0, -88, 14, LAMPLIGHT),
    [-76, 76].map((x) => dot(x, -70, 7, "#d9482f")),
    rect(-98, -42, 196, 12, "#4b4658", 6),
  ];
}

export function tramSide(stage: Stage): Art {
  const paint = stage.town.tram;
  return [
    groundShadow(330),
    line("M30-296l-170-154", INK, 5),
    [-130, 130].map((x) => [dot(x, -28, 30, INK), dot(x, -28, 11, "#8a8594")]),
    rect(-210, -52, 420, 26, "#3b384b", 6),
    rect(-200, -300, 400, 30, "#b9b0aa", 12),
    shape("M-312-258q10-26 70-26h484q60 0 70 26Z", "#ddd5c8"),
    rect(-298, -260, 596, 130, CREAM),
    rect(-306, -264, 612, 13, paint, 6),
    shape("M-302-134h604v62q0 26-26 26h-552q-26 0-26-26Z", paint),
    rect(-305, -138, 610, 7, darker(paint, 0.35), 3),
    times(8, (bay) => tramWindow(stage, -281 + bay * 72, 58, chance(0.55))),
    line("M-200-114h400v48h-400Z", paler(paint, 0.6), 2.5),
    line("M-216-130v82M216-130v82", darker(paint, 0.3), 2.5),
    halo(306, -92, 170, LAMPLIGHT, stage.light.lamps),
    oval(303, -92, 8, 15, LAMPLIGHT),
  ];
}

export const rowingBoat = (paint: string): Art => [
  faint(0.3, oval(0, 6, 118, 12, INK)),
  shape("M-124-40q120 16 256-12q-16 46-56 56h-168q-26-12-32-44Z", paint),
  line("M-124-40q120 16 256-12", CREAM, 7),
  line("M-108-14q110 10 218-6", darker(paint), 3),
];

export const sailingBoat = (paint: string): Art => [
  line("M0-30v-330", "#54394a", 5),
  shape("M-7-346q-34 170-112 282h112Z", shining("#ffeed6")),
  shape("M8-320q86 130 114 256q-60-14-114 0q22-120 0-256Z", paler(paint, 0.3)),
  shape("M0-362l34 9l-34 10Z", paint),
  rowingBoat(paint),
];
