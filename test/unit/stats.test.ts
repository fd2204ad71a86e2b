import * as fc from "fast-check";

import { entryOf, facts, format, read, shown, walkFacts } from "../support/photos";
import { DEFAULT_CELLS, shownCells, withCell } from "@/card/cells";
import { STAT_IDS } from "@/outing/stats";

const statsFor = (...list) => shown(entryOf(read(list)));

test.each([
  ["04:59", "Night"],
  ["05:00", "Morning"],
  ["11:59", "Morning"],
  ["12:00", "Afternoon"],
  ["16:59", "Afternoon"],
  ["17:00", "Evening"],
  ["20:59", "Evening"],
  ["21:00", "Night"],
])("%s is %s", (time, part) => expect(statsFor(facts("A", time)).timeOfDay).toBe(part));

test("span counts dates inclusively, and days only those with photos", () => {
  expect(statsFor(facts("A", "23:40"), facts("B", "2026:03:02 00:20:00")).span).toBe("2 days");
  expect(statsFor(facts("A", "10:00"), facts("B", "2026:03:03 09:00:00"))).toMatchObject({
    span: "3 days",
    days: "2",
  });
  expect(statsFor(facts("A", "10:00:01"), facts("B", "12:00:00")).span).toBe("1:59");
});

test("elevation range needs two altitudes, and 0 is none", () => {
  const range = (...heights) =>
    statsFor(...walkFacts(3).map((each, i) => ({ ...each, altitudeM: heights[i] }))).elevationRange;
  expect(range(0, 0, 120)).toBe("–");
  expect(range(-4.2, 0, 17)).toBe("21 m");
});

test("places and cities count distinct names over the whole outing; photos counts the card's", () => {
  const names = ["Park", "park ", "Quay", null, "Hill"];
  const photos = read(walkFacts(5)).map((photo, i) => ({
    ...photo,
    placeName: names[i],
    city: "Tokyo",
  }));
  expect(shown(entryOf(photos))).toMatchObject({
    places: "3",
    cities: "1",
    photos: "3",
    distance: "–",
    duration: "–",
  });
});

test.each([
  [59, "0:59"],
  [720, "12:00"],
  [3723, "1:02:03"],
  [90_000, "25:00:00"],
])("%d seconds read %s", (amount, text) =>
  expect(format.stat({ unit: "stopwatch", amount })).toBe(text),
);

describe("cells", () => {
  const having = (ids) => Object.fromEntries(ids.map((id) => [id, { unit: "count", amount: 1 }]));

  test("a chosen cell without data becomes the first unused default", () => {
    const stats = having(["timeOfDay", "places", "span", "days"]);
    expect(shownCells(["timeOfDay", "elevationRange", "days"], "photos", stats)).toEqual([
      "timeOfDay",
      "places",
      "days",
    ]);
  });

  test("a default without data is stood in for, or left to show a dash", () => {
    const cells = (ids) => shownCells(DEFAULT_CELLS.photos, "photos", having(ids));
    expect(cells(["timeOfDay", "span", "photos", "days"])).toEqual(["timeOfDay", "photos", "span"]);
    expect(cells(["photos"])).toEqual(["photos", "places", "span"]);
  });

  test("the three always differ", () => {
    const three = fc.shuffledSubarray(STAT_IDS, { minLength: 3, maxLength: 3 });
    const kinds = fc.constantFrom("photos", "recorded");
    fc.assert(
      fc.property(
        three,
        fc.nat(2),
        fc.constantFrom(...STAT_IDS),
        kinds,
        fc.subarray(STAT_IDS),
        (cells, slot, id, kind, available) => {
          expect(new Set(shownCells(withCell(cells, slot, id), kind, having(available))).size).toBe(
            3,
          );
        },
      ),
    );
  });
});
