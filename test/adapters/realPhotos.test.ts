import { photos } from "../support/native";

import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { photoFromFacts, settleOffsets } from "@/outing/captureTime";
import { blankOuting } from "@/outing/model";
import { statsOf } from "@/outing/stats";
import { photoLibrary } from "@/services/device/photoLibrary";

const folder = process.env.AMBLET_REAL_FILES;
const expected = () => JSON.parse(readFileSync(path.join(folder, "expected.json"), "utf8"));
const phoneZone = () => -300;

async function readSet(name) {
  photos.allow("all");
  const files = path.join(folder, "photos", name);
  for (const filename of readdirSync(files)) {
    photos.add({ filename, bytes: readFileSync(path.join(files, filename)) });
  }
  const listed = await photoLibrary.listPage({ offset: 0, limit: 50 });
  const facts = await Promise.all(listed.map((photo) => photoLibrary.readFacts(photo)));
  return facts.map((one) => photoFromFacts(one, randomUUID(), phoneZone));
}

const hours = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
const offsetOf = ({ utcOffsetMin }) =>
  (utcOffsetMin < 0 ? "-" : "+") + hours(Math.abs(utcOffsetMin)).padStart(5, "0");
const localTimeOf = ({ captureAt, utcOffsetMin }) =>
  captureAt && new Date(captureAt + utcOffsetMin * 60_000).toISOString().slice(0, 19);

(folder ? describe : describe.skip)("real photos, through the device adapter", () => {
  test.each(["highlands-2-days", "sabae-japan-walk", "yosemite-3-days"])("%s", async (name) => {
    const { routeLengthM, ...answers } = expected().series[name];
    const settled = settleOffsets(await readSet(name));
    const outing = blankOuting(randomUUID(), "photos", { at: 0, offsetMin: 0 });
    const { span, days, routeLength, elevationRange } = statsOf({ outing, photos: settled });

    expect({
      order: settled.map(({ fileName }) => fileName),
      noLocation: settled.filter(({ lat }) => lat === null).map(({ fileName }) => fileName),
      firstCapture: localTimeOf(settled[0]) + offsetOf(settled[0]),
      span: span.unit === "days" ? `${span.amount} days` : hours(span.amount),
      days: days.amount,
      elevationRangeM: elevationRange && Math.round(elevationRange.amount),
    }).toEqual(answers);
    expect(routeLength.amount / routeLengthM).toBeCloseTo(1, 2);
  });

  test("singles", async () => {
    const read = (await readSet("singles")).map((photo) => [
      photo.fileName,
      {
        localTime: localTimeOf(photo),
        offsetTag: photo.offsetSource === "tag" ? offsetOf(photo) : null,
        position: photo.lat && [photo.lat, photo.lon].map((degrees) => Number(degrees.toFixed(6))),
        uprightSize: [photo.width, photo.height],
      },
    ]);
    expect(Object.fromEntries(read)).toEqual(expected().singles);
  });
});
