import { sqliteConnection } from "./sqlite";
import { fakePhone } from "../fakes/services";
import { collageOf } from "@/card/collage";
import { openDatabase } from "@/db/database";
import { readEntry } from "@/db/entries";
import { settleOffsets } from "@/outing/captureTime";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { stageOf } from "@/services/cards/stage";
import { completeOuting, createPhotoOuting } from "@/services/outings";
import { readPhotos } from "@/services/photoReader";

jest.mock("expo-image-manipulator", () => require("../fakes/imageManipulator"));
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(async () => true), clearMemoryCache: jest.fn(async () => true) },
}));

/** Stands in for the screen: the "image" of a card is its words and its photos' names, as JSON. */
function drawOnStage({ card }) {
  if (!card) return;
  const { title, note, photos, style } = card.content;
  const picture = { title, note, style, photos: photos.map(({ fileName }) => fileName) };
  if (card.images) card.onShown(JSON.stringify({ ...picture, map: card.images.map }));
  else card.onCollage(collageOf(card.content, 980));
}

/** The app's flows on real SQLite. Passing the same phone and connection again is a restart. */
export async function startApp(phone = fakePhone(), connection = sqliteConnection()) {
  const app = { ...phone, db: await openDatabase(connection) };
  const stopDrawing = stageOf(app).subscribe(drawOnStage);
  const entry = (id) => app.db.read((sql) => readEntry(sql, id));

  async function settled(id) {
    await completeOuting(app, id);
    await cardMakerOf(app).catchUp(id);
    return entry(id);
  }

  async function begin(list) {
    list.forEach(phone.photoLibrary.add);
    return createPhotoOuting(app, settleOffsets((await readPhotos(app, list)).photos));
  }

  return {
    app,
    phone,
    connection,
    stopDrawing,
    entry,
    settled,
    /** Stores an outing, leaving its names and card under way. */
    begin,
    create: async (list) => settled(await begin(list)),
    picture: ({ card }) => JSON.parse(phone.files.stored.get(card.imagePath)),
    count: (table) => connection.raw.get(`SELECT count(*) AS n FROM ${table}`).n,
  };
}

const METRES_PER_DEGREE = 111_195;

/** A fix some metres north of one spot. */
export const fixAt = (t, northM, more = {}) => ({
  t,
  lat: 35 + northM / METRES_PER_DEGREE,
  lon: 139,
  accuracyM: 10,
  altitudeM: null,
  ...more,
});
