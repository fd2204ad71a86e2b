import { gps, isIos, phone } from "../support/native";

import * as fc from "fast-check";

import { location } from "@/services/device/location";
import { defineLocationTask } from "@/services/device/locationTask";

const FIX = { t: 1.8e12, lat: 35.68, lon: 139.76, accuracyM: 6, altitudeM: 60 };

const store = jest.fn();
defineLocationTask(store);

const newRequest = () => ({
  notice: { title: "記録中", body: "ルートを記録しています" },
  onFixes: jest.fn(async () => {}),
  onTrouble: jest.fn(),
});

async function started() {
  const request = newRequest();
  await location.start(request);
  return request;
}

beforeEach(() => {
  jest.useFakeTimers();
  store.mockReset().mockResolvedValue(true);
});
afterEach(() => location.stop());

describe("access", () => {
  test("reading it never prompts, and asking for it prompts once", async () => {
    expect(await location.currentAccess()).toBe("refused");
    expect(phone.prompts).toEqual([]);
    expect(await location.requestAccess()).toBe("granted");
    expect(await location.requestAccess()).toBe("granted");
    expect(phone.prompts).toEqual(isIos ? ["location"] : ["location", "POST_NOTIFICATIONS"]);
  });

  test.each([
    ["a refusal", "none", "refused"],
    ["R5: an approximate grant", "approximate", "approximate"],
  ])("%s is named, and nothing more is asked", async (_, answer, access) => {
    gps.answer = answer;
    expect(await location.requestAccess()).toBe(access);
    expect(phone.prompts).toEqual(["location"]);
  });

  test("only Android can make an approximate grant precise", async () => {
    gps.access = "approximate";
    expect(await location.requestAccess()).toBe(isIos ? "approximate" : "granted");
  });

  test("location switched off is not mistaken for a refusal", async () => {
    Object.assign(gps, { access: "precise", enabled: false });
    expect(await location.requestAccess()).toBe("off");
  });

  test("refused notifications do not stop a walk", async () => {
    phone.refuses.add("POST_NOTIFICATIONS");
    expect(await location.requestAccess()).toBe("granted");
  });
});

describe("updates", () => {
  beforeEach(() => void (gps.access = "precise"));

  test("are precise, visible and never paused", async () => {
    await started();
    expect(gps.task.options).toMatchObject({
      accuracy: 5,
      distanceInterval: 5,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: "記録中",
        notificationBody: "ルートを記録しています",
      },
    });
    expect([...gps.watchers.values()]).toMatchObject([
      { accuracy: 5, distanceInterval: 0, mayShowUserSettingsDialog: false },
    ]);
  });

  test("only the task gives altitudes, and only known ones", async () => {
    const request = await started();
    gps.toWatcher(FIX);
    await gps.toTask([FIX, { ...FIX, altitudeM: undefined }]);
    const arrived = { ...FIX, t: expect.closeTo(FIX.t, 0) };
    expect(request.onFixes).toHaveBeenCalledWith([{ ...arrived, altitudeM: null }]);
    expect(store).toHaveBeenCalledWith([arrived, { ...arrived, altitudeM: null }]);
  });

  test("a second start replaces the first", async () => {
    const [first, second] = [await started(), await started()];
    gps.toWatcher(FIX);
    expect(first.onFixes).not.toHaveBeenCalled();
    expect(second.onFixes).toHaveBeenCalledTimes(1);
  });

  test("a start that fails halfway leaves nothing on", async () => {
    gps.watcherFails = true;
    await expect(started()).rejects.toThrow();
    expect(gps.isOn()).toBe(false);
  });

  test.each([false, true])("a start waits to be in front (stopped meanwhile: %s)", async (stop) => {
    phone.setAppState("background");
    const starting = started();
    await jest.advanceTimersByTimeAsync(1000);
    expect(gps.isOn()).toBe(false);
    if (stop) await location.stop();
    phone.setAppState("active");
    await starting;
    expect(gps.isOn()).toBe(!stop);
  });

  test("of overlapping starts and stops, the last one holds", async () => {
    const step = fc.record({ starts: fc.boolean(), ticks: fc.nat(30) });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
        const calls = [];
        for (const { starts, ticks } of steps) {
          calls.push(starts ? started() : location.stop());
          for (let tick = 0; tick < ticks; tick++) await null;
        }
        await Promise.all(calls);
        const { starts } = steps.at(-1);
        expect([gps.task !== null, gps.watchers.size]).toEqual([starts, Number(starts)]);
      }),
    );
  });

  test("a late 'nothing is recording' does not stop a newer walk", async () => {
    await started();
    store.mockImplementation(() => started().then(() => false));
    await gps.toTask([FIX]);
    expect(gps.task).not.toBeNull();
  });

  if (isIos) {
    test("a task error is trouble, unless the position is just not known yet", async () => {
      const request = await started();
      await gps.failTask(0);
      expect(request.onTrouble).not.toHaveBeenCalled();
      await gps.failTask(1);
      expect(request.onTrouble).toHaveBeenCalledTimes(1);
      expect(gps.task).not.toBeNull();
    });

    test("a dead watcher is replaced as soon as it can be, but not after a stop", async () => {
      const request = await started();
      gps.enabled = false;
      gps.killWatchers();
      expect(request.onTrouble).toHaveBeenCalledTimes(1);
      await jest.advanceTimersByTimeAsync(10_000);
      gps.enabled = true;
      await jest.advanceTimersByTimeAsync(10_000);
      gps.toWatcher(FIX);
      expect(request.onFixes).toHaveBeenCalledTimes(1);

      gps.killWatchers();
      await location.stop();
      await jest.advanceTimersByTimeAsync(10_000);
      expect(gps.isOn()).toBe(false);
    });
  }
});
