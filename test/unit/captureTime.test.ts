import * as fc from "fast-check";

import { entryOf, facts, format, namesOf, read, shown } from "../support/photos";
import { settleOffsets } from "@/outing/captureTime";
import { momentOf } from "@/outing/model";
import { placedAt, shiftedBy, takenOffMap, timedAt } from "@/outing/photoEdits";

const TOKYO = { lat: 35.68, lon: 139.76 };
const LONDON = { lat: 51.5, lon: -0.12 };
const at = Date.parse;

function outing(list, phoneOffsetMin?) {
  const photos = read(list, phoneOffsetMin);
  return { order: namesOf(photos), ...shown(entryOf(photos)) };
}

describe("field cases", () => {
  test("T1: instants order photos, not wall clocks", () => {
    const list = [
      facts("A", "19:00", { offsetTag: "-04:00" }),
      facts("B", "19:01", { offsetTag: "+02:00" }),
    ];
    expect(outing(list)).toMatchObject({ order: ["B", "A"], span: "5:59" });
  });

  test("T2: crossing a zone westwards", () => {
    const list = [
      facts("B", "13:45", { offsetTag: "+00:00" }),
      facts("A", "14:30", { offsetTag: "+01:00" }),
    ];
    expect(outing(list)).toMatchObject({ order: ["A", "B"], span: "0:15" });
  });

  test("T3: a camera file borrows the phone photo's offset", () => {
    const list = [facts("phone", "19:00", { offsetTag: "+01:00" }), facts("camera", "18:45")];
    expect(outing(list, -480)).toMatchObject({ order: ["camera", "phone"], span: "0:15" });
  });

  test.each(["   :  ", "", "+25:00", "\0\0\0"])(
    "T4: the offset tag %j counts as none",
    (offsetTag) => {
      const [photo] = read([facts("A", "10:00", { offsetTag, ...TOKYO })]);
      expect(photo).toMatchObject({ utcOffsetMin: 540, captureAt: at("2026-03-01T10:00+09:00") });
    },
  );

  test("T5: a day in Tokyo stays one day on a phone in Los Angeles", () => {
    const list = ["09:00", "18:00"].map((time) => facts(time, time, { offsetTag: "+09:00" }));
    expect(outing(list, -480)).toMatchObject({ days: "1", timeOfDay: "Morning", span: "9:00" });
  });

  test.each([
    { libraryTime: 0 },
    { wallClock: "0000:00:00 00:00:00" },
    { wallClock: "    :  :     :  :  " },
    { wallClock: "2026:02:30 10:00:00" },
    { wallClock: "1970:01:01 00:00:00", libraryTime: 8 * 3_600_000 },
  ])("T6: %j is no date", (zeroed) => {
    const list = [facts("A", null, zeroed), facts("B", "10:00"), facts("C", "11:00")];
    expect(outing(list)).toMatchObject({ order: ["B", "C", "A"], span: "1:00", days: "1" });
    expect(read(list)[2].captureAt).toBeNull();
  });

  test("T7: EXIF gives the date where the library has none", () => {
    const [photo] = read([facts("A", "2025:12:26 15:00:00")]);
    expect(format.date(momentOf(photo), "date")).toBe("26 Dec 2025");
  });

  test("T8: sub-seconds are decimal fractions", () => {
    const list = [
      facts("A", "10:00", { subSecondTag: "5" }),
      facts("B", "10:00", { subSecondTag: "128" }),
    ];
    expect(outing(list).order).toEqual(["B", "A"]);
  });

  test("T9: file names break ties in natural order, without their extension", () => {
    const names = ["IMG_9.jpg", "IMG_10.jpg", "IMG_10 (1).heic"];
    expect(outing([...names].reverse().map((name) => facts(name, "10:00"))).order).toEqual(names);
  });

  test("T10: a shift puts a slow camera's photo in its place", () => {
    const [camera, ...phone] = read([
      facts("P1", "10:00"),
      facts("P2", "11:00"),
      facts("C", "09:30"),
    ]);
    expect(namesOf(settleOffsets([shiftedBy(camera, 3_600_000), ...phone]))).toEqual([
      "P1",
      "C",
      "P2",
    ]);
  });

  test("T11: crossing the date line backwards", () => {
    const list = [
      facts("Honolulu", "2026:03:01 13:00:00", { offsetTag: "-10:00" }),
      facts("Tokyo", "2026:03:02 00:30:00", { offsetTag: "+09:00" }),
    ];
    expect(outing(list)).toMatchObject({ order: ["Tokyo", "Honolulu"], span: "2 days" });
  });
});

