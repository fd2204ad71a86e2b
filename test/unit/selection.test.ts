import { facts, namesOf, walkFacts } from "../support/photos";
import { startApp } from "../support/testApp";
import { groupByDay } from "@/components/picker/gridRows";
import { placedAt } from "@/outing/photoEdits";
import { readPhotos } from "@/services/photoReader";
import { createSelection } from "@/stores/selection";

async function selectionOver(library) {
  const { app, phone } = await startApp();
  library.forEach(phone.photoLibrary.add);
  const selection = createSelection((picked) => readPhotos(app, picked), []);
  const photos = () => selection.whenRead().then(() => selection.store.getState().photos);
  return { selection, photos };
}

test("a day of more than 50 is spread evenly, and the 51st photo is refused", async () => {
  const day = walkFacts(80);
  const { selection, photos } = await selectionOver(day);
  expect(selection.add(day)).toEqual({ wanted: 80, taken: 50 });
  const names = namesOf(await photos());
  expect([names.length, names[0], names[25], names[49]]).toEqual([50, "p1", "p41", "p80"]);
  expect(selection.add([day[1]])).toEqual({ wanted: 1, taken: 0 });
});

test("an unreadable photo costs none of the others", async () => {
  const good = walkFacts(2);
  const { selection, photos } = await selectionOver(good);
  selection.add([good[1], facts("broken", "09:05"), good[0]]);
  expect(namesOf(await photos())).toEqual(["p1", "p2"]);
  expect(namesOf(selection.store.getState().picked)).toContain("broken");
});

test("a correction survives deselecting and picking again", async () => {
  const list = [facts("lost", "10:00")];
  const { selection, photos } = await selectionOver(list);
  selection.add(list);
  selection.correct(await photos(), (photo) => placedAt(photo, { lat: 1, lon: 2 }));
  selection.remove(list);
  selection.add(list);
  expect(await photos()).toMatchObject([{ lat: 1, locationSource: "manual" }]);
});

test("the grid keeps a day abroad together, though the phone's midnight falls within it", () => {
  const inAmsterdam = (time) =>
    facts(time, null, { libraryTime: Date.parse(`2026-04-${time}+02:00`) });
  const library = ["11T12:20", "11T09:02", "11T08:10", "10T19:00"].map(inAmsterdam);
  const listed = [...library, library[3], facts("undated", null)];
  const groups = groupByDay([], listed, (at) => ({ at, offsetMin: -420 }));
  expect(groups.map(({ photos }) => namesOf(photos))).toEqual([
    ["11T12:20", "11T09:02", "11T08:10"],
    ["10T19:00"],
    ["undated"],
  ]);
});
