import * as fc from "fast-check";

import { entryOf, facts, read, shown, walkFacts } from "../support/photos";
import { mapTileOf, PIN_HEIGHT, pinWidth } from "@/card/mapTile";
import { fitFrame, linePath, project, splitAtMeridian } from "@/outing/mapFrame";
import { arrowsAlong, groupPins } from "@/outing/mapMarks";
import { pathOf } from "@/outing/order";
import { namedAs, placedAt } from "@/outing/photoEdits";
import { guessPosition } from "@/outing/placeGuess";
import { timelineOf } from "@/outing/timeline";

const located = (...spots) =>
  read(spots.map(([lat, lon], i) => facts(`p${i}`, `10:0${i}`, { lat, lon })));
const VIEW = { width: 350, height: 300 };

describe("field cases", () => {
  test("P1: (0, 0) is no location", () => {
    const photos = located([35.68, 139.76], [0, 0], [35.69, 139.76]);
    expect(timelineOf(photos).map(({ pin }) => pin?.number)).toEqual([1, undefined, 2]);
    expect(shown(entryOf(photos)).routeLength).toBe("1.11 km");
  });

  test("P2: only Greenwich has a location", () => {
    const photos = located([null, null], [NaN, NaN], [51.48, 0], [91, 10], [10, Infinity]);
    expect(photos.map((photo) => photo.locationSource)).toEqual([
      "none",
      "none",
      "exif",
      "none",
      "none",
    ]);
  });

  test("P4: a photo 8 km off is flagged and kept, until it is moved", () => {
    const [a, b, c] = located([35.68, 139.76], [35.752, 139.76], [35.681, 139.76]);
    const flags = (photos) => timelineOf(photos).map(({ isFar }) => isFar);
    expect(flags([a, b, c])).toEqual([false, true, false]);
    expect(pathOf([a, b, c])).toHaveLength(3);
    expect(flags([a, placedAt(b, { lat: 35.6805, lon: 139.76 }), c])).toEqual([
      false,
      false,
      false,
    ]);
    expect(flags(located([35.6, 139.76], [35.68, 139.76], [35.76, 139.76]))).not.toContain(true);
  });

  test("P5: the date line is crossed the short way, on the map and on the card", () => {
    const photos = located([-16.8, 179.99], [-16.8, -179.99]);
    expect(shown(entryOf(photos)).routeLength).toBe("2.13 km");
    const line = [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ];
    expect(linePath(fitFrame(line, VIEW, 25), line)).toBe("M25.0 150.0L325.0 150.0");
    const { frame, pins } = mapTileOf(photos, VIEW);
    expect(pins.map(({ position }) => Math.round(project(frame, position).x)).sort()).toEqual([
      298, 52,
    ]);
    expect(
      splitAtMeridian(line, 180).map((piece) => piece.map(({ lon }) => Math.sign(lon))),
    ).toEqual([
      [1, 1],
      [-1, -1],
    ]);
  });

  test("P7: a pin starts on the track, else between neighbours, else at the last outing", () => {
    const [photo] = read([facts("lost", "10:00:10")], 540);
    const t = photo.captureAt;
    const track = [
      { t: t - 10_000, lat: 10, lon: 20 },
      { t: t + 10_000, lat: 12, lon: 22 },
    ];
    const photos = located([35, 139], [35.6, 139]);
    const lastOuting = { lat: 1, lon: 2 };
    expect(guessPosition(photo, { track, photos, lastOuting })).toEqual({ lat: 11, lon: 21 });
    expect(guessPosition(photo, { track: [], photos, lastOuting }).lat).toBeCloseTo(35.1);
    expect(guessPosition(photo, { track: [], photos: [], lastOuting })).toBe(lastOuting);
    expect(guessPosition(photo, { track: [], photos: [], lastOuting: null })).toBeNull();
  });
});