describe("the library's time", () => {
  const captured = (more) => read([facts("A", "10:00", { ...TOKYO, ...more })])[0].captureAt;

  test("wins where the photo has an offset tag", () => {
    const libraryTime = at("2026-03-01T11:00+09:00");
    expect(captured({ libraryTime, offsetTag: "+09:00" })).toBe(libraryTime);
  });

  test.each(["-08:00", "+05:45", "Z"])("is set aside where it only guessed the zone %s", (zone) => {
    expect(captured({ libraryTime: at(`2026-03-01T10:00:00.400${zone}`) })).toBe(
      at("2026-03-01T10:00+09:00"),
    );
  });

  test.each(["2026-03-01T10:07+09:00", "2026-03-01T10:45+09:00", "2026-03-05T10:00+09:00"])(
    "wins where the user corrected it to %s",
    (corrected) => expect(captured({ libraryTime: at(corrected) })).toBe(at(corrected)),
  );
});

describe("the zone at a position", () => {
  test.each([
    ["2026:03:29 00:30:00", LONDON, 0],
    ["2026:03:29 02:30:00", LONDON, 60],
    ["2026:03:08 03:30:00", { lat: 34.05, lon: -118.24 }, -420],
    ["2026:04:05 01:30:00", { lat: -33.87, lon: 151.2 }, 660],
    ["2026:03:01 10:00:00", { lat: 27.7, lon: 85.3 }, 345],
    ["2026:03:01 10:00:00", { lat: 30, lon: -45 }, -180],
  ])("%s at %j is %d minutes from UTC", (time, position, offset) => {
    const [photo] = read([facts("A", time, position)], 120);
    expect(photo.utcOffsetMin).toBe(offset);
    expect(format.time(momentOf(photo))).toBe(time.slice(11, 16));
  });

  test("follows a placed pin, and gives way to a neighbour's when the pin is taken off", () => {
    const placed = placedAt(read([facts("A", "10:00")], -480)[0], TOKYO);
    const expected = { captureAt: at("2026-03-01T10:00+09:00"), utcOffsetMin: 540 };
    expect(placed).toMatchObject(expected);
    expect(settleOffsets([takenOffMap(placed)])[0]).toMatchObject(expected);
    const others = read([facts("B", "12:00", LONDON)]);
    expect(settleOffsets([takenOffMap(placed), ...others])[0].captureAt).toBe(
      at("2026-03-01T10:00Z"),
    );
  });

  test("is the one in which a typed time is read", () => {
    const [undated] = read([facts("A", null, TOKYO)]);
    expect(timedAt(undated, at("2026-03-01T10:00Z"), () => -480).captureAt).toBe(
      at("2026-03-01T10:00+09:00"),
    );
  });
});

describe("properties", () => {
  const evidence = [{ offsetTag: "+09:00" }, { offsetTag: "-03:30", ...LONDON }, TOKYO, LONDON];
  const shot = (kinds) => fc.tuple(fc.integer({ min: 0, max: 40 }), fc.constantFrom(...kinds));
  const roll = fc
    .tuple(shot(evidence), fc.array(shot([...evidence, {}]), { maxLength: 9 }))
    .map(([first, rest]) => [first, ...rest]);
  const zone = fc.constantFrom(-720, -480, 0, 330, 540, 840);

  /** As a library on a phone in that zone would list them. */
  const listed = (shots, phoneOffsetMin) =>
    shots.map(([step, more], index) => {
      const wall = new Date(Date.UTC(2026, 2, 28, 0, step * 90)).toISOString().slice(0, 19);
      const libraryTime = more.offsetTag
        ? at(wall + more.offsetTag)
        : at(`${wall}Z`) - phoneOffsetMin * 60_000;
      return facts(`IMG_${index}`, wall, { ...more, libraryTime });
    });

  test("pick order changes nothing", () => {
    const shuffled = roll.chain((shots) => {
      const list = listed(shots, 0);
      return fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length }));
    });
    fc.assert(
      fc.property(shuffled, ([list, picked]) => void expect(outing(picked)).toEqual(outing(list))),
    );
  });

  test("the phone's zone changes nothing once any photo has an offset or a position", () => {
    fc.assert(
      fc.property(roll, zone, (shots, offset) => {
        expect(outing(listed(shots, offset), offset)).toEqual(outing(listed(shots, 60), 60));
      }),
    );
  });
});
