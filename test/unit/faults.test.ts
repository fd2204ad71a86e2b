import { fakePhone } from "../fakes/services";
import { walkFacts } from "../support/photos";
import { sqliteConnection } from "../support/sqlite";
import { fixAt, startApp } from "../support/testApp";
import { contentOf } from "@/card/content";
import { withCard, withOuting } from "@/card/edits";
import { readImageNames } from "@/db/housekeeping";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { clearAllData } from "@/services/clearData";
import { saveCover } from "@/services/cover";
import { launch } from "@/services/launch";
import { changeOutingPhotos, deleteOuting } from "@/services/outings";
import { recorderOf } from "@/services/recording/recorder";

const PICKED = { uri: "picked?400x300", assetId: null };

const ACTIONS = {
  create: ({ begin }) => begin(walkFacts(4)),
  save: ({ app }, saved) =>
    cardMakerOf(app).save(withOuting(withCard(saved, { title: "New" }), { note: "new" })),
  "change photos": ({ app }, saved) =>
    changeOutingPhotos(app, saved.outing.id, saved.photos.slice(1)),
  "store fixes": ({ phone }) =>
    phone.location.deliver(fixAt(phone.now + 2000, 40), fixAt(phone.now + 3000, 60)),
  "end a walk": ({ app, phone }) => recorderOf(app).end(phone.now + 60_000),
  "discard a walk": ({ app }) => recorderOf(app).discard(),
  cover: ({ app }) => saveCover(app, "New cover", PICKED),
  delete: ({ app }, saved) => deleteOuting(app, saved.outing.id),
  clear: ({ app }) => clearAllData(app),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function toTheEnd(work?) {
  const [outcome] = await Promise.allSettled([work, jest.runAllTimersAsync()]);
  return outcome.value;
}

/** The diary as the user knows it, without its random ids. */
const diaryIn = ({ raw }) =>
  [
    "SELECT kind, state, note, distanceM, durationS FROM outing",
    "SELECT fileName, onCard, lat FROM outingPhoto",
    "SELECT t FROM trackPoint",
    "SELECT title, layout FROM card",
    "SELECT title FROM homeCover",
  ].map((query) => raw.all(query).map(JSON.stringify).sort());

/** Does the action with its nth write failing (and, in a kill, every later one), then restarts. */
async function attempt(action, nth, kills) {
  const [phone, connection] = [fakePhone(), sqliteConnection()];
  let writes = -Infinity;
  const faulty = (target, names) => ({
    ...target,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        async (...args) => {
          writes++;
          if (writes === nth || (kills && writes > nth)) throw new Error("injected");
          return target[name](...args);
        },
      ]),
    ),
  });
  const run = await startApp(
    {
      ...phone,
      files: faulty(phone.files, ["keep", "remove", "list", "discard", "clearTemporary"]),
    },
    faulty(connection, ["execAsync", "runAsync"]),
  );
  const saved = await toTheEnd(run.create(walkFacts(3)));
  await saveCover(run.app, "Old cover", PICKED);
  await recorderOf(run.app).start();
  await phone.location.deliver(fixAt(phone.now, 0), fixAt(phone.now + 1000, 20));

  const before = diaryIn(connection);
  writes = 0;
  await toTheEnd(action(run, saved));
  if (kills && connection.raw.inTransaction) connection.raw.exec("ROLLBACK");

  const restarted = await startApp(phone, connection);
  launch(restarted.app);
  await toTheEnd();
  return { ...restarted, before, after: diaryIn(connection), writes };
}

describe.each([
  ["one write fails", false],
  ["the app is killed", true],
])("whenever %s", (_, kills) => {
  test.each(Object.entries(ACTIONS))("%s lands whole or not at all", async (_name, action) => {
    const whole = await attempt(action, Infinity, false);
    expect(whole.after).not.toEqual(whole.before);

    for (let nth = 1; nth <= whole.writes; nth++) {
      const { app, phone, connection, after, entry, picture } = await attempt(action, nth, kills);
      expect([whole.before, whole.after]).toContainEqual(after);
      expect(new Set(phone.files.stored.keys())).toEqual(await app.db.read(readImageNames));
      expect(phone.location.isOn).toBe(false);
      for (const { outingId } of connection.raw.all(
        "SELECT outingId FROM card WHERE renderState <> 'failed'",
      )) {
        const stored = await entry(outingId);
        const { note, photos } = contentOf(stored);
        expect(picture(stored)).toMatchObject({
          note,
          photos: photos.map(({ fileName }) => fileName),
        });
      }
      connection.raw.close();
    }
  });
});
