import * as fc from "fast-check";

import {
  cameraSequences,
  COUNTS_AND_LAYOUTS,
  CROP_LIMITS,
  cropFigures,
  FULL_SIZE,
} from "../../scripts/bench/layoutScore";
import { cropLoss } from "@/card/crop";
import {
  layoutCard,
  layoutForCount,
  layoutsFor,
  type Box,
  type Collage,
  type LayoutId,
  type LayoutRequest,
} from "@/card/layout";
import { pairs } from "@/utils/lists";
import { sum } from "@/utils/numbers";

const GAP = 14;

const area = ({ w, h }: Box) => w * h;
const elongation = ({ w, h }: Box) => Math.max(w / h, h / w);
const isLeftOf = (a: Box, b: Box) => a.x + a.w + GAP <= b.x;
const isAbove = (a: Box, b: Box) => a.y + a.h + GAP <= b.y;
const tilesOf = ({ frames, map }: Collage) => (map ? [...frames, map] : frames);
const atFullSize = (layout: LayoutId, aspects: number[], withMap = true) =>
  layoutCard({ ...FULL_SIZE, layout, aspects, withMap });

function expectWhole(collage: Collage, { aspects, width, maxHeight, withMap }: LayoutRequest) {
  const { frames, map, height } = collage;
  expect(frames).toHaveLength(aspects.length);
  expect(map !== null).toBe(withMap);
  expect(height).toBeLessThanOrEqual(maxHeight);
  expect(height).toBeGreaterThanOrEqual(0.88 * maxHeight);

  const tiles = tilesOf(collage);
  expect(tiles.flatMap(Object.values).every(Number.isInteger)).toBe(true);
  expect(
    tiles.filter(({ x, y, w, h }) => x < 0 || y < 0 || x + w > width || y + h > height),
  ).toEqual([]);
  const apart = (a: Box, b: Box) =>
    isLeftOf(a, b) || isLeftOf(b, a) || isAbove(a, b) || isAbove(b, a);
  expect(tiles.filter((a) => tiles.some((b) => a !== b && !apart(a, b)))).toEqual([]);
  // Tiles that are a gap apart, and with their gaps add up to the whole, leave no wider gap.
  expect(sum(tiles.map(({ w, h }) => (w + GAP) * (h + GAP)))).toBe((width + GAP) * (height + GAP));
}

function expectRules({ frames, map, height }: Collage, { layout, width }: LayoutRequest) {
  const areas = frames.map(area);
  const steps = pairs(frames);
  expect(frames[0]).toMatchObject({ x: 0, y: 0 });
  expect(steps.every(([a, b]) => isLeftOf(a, b) || isAbove(a, b))).toBe(true);
  if (map) expect(area(map)).toBeLessThanOrEqual((width * height) / 2);
  if (layout === "split") expect(steps.map(([a, b]) => isLeftOf(a, b))).toEqual([true]);
  if (layout === "stacked") expect(steps.map(([a, b]) => isAbove(a, b))).toEqual([true]);
  if (layout === "trio" || layout === "grid") {
    expect(
      steps.every(([a, b]) => (a.y === b.y && a.h === b.h) || (isAbove(a, b) && b.x === 0)),
    ).toBe(true);
    expect(Math.max(...areas)).toBeLessThanOrEqual(2.5 * Math.min(...areas));
  }
  if (layout === "hero+2" || layout === "hero+grid") {
    expect(areas[0]).toBeGreaterThanOrEqual(1.5 * Math.max(...areas.slice(1)));
    if (map) expect(areas[0]).toBeGreaterThanOrEqual(area(map));
  }
}

/** Shared area over joint area: 1 for the same box. */
function likeness(a: Box, b: Box) {
  const w = Math.max(0, Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x));
  const h = Math.max(0, Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y));
  return (w * h) / (area(a) + area(b) - w * h);
}

describe("the choice of layouts", () => {
  test("follows the photo count, default first", () => {
    expect([0, 1, 2, 3, 4, 5, 6, 7].map((count) => layoutsFor(count).join(" "))).toEqual([
      "",
      "single",
      "split stacked",
      "trio hero+2",
      "grid hero+grid",
      "grid hero+grid",
      "grid hero+grid",
      "",
    ]);
  });

  test.each<[LayoutId, number, LayoutId]>([
    ["stacked", 2, "stacked"],
    ["stacked", 3, "trio"],
    ["trio", 4, "grid"],
    ["hero+2", 5, "hero+grid"],
    ["hero+grid", 3, "hero+2"],
    ["hero+2", 2, "split"],
    ["hero+grid", 0, "single"],
  ])("%s with %i photos becomes %s", (current, count, expected) => {
    expect(layoutForCount(current, count)).toBe(expected);
  });
});

