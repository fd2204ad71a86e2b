import * as fc from "fast-check";

import { fixAt } from "../support/testApp";
import { lineLengthM } from "@/outing/geo";
import { createTrack, endedOuting } from "@/outing/track";

const metres = (...norths) =>
  createTrack(norths.map((north, s) => fixAt(s * 1000, north))).distanceM();

test("R1: jitter while standing still adds no distance", () => {
  expect(metres(...Array.from({ length: 600 }, (_, index) => (index % 2) * 4))).toBe(0);
});

test("R2: a lone 2 km hop is dropped, but a fast ride is not", () => {
  expect(metres(0, 2000, 12)).toBeCloseTo(12, 1);
  expect(metres(0, 120, 240, 360)).toBeCloseTo(360, 1);
});

test("the step is the fix's accuracy, held between 5 and 10 m", () => {
  const kept = (north, accuracyM) =>
    createTrack([fixAt(0, 0), fixAt(1000, north, { accuracyM })]).kept().length;
  expect([kept(4, 1), kept(6, 1), kept(6, 7), kept(11, 50)]).toEqual([1, 2, 1, 2]);
});

test("R3: repeated, late and out-of-order fixes count as each fix once, in order", () => {
  const arrivals = fc
    .array(fc.constantFrom(0, 3, 8, 15, 40, 3000), { minLength: 1, maxLength: 30 })
    .map((offsets) => offsets.map((offset, s) => fixAt(s * 1000, s * 4 + offset)))
    .chain((fixes) =>
      fc.tuple(
        fc.constant(fixes),
        fc.shuffledSubarray([...fixes, ...fixes], { minLength: 2 * fixes.length }),
      ),
    );
  fc.assert(
    fc.property(arrivals, fc.integer({ min: 1, max: 5 }), ([fixes, shuffled], batch) => {
      const track = createTrack();
      for (let i = 0; i < shuffled.length; i += batch) track.add(shuffled.slice(i, i + batch));
      expect(track.kept()).toEqual(createTrack(fixes).kept());
    }),
  );
});

test("a long walk is drawn and stored with few points, end to end", () => {
  const fixes = Array.from({ length: 20_000 }, (_, s) =>
    fixAt(s * 1000, s * 11, { lon: 139 + Math.sin(s / 200) / 100 }),
  );
  const sketch = createTrack(fixes).sketch();
  expect(sketch.length).toBeLessThan(300);
  expect([sketch[0].lat, sketch.at(-1).lat]).toEqual([fixes[0].lat, fixes.at(-1).lat]);
  const { route, distanceM } = endedOuting({ startedAt: 0 }, fixes, 20_000_000);
  expect(route.length).toBeLessThanOrEqual(800);
  expect(lineLengthM(route) / distanceM).toBeCloseTo(1, 2);
});
