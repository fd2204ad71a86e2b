import * as fc from "fast-check";

import { entryOf, facts, namesOf, read, walkFacts } from "../support/photos";
import {
  cardPhotosOf,
  pickCardPhotos,
  withPhotoMoved,
  withPhotoReplaced,
  withPhotoToggled,
} from "@/card/arrangement";
import { MATERIALS, STYLES } from "@/card/catalogue";
import { collageOf } from "@/card/collage";
import { contentOf } from "@/card/content";
import { cropLoss, cropPixels, dragCrop, fitCrop, zoomOf } from "@/card/crop";
import { hasOverlongWords, withCard, withOuting, withOutingPhotos, withPhoto } from "@/card/edits";
import { asFree, needsPro } from "@/card/plan";
import { noteForCard, noteSize, placeWidth } from "@/card/words";
import { WHOLE_PHOTO } from "@/outing/model";
import { placedAt, takenOffMap } from "@/outing/photoEdits";

const onCard = (entry) => namesOf(cardPhotosOf(entry));
const seven = entryOf(read(walkFacts(7)));
const [p1, p2, , p4, , , p7] = seven.photos;
const changed = (entry, photos) =>
  withOutingPhotos(entry, { photos, isPro: false, isUsable: () => true });

describe("a new card", () => {
  test("spreads as many photos as the plan allows from first to last", () => {
    expect(onCard(seven)).toEqual(["p1", "p4", "p7"]);
    expect(seven.card).toMatchObject({ layout: "trio", mainPhotoId: p1.id });
    expect(onCard(entryOf(read(walkFacts(11)), true))).toEqual([
      "p1",
      "p3",
      "p5",
      "p7",
      "p9",
      "p11",
    ]);
  });

  test("passes over twins", () => {
    const burst = ["10:00:00", "10:00:01", "10:00:03", "10:05:00"].map((time) => facts(time, time));
    expect(namesOf(pickCardPhotos(read(burst), 3))).toEqual(["10:00:00", "10:05:00"]);
  });

  test("includes a photo placed by hand, and keeps both ends", () => {
    const photos = seven.photos.map((photo) => (photo === p2 ? placedAt(photo, p1) : photo));
    expect(namesOf(pickCardPhotos(photos, 3))).toEqual(["p1", "p2", "p7"]);
  });
});

describe("changing an outing's photos", () => {
  test("picks afresh while the card is untouched", () => {
    expect(onCard(changed(seven, seven.photos.slice(0, 5)))).toEqual(["p1", "p3", "p5"]);
  });

  test("keeps the user's picks, and replaces only one that left", () => {
    const own = withPhotoReplaced(seven, p4.id, p2);
    const after = changed(own, own.photos.slice(1));
    expect(onCard(after)).toEqual(["p2", "p3", "p7"]);
    expect(after.outing.startedAt).toBe(p2.captureAt);
    expect(needsPro(after)).toBe(false);
  });

  test("C5: a photo taken off the map loses its name and stays on the card", () => {
    const home = entryOf([
      { ...p1, placeName: "12 My Street", city: "Tokyo", placeNameEdited: true },
    ]);
    const content = contentOf(changed(home, home.photos.map(takenOffMap)));
    expect(content).toMatchObject({
      title: null,
      places: [],
      withMap: false,
      photos: [{ fileName: "p1" }],
    });
  });
});

describe("the plan", () => {
  test.each([
    ["a fourth photo", withPhotoToggled(seven, p2)],
    ["another order", withPhotoMoved(seven, p7.id, 1)],
    ["another main photo", withCard(seven, { mainPhotoId: p4.id })],
    ["a layout", withCard(seven, { layout: "hero+2" })],
    ["a style", withCard(seven, { style: "magazine" })],
    ["a material", withCard(seven, { material: "frosted" })],
    ["a look", withCard(seven, { look: "mono" })],
    ["other cells", withCard(seven, { cells: ["days", "places", "span"] })],
  ])("%s needs Pro, and is reset without it", (_, entry) => {
    expect(needsPro(entry)).toBe(true);
    expect(asFree(entry).card).toEqual(seven.card);
  });

  test("words, crops and any three photos are free", () => {
    const fewer = withPhotoToggled(seven, p1);
    const worded = withOuting(withCard(seven, { title: "Mine" }), { note: "Lovely" });
    const cropped = withPhoto(seven, p1.id, {
      crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
      placeName: "Here",
    });
    for (const entry of [fewer, withPhotoToggled(fewer, p2), worded, cropped])
      expect(needsPro(entry)).toBe(false);
  });

  test("a hero layout leads with the main photo and survives a change of count", () => {
    const hero = withPhotoToggled(withCard(seven, { layout: "hero+2", mainPhotoId: p7.id }), p2);
    expect(onCard(hero)).toEqual(["p7", "p1", "p4", "p2"]);
    expect(hero.card.layout).toBe("hero+grid");
    expect(onCard(withPhotoReplaced(hero, p7.id, seven.photos[2]))).toEqual([
      "p3",
      "p1",
      "p4",
      "p2",
    ]);
  });
});

