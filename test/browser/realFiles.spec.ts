import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "./fixtures";

const folder = process.env.AMBLET_REAL_FILES;
const expected = folder ? JSON.parse(readFileSync(join(folder, "expected.json"), "utf8")) : {};
const rows = (app, source) => app.page.evaluate((query) => window.ambletDev.query(query), source);
const metres = async (locator) => parseFloat(await locator.textContent()) * 1000;

test.skip(!folder, "AMBLET_REAL_FILES is not set");

for (const [name, series] of Object.entries(expected.series ?? {})) {
  test(`the photos of ${name}`, async ({ app }) => {
    await app.open();
    await app.stock(series.order.map((file) => join(folder, "photos", name, file)));
    await app.tap("Create from Photos");
    await app.choose(
      [1, 0].flatMap((odd) => series.order.filter((_, index) => index % 2 === odd)).reverse(),
    );
    await expect.poll(app.stops).toEqual(series.order);
    await expect(app.text("No location")).toHaveCount(series.noLocation.length);
    for (const file of series.noLocation)
      await expect(app.id(`stop-${file}`)).toContainText("No location");
    await app.finish("Continue");

    await expect(app.id("stat-span")).toHaveText(series.span);
    await expect(app.id("stat-days")).toHaveText(String(series.days));
    await expect(app.id("stat-elevationRange")).toHaveText(
      series.elevationRangeM ? [`${series.elevationRangeM} m`] : [],
    );
    expect((await metres(app.id("stat-routeLength"))) / series.routeLengthM).toBeCloseTo(1, 2);
    expect(await rows(app, "SELECT startedAt FROM outing")).toEqual([
      { startedAt: Date.parse(series.firstCapture) },
    ]);
  });
}

test("every odd single photo is read rightly and makes a card", async ({ app }) => {
  const names = Object.keys(expected.singles);
  await app.open({ pro: true, switches: { size: "430x932" } });
  for (const batch of [names.slice(0, 4), names.slice(4, 8), names.slice(8)]) {
    await app.stock(batch.map((file) => join(folder, "photos", "singles", file)));
    await app.create(batch);
    await expect(app.id("stat-photos")).toHaveText(String(batch.length));
    await app.tap("Back");
  }
  const stored = await rows(app, "SELECT * FROM outingPhoto");
  for (const [name, { localTime, offsetTag, position, uprightSize }] of Object.entries(
    expected.singles,
  )) {
    const { captureAt, utcOffsetMin, offsetSource, lat, lon, width, height } = stored.find(
      ({ fileName }) => fileName === name,
    );
    expect([
      name,
      captureAt && captureAt + utcOffsetMin * 60_000,
      offsetSource === "tag",
      lat && [lat, lon],
      [width, height],
    ]).toEqual([
      name,
      localTime && Date.parse(`${localTime}Z`),
      offsetTag !== null,
      position && position.map((degrees) => expect.closeTo(degrees, 5)),
      uprightSize,
    ]);
  }
});

for (const [name, track] of Object.entries(expected.tracks ?? {})) {
  test(`the track ${name}`, async ({ app }) => {
    await app.open();
    await app.page.getByTestId("dev-add-gpx").setInputFiles(join(folder, "tracks", name));
    await expect(app.id("dev-walk-state")).toContainText(name);
    await app.tap("Start outing");
    await app.press("play-walk");
    await app.tap("End");
    await app.tap("End outing");
    await app.tap("Skip");
    expect(Math.abs((await metres(app.id("stat-distance"))) / track.distanceM - 1)).toBeLessThan(
      0.03,
    );
  });
}
