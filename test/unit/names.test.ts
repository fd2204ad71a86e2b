import { walkFacts } from "../support/photos";
import { startApp } from "../support/testApp";
import { withPhoto } from "@/card/edits";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { nameQueueOf } from "@/services/names/nameQueue";

const placeNames = ({ photos }) => photos.map(({ placeName }) => placeName);

afterEach(() => jest.useRealTimers());

test("the card's photos are named first, and each position only once", async () => {
  const { phone, create } = await startApp();
  await create(walkFacts(5));
  expect(phone.placeNamer.asked.slice(0, 3).sort()).toEqual([35.6, 35.62, 35.64]);
  expect(placeNames(await create(walkFacts(2)))).toEqual(["Place 35.6", "Place 35.61"]);
  expect(phone.placeNamer.asked).toHaveLength(5);
});

test("lookups keep the geocoder's spacing", async () => {
  const { app, phone } = await startApp();
  phone.placeNamer.spacingMs = 1500;
  jest.useFakeTimers();
  for (const position of walkFacts(50)) void nameQueueOf(app).nameOf(position, false);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(phone.placeNamer.asked).toHaveLength(40);
});

test.each([
  ["has no name", (phone) => (phone.placeNamer.answer = () => null)],
  ["throws", (phone) => (phone.placeNamer.answer = () => Promise.reject(new Error("throttled")))],
  ["is offline", (phone) => (phone.online = false)],
])("a name stays blank while the geocoder %s, and comes at the next open", async (_, hinder) => {
  const { phone, create, settled } = await startApp();
  hinder(phone);
  const blank = await create(walkFacts(1));
  expect(placeNames(blank)).toEqual([null]);
  expect(blank.card.renderState).toBe("ok");
  phone.online = true;
  phone.placeNamer.answer = () => "Harbour";
  expect(placeNames(await settled(blank.outing.id))).toEqual(["Harbour"]);
});

test.each(["My corner", ""])("a lookup under way never overwrites the edit %j", async (typed) => {
  const { app, phone, begin, entry, settled } = await startApp();
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  phone.placeNamer.answer = () => slow;
  const draft = await entry(await begin(walkFacts(1)));
  await cardMakerOf(app).save(
    withPhoto(draft, draft.photos[0].id, { placeName: typed, placeNameEdited: true }),
  );
  answer("Harbour");
  expect((await settled(draft.outing.id)).photos).toMatchObject([
    { placeName: typed || null, city: "Tokyo" },
  ]);
});

test("a name past the limit is cut to it", async () => {
  const { phone, create } = await startApp();
  phone.placeNamer.answer = () => "x".repeat(90);
  expect(placeNames(await create(walkFacts(1)))).toEqual(["x".repeat(60)]);
});