describe("words", () => {
  const named = (...names) =>
    contentOf(
      entryOf(
        read(walkFacts(3)).map((photo, i) => ({ ...photo, placeName: names[i], city: "Tokyo" })),
      ),
    );

  test("the title is the main photo's place, else its city", () => {
    expect(named("Park", "Quay", "Park")).toMatchObject({
      title: "Park",
      places: [
        { name: "Park", numbers: [1, 3] },
        { name: "Quay", numbers: [2] },
      ],
    });
    expect(named(null, "Quay", null).title).toBe("Tokyo");
    expect(named("Park", "Park", null).places).toEqual([]);
  });

  test("place names are shortened only when three lines cannot hold them", () => {
    expect(placeWidth(Array(6).fill("1 Miradouro da Senhora do Monte"), 968)).toBe(968);
    expect(placeWidth(Array(6).fill("x".repeat(60)), 968)).toBe(472);
  });

  test("line breaks after the fifth become spaces", () => {
    expect(noteForCard(" 1\r\n2\n3\n4\n5\n6\n7\n\n8\n")).toBe("1\n2\n3\n4\n5\n6 7 8");
  });

  test("limits count characters, not UTF-16 units, and a full note stays at 24 px", () => {
    expect(hasOverlongWords(withOuting(seven, { note: "🌸".repeat(280) }))).toBe(false);
    expect(hasOverlongWords(withOuting(seven, { note: "a".repeat(281) }))).toBe(true);
    expect(noteSize("🌸".repeat(280), 778)).toBe(24);
  });
});

describe("crops", () => {
  const aspect = fc.double({ min: 0.25, max: 6, noNaN: true });
  const drag = fc.double({ min: -3, max: 3, noNaN: true });

  test("are never stretched and never leave a gap", () => {
    fc.assert(
      fc.property(aspect, aspect, aspect, drag, drag, (photo, frame, zoom, dx, dy) => {
        const fit = { photo, frame };
        const { x, y, w, h } = dragCrop(fitCrop(WHOLE_PHOTO, fit, zoom), fit, dx, dy);
        expect((w * photo) / h).toBeCloseTo(frame);
        expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(-1e-9);
      }),
    );
  });

  test("keep their centre and zoom in a frame of another shape", () => {
    const tall = fitCrop({ x: 0.3, y: 0.3, w: 0.5, h: 0.25 }, { photo: 1, frame: 0.5 });
    expect([tall.x + tall.w / 2, tall.y + tall.h / 2, zoomOf(tall)]).toEqual([0.55, 0.425, 2]);
  });

  test("C1: stay inside an 800 × 600 photo that is upright at 600 × 800", () => {
    const fit = { photo: 600 / 800, frame: 1 };
    const foot = dragCrop(WHOLE_PHOTO, fit, 0, -5);
    expect(cropPixels(foot, { width: 600, height: 800 })).toEqual({
      originX: 0,
      originY: 200,
      width: 600,
      height: 600,
    });
  });

  test("with no map, the collage gets shorter rather than halve two portraits", () => {
    const portraits = read(
      ["10:00", "11:00"].map((time) => facts(time, time, { width: 3, height: 4 })),
    );
    const { frames } = collageOf(contentOf(entryOf(portraits)), 980);
    for (const { w, h } of frames)
      expect(cropLoss({ photo: 0.75, frame: w / h })).toBeLessThan(0.05);
  });
});

describe("text contrast", () => {
  const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  const linear = (c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4);
  const light = ([r, g, b]) => 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
  const overWhite = ([r, g, b, alpha]) => [r, g, b].map((c) => c * alpha + 1 - alpha);
  const grounds = [
    ...Object.entries(STYLES).flatMap(([id, { inks, ground }]) =>
      ground.map((hex) => [id, inks, channels(hex)]),
    ),
    ...Object.entries(MATERIALS).flatMap(([id, pane]) =>
      pane ? [[id, pane.inks, overWhite(channels(pane.tint))]] : [],
    ),
  ];

  test.each(grounds)("%s keeps 4.5:1 over any photo", (_, { ink, quiet, accent }, ground) => {
    for (const hex of [ink, quiet, accent]) {
      const ratio = light(channels(hex)) / light(ground);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
