import { gps, phone } from "../support/native";
import "../../index";

import { randomUUID } from "node:crypto";

import { openDiaryFile } from "@/db/diaryFile";
import { deleteOutingRows, writeOuting } from "@/db/entries";
import { readPoints } from "@/db/track";
import { blankOuting } from "@/outing/model";
import { LOCATION_TASK } from "@/services/device/location";

// The system has started the phone entry for a fix alone, so no screen is ever mounted.
jest.mock("@/Root", () => ({}));
jest.mock("@expo/metro-runtime", () => ({}));

const START = 1.8e12;
const fixAt = (seconds, rest = {}) => ({
  ...{ t: START + seconds * 1000, lat: 35.68 + seconds / 1e5, lon: 139.76, altitudeM: 40 },
  ...rest,
});

beforeEach(() => void Object.assign(gps, { access: "precise", task: { name: LOCATION_TASK } }));

test("fixes reach the diary once each and in order, however they arrive", async () => {
  const db = await openDiaryFile();
  const outing = blankOuting(randomUUID(), "recorded", { at: START, offsetMin: 540 });
  await db.write((sql) => writeOuting(sql, outing));

  await Promise.all([
    gps.toTask([fixAt(30), fixAt(40, { accuracyM: 120 })]),
    gps.toTask([fixAt(-600), fixAt(10), fixAt(20), fixAt(30)]),
  ]);

  expect(await db.read((sql) => readPoints(sql, outing.id))).toMatchObject(
    [10, 20, 30].map((seconds) => fixAt(seconds)),
  );
  expect(gps.isOn()).toBe(true);
  expect(phone.prompts).toEqual([]);
  await db.write((sql) => deleteOutingRows(sql, outing.id));
});

test("a task left over with no recording stops itself", async () => {
  await gps.toTask([fixAt(10)]);
  expect(gps.isOn()).toBe(false);
});
