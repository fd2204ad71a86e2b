import { walkFacts } from "../support/photos";
import { startApp } from "../support/testApp";
import { cardPhotosOf, withPhotoReplaced } from "@/card/arrangement";
import { withCard, withOuting } from "@/card/edits";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { changeOutingPhotos, deleteOuting } from "@/services/outings";
import { whereIs } from "@/services/photoReader";
import { proOf } from "@/services/pro";

const refuse = () => Promise.reject(new Error("refused"));

afterEach(() => jest.useRealTimers());

test("each save keeps the image it replaced, and no older one", async () => {
  const { app, phone, create, entry, picture } = await startApp();
  const first = await create(walkFacts(3));
  await Promise.all(
    ["one", "two", "three"].map((note) => cardMakerOf(app).save(withOuting(first, { note }))),
  );
  const saved = await entry(first.outing.id);
  expect(picture(saved)).toMatchObject({
    note: "three",
    title: "Place 35.6",
    map: "temporary/map",
  });
  expect(picture({ card: { imagePath: saved.card.previousImagePath } }).note).toBe("two");
  expect(phone.files.stored.size).toBe(2);
});

test("C3: a photo that never finishes loading fails the save in time, and the old card stays", async () => {
  const { app, create, entry, stopDrawing } = await startApp();
  const before = await create(walkFacts(3));
  stopDrawing();
  jest.useFakeTimers();
  const saving = expect(cardMakerOf(app).save(withOuting(before, { note: "new" }))).rejects.toThrow(
    /timed out/,
  );
  await jest.advanceTimersByTimeAsync(16_000);
  await saving;
  expect(await entry(before.outing.id)).toEqual(before);
});

test("if the first render fails the outing is kept, and Retry draws it", async () => {
  const { app, phone, create, entry, picture } = await startApp();
  const capture = jest.spyOn(phone.capture, "captureView").mockImplementation(refuse);
  const { outing, card } = await create(walkFacts(2));
  expect(card).toMatchObject({ renderState: "failed", imagePath: null });
  capture.mockRestore();
  await cardMakerOf(app).retry(outing.id);
  expect(picture(await entry(outing.id)).photos).toEqual(["p1", "p2"]);
});

test("a render that fails while the app is away is done again on its return", async () => {
  const { phone, create } = await startApp();
  jest
    .spyOn(phone.capture, "captureView")
    .mockImplementationOnce(() => refuse().finally(phone.returnToApp));
  expect((await create(walkFacts(2))).card.renderState).toBe("ok");
});

test("a map that cannot be had leaves the pins on plain paper", async () => {
  const { phone, create, picture } = await startApp();
  phone.maps.snapshot = refuse;
  expect(picture(await create(walkFacts(2))).map).toBeNull();
});

test("building an outing downloads nothing: cloud photos count for the path but not the card", async () => {
  const { phone, create, picture } = await startApp();
  const saved = await create(
    walkFacts(3).map((each, index) => ({ ...each, inCloud: index === 0 })),
  );
  expect(picture(saved).photos).toEqual(["p2", "p3"]);
  expect(saved.outing.startedAt).toBe(saved.photos[0].captureAt);
  expect(phone.photoLibrary.downloads).toEqual([]);
});

test("C4: a card whose photo is gone is never redrawn by itself, and the photo can be replaced", async () => {
  const { app, phone, create, settled, picture } = await startApp();
  phone.online = false;
  const before = await create(walkFacts(5));
  phone.online = true;
  phone.photoLibrary.assets.delete("asset/p1");
  const named = await settled(before.outing.id);
  expect(named.photos[0].placeName).toBe("Place 35.6");
  expect(named.card).toEqual(before.card);

  await expect(cardMakerOf(app).save(named)).rejects.toThrow("p1 is unavailable");
  await cardMakerOf(app).save(withPhotoReplaced(named, named.photos[0].id, named.photos[1]));
  expect(picture(await settled(before.outing.id)).photos).toEqual(["p2", "p3", "p5"]);
});

test("an id that now names another picture is unavailable, but an edited picture is not", async () => {
  const { app, phone } = await startApp();
  const was = { ...walkFacts(1)[0], libraryTime: 1e12 };
  const after = (change) => phone.photoLibrary.add({ ...was, ...change }) && whereIs(app, was);
  expect(await after({ fileName: "other", libraryTime: 2e12 })).toBe("gone");
  expect(await after({ width: 500 })).toBe("here");
  expect(await after({ libraryTime: 2e12 })).toBe("here");
  expect(await after({ fileName: "renamed" })).toBe("here");
});

test("late names redraw a card, unless it uses Pro options that the user no longer has", async () => {
  const { app, phone, create, settled, picture } = await startApp();
  await proOf(app).buy();
  phone.online = false;
  const [plain, fancy] = [await create(walkFacts(2)), await create(walkFacts(2))];
  await cardMakerOf(app).save(withCard(fancy, { style: "magazine" }));
  phone.online = true;
  phone.billing.owned = false;
  await proOf(app).check();
  expect(picture(await settled(plain.outing.id)).title).toBe("Place 35.6");
  expect(picture(await settled(fancy.outing.id))).toMatchObject({ title: null, style: "magazine" });
});

test("changing the photos updates the rows and the card", async () => {
  const { app, create, settled, picture, count } = await startApp();
  const { outing, photos } = await create(walkFacts(3));
  const saved = await settled(await changeOutingPhotos(app, outing.id, photos.slice(1)));
  expect(picture(saved)).toMatchObject({ photos: ["p2", "p3"], title: "Place 35.61" });
  expect([saved.card.layout, cardPhotosOf(saved).length, count("outingPhoto")]).toEqual([
    "split",
    2,
    2,
  ]);
});

test("deleting an outing in the middle of a save leaves no row or file", async () => {
  const { app, phone, create, count } = await startApp();
  const saved = await create(walkFacts(3));
  phone.capture.captureView = (view) => deleteOuting(app, saved.outing.id).then(() => view);
  await cardMakerOf(app).save(withOuting(saved, { note: "late" }));
  expect([count("outing"), count("card"), count("outingPhoto"), phone.files.stored.size]).toEqual([
    0, 0, 0, 0,
  ]);
  expect(phone.photoLibrary.assets.size).toBe(3);
});
