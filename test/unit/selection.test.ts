import { facts, namesOf, walkFacts } from "../support/photos";
import { startApp } from "../support/testApp";
import { groupByDay } from "@/components/picker/gridRows";
import { placedAt } from "@/outing/photoEdits";
import { readLibraryPage, readPageUpTo } from "@/services/libraryPages";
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

test("the grid's days are those of the place, however far from the phone's zone", async () => {
  const { app, phone } = await startApp();
  // The phone is in Tokyo, where midnight falls at 08:00 in Los Angeles.
  for (const time of ["12T00:10", "11T23:30", "11T09:00", "11T07:00", "10T19:00"]) {
    phone.photoLibrary.add(
      facts(time, null, { libraryTime: Date.parse(`2026-04-${time}-07:00`), offsetTag: "-07:00" }),
    );
  }
  phone.photoLibrary.add(facts("undated", null));
  const { photos } = await readLibraryPage(app, { offset: 0, limit: 80 });
  expect(groupByDay([], [...photos, photos[1]]).map((group) => namesOf(group.photos))).toEqual([
    ["12T00:10"],
    ["11T23:30", "11T09:00", "11T07:00"],
    ["10T19:00"],
    ["undated"],
  ]);
});

test("a sparse library is paged with few reads at a time, and no photo is missed", async () => {
  const { app, phone } = await startApp();
  for (let day = 0; day < 40; day++)
    phone.photoLibrary.add(facts(`d${day}`, null, { libraryTime: 1.7e12 - day * 86_400_000 }));
  const sizes = [];
  for (let offset = 0; offset !== null;) {
    const { photos, next } = await readLibraryPage(app, { offset, limit: 80 });
    sizes.push(photos.length);
    offset = next;
  }
  expect(sizes).toEqual([16, 16, 8]);
});

test("a jump to a month ends where that month ended for the photos", async () => {
  const { app, phone } = await startApp();
  for (const time of ["05-31T14:00", "05-31T23:30", "06-01T00:10", "06-01T00:20"]) {
    phone.photoLibrary.add(
      facts(time, null, { libraryTime: Date.parse(`2024-${time}-07:00`), offsetTag: "-07:00" }),
    );
  }
  const { photos } = await readPageUpTo(app, 2024 * 12 + 4, { offset: 0, limit: 2 });
  expect(namesOf(photos)).toEqual(["05-31T23:30", "05-31T14:00"]);
});