describe("the timeline", () => {
  test("an undated photo is last, keeps its pin and stays off the line", () => {
    const photos = read([facts("undated", null, { lat: 1, lon: 1 }), ...walkFacts(2)]);
    expect(timelineOf(photos)[2]).toMatchObject({
      pin: { number: 3 },
      fromPreviousM: null,
      startsDay: true,
    });
    expect(shown(entryOf(photos))).toMatchObject({ routeLength: "1.11 km", span: "0:10" });
  });

  test("heads each day, and names the zone only where there is more than one", () => {
    const tagged = (day, offsetTag) =>
      facts(day + offsetTag, `2026:03:${day} 12:00:00`, { offsetTag });
    const stops = timelineOf(
      read([tagged("01", "+01:00"), tagged("01", "+00:00"), tagged("02", "+00:00")]),
    );
    expect(stops.map(({ startsDay, showsZone }) => [startsDay, showsZone])).toEqual([
      [true, true],
      [false, true],
      [true, false],
    ]);
    expect(timelineOf(read(walkFacts(2)))[0].showsZone).toBe(false);
  });
});

describe("the map", () => {
  test("photos at one spot share a pin, and arrows point along the way", () => {
    const photos = located([35, 139], [35, 139], [35, 139.01]);
    const frame = fitFrame(pathOf(photos), VIEW, 30);
    const pins = groupPins(timelineOf(photos), frame);
    expect(pins.map(({ number, photoIds }) => [number, photoIds.length])).toEqual([
      [1, 2],
      [3, 1],
    ]);
    expect(arrowsAlong(pathOf(photos), [], frame).map(({ heading }) => heading)).toEqual([0]);
  });

  test("one spot is shown with a few streets around it", () => {
    const frame = fitFrame([{ lat: 60, lon: 10 }], VIEW, 30);
    expect(project(frame, { lat: 60 + 200 / 111_320, lon: 10 }).y).toBeCloseTo(0, 0);
  });

  test("a card's pins never overlap or touch the edge, and list every photo once", () => {
    const offset = fc.integer({ min: -50, max: 50 });
    const side = fc.integer({ min: 160, max: 968 });
    const spots = fc.array(fc.tuple(offset, offset), { minLength: 2, maxLength: 6 });
    fc.assert(
      fc.property(
        spots,
        fc.constantFrom(1e-5, 1e-3, 1),
        side,
        side,
        (offsets, scale, width, height) => {
          const photos = located(...offsets.map(([a, b]) => [10.5 + a * scale, 100 + b * scale]));
          const { frame, pins } = mapTileOf(photos, { width, height });
          const boxes = pins.map(({ position, label }) => ({
            ...project(frame, position),
            w: pinWidth(label),
          }));
          for (const a of boxes) {
            expect(Math.min(a.x, width - a.x)).toBeGreaterThan(a.w / 2 + 2);
            expect(Math.min(a.y, height - a.y)).toBeGreaterThan(PIN_HEIGHT / 2 + 2);
            const touching = (b) =>
              Math.abs(a.x - b.x) < (a.w + b.w) / 2 && Math.abs(a.y - b.y) < PIN_HEIGHT;
            expect(boxes.filter(touching)).toEqual([a]);
          }
          const listed = pins
            .map(({ label }) => label)
            .join()
            .replace(/(\d)–(\d)/g, (_, from, to) => "0123456".slice(from, +to + 1));
          expect(listed.match(/\d/g).sort().join("")).toBe("123456".slice(0, photos.length));
        },
      ),
    );
  });

  test("reordering a card renumbers its pins and leaves its line alone", () => {
    const [a, b, c] = read(walkFacts(3));
    const [before, after] = [mapTileOf([a, b, c], VIEW), mapTileOf([c, a, b], VIEW)];
    expect(after.line).toEqual(before.line);
    expect(after.pins[0]).toEqual({ label: "1", position: before.pins[2].position });
  });
});

describe("names", () => {
  const place = { placeName: "Found", city: "Tokyo" };
  const [photo] = read(walkFacts(1));
  const elsewhere = { lat: 36, lon: 140 };

  test("a moved pin loses its name unless the user wrote it", () => {
    const named = namedAs(photo, photo, place);
    expect(placedAt(named, elsewhere)).toMatchObject({
      placeName: null,
      city: null,
      locationSource: "manual",
    });
    expect(placedAt({ ...named, placeNameEdited: true }, elsewhere).placeName).toBe("Found");
  });

  test("an answer for where the pin used to be is ignored", () => {
    expect(namedAs(placedAt(photo, elsewhere), photo, place).placeName).toBeNull();
  });
});
