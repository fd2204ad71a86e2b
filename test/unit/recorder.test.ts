import * as fc from "fast-check";

import { shown } from "../support/photos";
import { fixAt, startApp } from "../support/testApp";
import { clearAllData } from "@/services/clearData";
import { launch } from "@/services/launch";
import { deleteOuting } from "@/services/outings";
import { recorderOf } from "@/services/recording/recorder";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches the app, after a kill if given the run before. */
async function launched(killed?) {
  jest.clearAllTimers();
  if (killed) killed.phone.location.request = null;
  const run = await startApp(killed?.phone, killed?.connection);
  const recorder = recorderOf(run.app);
  await recorder.reset();
  const { phone } = run;
  /** Each step is 20 m and 10 s. */
  async function walk(steps, more?) {
    for (let step = 0; step < steps; step++) {
      phone.now += 10_000;
      phone.walked = (phone.walked ?? 0) + 20;
      await phone.location.deliver(fixAt(phone.now, phone.walked, more));
    }
  }
  return { ...run, recorder, walk, state: recorder.store.getState };
}

test("a walk goes from idle to ended, with location on only in between", async () => {
  const { phone, recorder, walk, state, settled, picture, count } = await launched();
  await Promise.all([recorder.start(), recorder.start()]);
  expect([state().phase, phone.location.isOn, count("outing")]).toEqual(["starting", true, 1]);
  await walk(6);
  expect([state().phase, count("trackPoint")]).toEqual(["recording", 6]);

  const tapped = phone.now;
  await walk(3);
  const [id, again] = await Promise.all([recorder.end(tapped), recorder.end(tapped)]);
  expect([state().phase, phone.location.isOn, again, count("trackPoint")]).toEqual([
    "idle",
    false,
    null,
    6,
  ]);
  const entry = await settled(id);
  expect(shown(entry)).toMatchObject({
    distance: "0.10 km",
    routeLength: "0.10 km",
    duration: "1:00",
    timeOfDay: "Morning",
  });
  expect(picture(entry)).toMatchObject({ photos: [], map: null });
});

test.each(["refused", "approximate", "off"])(
  "R5: access that is %s starts nothing",
  async (access) => {
    const { phone, recorder, state, count } = await launched();
    phone.location.access = access;
    await recorder.start();
    expect([state().phase, state().problem, phone.location.isOn, count("outing")]).toEqual([
      "idle",
      access,
      false,
      0,
    ]);
  },
);

test("poor, cached and (0, 0) fixes do not count as a start, and Retry works", async () => {
  const { phone, recorder, walk, state, count } = await launched();
  await recorder.start();
  await phone.location.deliver(fixAt(phone.now - 1, 0));
  for (const bad of [
    { accuracyM: 51 },
    { accuracyM: -1 },
    { accuracyM: null },
    { lat: 0, lon: 0 },
    { lat: NaN },
  ])
    await walk(1, bad);
  await jest.advanceTimersByTimeAsync(15_000);
  expect([state().phase, state().problem, phone.location.isOn, count("outing")]).toEqual([
    "idle",
    "noFix",
    false,
    0,
  ]);

  await recorder.start();
  await walk(1, { accuracyM: 50 });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(state()).toMatchObject({ phase: "recording", problem: null });
});

test("R4: after a kill nothing is lost, and the walk can be resumed or finished at its last fix", async () => {
  const first = await launched();
  await first.recorder.start();
  await first.walk(10);
  const second = await launched(first);
  expect([second.state().phase, second.phone.location.isOn]).toEqual(["interrupted", false]);
  await second.recorder.resume();
  await second.walk(2);

  second.phone.now += 8 * 3_600_000;
  const { recorder, state, settled } = await launched(second);
  expect(shown(await settled(await recorder.end(state().lastFixAt)))).toMatchObject({
    distance: "0.22 km",
    duration: "2:00",
  });
});

test("screens rebuilt in the same process leave the walk running", async () => {
  const { app, phone, recorder, walk } = await launched();
  await recorder.start();
  await walk(2);
  launch(app);
  expect([(await recorder.whenSettled()).phase, phone.location.isOn]).toEqual(["recording", true]);
});

test("fixes that could not be written are written with the next", async () => {
  const { connection, recorder, walk, count, state } = await launched();
  await recorder.start();
  await walk(1);
  jest.spyOn(connection, "runAsync").mockRejectedValueOnce(new Error("locked"));
  await walk(2);
  expect([count("trackPoint"), Math.round(state().distanceM)]).toEqual([3, 40]);
});

test("a permission withdrawn mid-walk is named, and the walk goes on when it returns", async () => {
  const { phone, recorder, walk, state } = await launched();
  await recorder.start();
  await walk(2);
  Object.assign(phone.location, { access: "refused", isOn: false });
  await recorder.recheckAccess();
  expect(state()).toMatchObject({ phase: "recording", problem: "refused" });
  phone.location.access = "granted";
  await recorder.recheckAccess();
  expect([state().problem, phone.location.isOn]).toEqual([null, true]);
});

test("no sequence of events leaves location on without a recording", async () => {
  const events = {
    start: ({ recorder }) => recorder.start(),
    resume: ({ recorder }) => recorder.resume(),
    fix: ({ walk }) => walk(1),
    error: ({ phone }) => phone.location.request?.onTrouble(),
    breakService: ({ phone }) => (phone.location.failsToStart = !phone.location.failsToStart),
    wait: () => jest.advanceTimersByTime(15_000),
    end: ({ recorder, phone }) => recorder.end(phone.now),
    discard: ({ recorder }) => recorder.discard(),
    delete: ({ app, state }) => state().outing && deleteOuting(app, state().outing.id),
    clear: ({ app }) => clearAllData(app),
  };
  const event = fc.constantFrom("start", "start", "fix", "fix", ...Object.keys(events));
  // The events of one burst overlap, as quick taps do.
  const burst = fc.oneof(
    { weight: 5, arbitrary: fc.array(event, { minLength: 1, maxLength: 3 }) },
    fc.constant("kill"),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(burst, { minLength: 6, maxLength: 16 }), async (bursts) => {
      let run = await launched();
      for (const names of bursts) {
        if (names === "kill") run = await launched(run);
        else await Promise.all(names.map((name) => events[name](run)));
        await jest.advanceTimersByTimeAsync(0);
        const { phase } = await run.recorder.whenSettled();
        expect(run.phone.location.isOn).toBe(phase === "starting" || phase === "recording");
        expect(run.count("outing WHERE state = 'recording'")).toBe(phase === "idle" ? 0 : 1);
      }
      run.connection.raw.close();
    }),
    { numRuns: 150 },
  );
});