describe("any photos from 1:4 to 6:1, at any height, with or without a map", () => {
  const aspect = fc.oneof(
    fc.integer({ min: 0, max: 1000 }).map((step) => 24 ** (step / 1000) / 4),
    fc.constantFrom(1 / 4, 3 / 4, 4 / 3, 6),
  );
  const inEachLayout = (minLength: number) =>
    fc
      .record({
        aspects: fc.array(aspect, { minLength, maxLength: 6 }),
        maxHeight: fc.integer({ min: 480, max: 1090 }),
        withMap: fc.boolean(),
      })
      .map((card) =>
        layoutsFor(card.aspects.length).map((layout) => ({ ...FULL_SIZE, ...card, layout })),
      );
  const runs = { seed: 7, numRuns: 200 };
  const always = (check: (collage: Collage, request: LayoutRequest) => void) =>
    fc.assert(
      fc.property(inEachLayout(1), (requests) =>
        requests.forEach((request) => check(layoutCard(request), request)),
      ),
      runs,
    );

  test("fill the collage with equal gaps and no overlap", () => always(expectWhole));

  test("keep their order and the layout's rule", () => always(expectRules));

  test("leave no slivers", () =>
    always((collage, { aspects }) => {
      expect(tilesOf(collage).filter(({ w, h }) => Math.min(w, h) < 120)).toEqual([]);
      if (collage.map) expect(elongation(collage.map)).toBeLessThanOrEqual(4.5);
      collage.frames.forEach((frame, index) => {
        const own = aspects[index] ?? NaN;
        expect(elongation(frame)).toBeLessThanOrEqual(Math.max(4.5, 1.05 * own));
      });
    }));

  test("come out the same every time", () =>
    always((collage, request) => expect(layoutCard(request)).toEqual(collage)));

  test("look different in the two layouts of their count", () => {
    fc.assert(
      fc.property(inEachLayout(2), (requests) => {
        const [one = [], other = []] = requests.map((request) => layoutCard(request).frames);
        const alike = one.map((frame, index) => likeness(frame, other[index] ?? frame));
        expect(Math.min(...alike)).toBeLessThan(0.75);
      }),
      runs,
    );
  });
});

describe("3:4 and 4:3 photos at full height", () => {
  test.each(COUNTS_AND_LAYOUTS)("keep every limit: $count in $layout", ({ count, layout }) => {
    for (const aspects of cameraSequences(count)) {
      for (const variant of [
        { withMap: true },
        { withMap: false },
        { withMap: true, maxHeight: 1090 },
      ]) {
        const request = { ...FULL_SIZE, layout, aspects, ...variant };
        const collage = layoutCard(request);
        expectWhole(collage, request);
        expectRules(collage, request);
        for (const tile of tilesOf(collage)) {
          expect(Math.min(tile.w, tile.h)).toBeGreaterThanOrEqual(tile === collage.map ? 220 : 170);
        }
      }
    }
  });

  test("hero+2 gives a 3:4 main photo a tall frame, not a banner", () => {
    for (const others of cameraSequences(2)) {
      for (const withMap of [true, false]) {
        const [shape] = atFullSize("hero+2", [3 / 4, ...others], withMap).frames.map(
          ({ w, h }) => w / h,
        );
        expect(shape).toBeLessThan(0.9);
      }
    }
  });

  test("a row of like photos has like frames", () => {
    for (const aspect of [3 / 4, 4 / 3]) {
      const { frames } = atFullSize("grid", Array<number>(6).fill(aspect));
      const differences = pairs(frames)
        .filter(([a, b]) => a.y === b.y)
        .map(([a, b]) => Math.abs(a.w - b.w));
      expect(differences).not.toEqual([]);
      expect(Math.max(...differences)).toBeLessThanOrEqual(1);
    }
  });
});

describe("cropping", () => {
  test("loss is the share of the photo outside its frame", () => {
    expect([1, 3 / 4, 2].map((aspect) => cropLoss({ photo: aspect, frame: 1 }))).toEqual([
      0, 0.25, 0.5,
    ]);
  });

  test("a lone panorama lies above the map, and a lone screenshot beside it", () => {
    expect(atFullSize("single", [6]).map).toMatchObject({ x: 0, w: FULL_SIZE.width });
    expect(atFullSize("single", [1 / 4]).map).toMatchObject({ y: 0 });
  });

  test("takes 3% of camera photos on average and 25% at worst, and little of mixed shapes", () => {
    const { score, worst, mixed } = cropFigures();
    expect(score).toBeLessThanOrEqual(3);
    expect(worst).toBeLessThanOrEqual(25);
    expect(mixed).toBeLessThanOrEqual(CROP_LIMITS.mixed);
  });
});

describe("odd requests", () => {
  test("with no photos the map fills the collage", () => {
    expect(atFullSize("single", [])).toEqual({
      frames: [],
      map: { x: 0, y: 0, w: 968, h: 980 },
      height: 980,
    });
  });

  test("a layout that doesn't suit the count gives way to one that does", () => {
    expect(atFullSize("hero+2", [1, 1, 1, 1])).toEqual(atFullSize("hero+grid", [1, 1, 1, 1]));
  });

  test("an unreadable aspect counts as square", () => {
    expect(atFullSize("trio", [NaN, 0, Infinity])).toEqual(atFullSize("trio", [1, 1, 1]));
  });

  test("a fractional height still gives whole pixels", () => {
    const request: LayoutRequest = {
      layout: "split",
      aspects: [1, 2],
      width: 968,
      maxHeight: 733.6,
      withMap: true,
    };
    expectWhole(layoutCard(request), request);
  });

  test("a low collage never gives up height that its rows need", () => {
    const aspects = [2.04, 1.28, 1.56, 6, 6];
    for (const layout of layoutsFor(aspects.length)) {
      const { frames } = layoutCard({ layout, aspects, width: 968, maxHeight: 496, withMap: true });
      expect(Math.min(...frames.map(({ h }) => h))).toBeGreaterThanOrEqual(120);
    }
  });

  test("seven photos are refused", () => {
    expect(() => atFullSize("grid", Array<number>(7).fill(1))).toThrow(RangeError);
  });
});
