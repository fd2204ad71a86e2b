import { readFileSync } from "node:fs";

import sharp from "sharp";

import { expect, makePhoto, samples, test } from "./fixtures";
import { drive } from "../../scripts/browser/driver";

const taken = (time, position?) => ({ time: `2026:03:01 ${time}:00`, position });
const optionsOf = (app, name) =>
  app
    .id(`stop-${name}`)
    .getByRole("button", { name: /^Options/ })
    .click();

test("four taps make a card that survives a reload and is shared without metadata", async ({
  app,
}) => {
  await app.open();
  await app.tap("Create from Photos");
  await app.page.getByRole("button", { name: "Select day" }).first().click();
  await app.tap("Next");
  await app.control("Continue").dblclick();
  await app.cardImage.waitFor();
  await app.page.reload();
  await app.tap("Share");

  for (const button of ["Save to Photos", "Share"]) {
    const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap(button)]);
    const { format, width, height, exif, xmp } = await sharp(
      readFileSync(await download.path()),
    ).metadata();
    expect({ format, width, height, exif, xmp }).toEqual({
      format: "jpeg",
      width: 1080,
      height: 1440,
    });
  }
  await app.tap("Close");
  await app.tap("Back");
  await expect(app.id("outing-tile")).toHaveCount(1);
});

test("the review flags what is wrong, and each fault is put right from its row", async ({
  app,
}) => {
  await app.open();
  const photos = [
    await makePhoto("first.jpg", taken("10:00", [35.68, 139.76])),
    await makePhoto("stray.jpg", taken("10:01", [35.76, 139.76])),
    await makePhoto("third.jpg", taken("10:02", [35.681, 139.76])),
    await makePhoto("slow.jpg", taken("09:30")),
    await makePhoto("undated.jpg", { position: [35.682, 139.76] }),
    { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a picture") },
  ];
  await app.stock(photos);
  await app.tap("Create from Photos");
  await app.choose(photos.map(({ name }) => name));
  await expect(app.text("Couldn't read broken.jpg, so it's left out.")).toBeVisible();
  await expect(app.id("stop-stray.jpg")).toContainText("Far from the others");
  await expect(app.id("stop-undated.jpg")).toContainText("No date");

  await optionsOf(app, "stray.jpg");
  await app.tap("Take off the map");
  await expect(app.id("stop-stray.jpg")).toContainText("No location");

  await optionsOf(app, "slow.jpg");
  await app.tap("Shift times");
  await app.control("Hours", "textbox").fill("1");
  await app.tap("Shift 1 photo");

  await optionsOf(app, "undated.jpg");
  await app.tap("Set time");
  await app.control("Hour (0–23)", "textbox").fill("27");
  await expect(app.control("Save")).toBeDisabled();
  await app.control("Hour (0–23)", "textbox").fill("８");
  await app.tap("Save");

  await optionsOf(app, "third.jpg");
  await app.tap("Remove photo");
  expect(await app.stops()).toEqual(["undated.jpg", "first.jpg", "stray.jpg", "slow.jpg"]);
  await expect(app.id("path-summary")).toHaveText("4 photos · 0.22 km · 2:00");

  await app.tap("Back");
  await app.tap("Cancel");
  await expect(app.text("Discard your changes?")).toBeVisible();
});

test("unplaced photos follow one another, and a double tap on Save places only one", async ({
  app,
}) => {
  await app.open();
  await app.tap("Create from Photos");
  await app.choose(samples("amsterdam", 3, 4, 5, 9));
  await app.id("stop-amsterdam-04.jpg").getByRole("button", { name: "Place", exact: true }).click();
  await expect(app.text("1 more to place")).toBeVisible();
  await app.control("Save").dblclick({ delay: 40 });
  await app.tap("Skip");
  await expect(app.id("stop-amsterdam-09.jpg")).toContainText("No location");
  await expect(app.id("stop-amsterdam-04.jpg")).toContainText(/\+\d+ m/);
});

test("photos changed later update the stats and the card", async ({ app }) => {
  await app.open();
  await app.create(samples("lisbon", 1, 2));
  const before = await app.cardFile();
  await app.tap("Edit photos");
  await app.choose(samples("lisbon", 9));
  await app.finish("Continue");
  await expect(app.id("stat-photos")).toHaveText("3");
  await expect.poll(async () => (await app.cardFile()).equals(before)).toBe(false);
  await app.tap("Back");
  await expect(app.id("outing-tile")).toHaveCount(1);
});

test("offline, a cloud photo counts for the path but cannot go on the card; names come later", async ({
  app,
}) => {
  await app.open({ switches: { offline: true } });
  await app.tap("Create from Photos");
  await expect(app.id("photo-amsterdam-07.jpg")).toContainText("Not downloaded");
  await app.choose(samples("amsterdam", 1, 7));
  await app.finish("Continue");
  await expect(app.id("stat-routeLength")).toBeVisible();
  await expect(app.id("stat-places")).toHaveCount(0);
  await app.tap("Edit card");
  await app.tap(/amsterdam-07/, "checkbox");
  await expect(app.id(/^order-/)).toHaveCount(1);
  expect(await app.page.evaluate(() => window.ambletDev.calls.download)).toBe(0);

  await app.set("offline", false);
  await app.tap(/amsterdam-07/, "checkbox");
  await app.finish("Save");
  await expect(app.id("stat-photos")).toHaveText("2");
  await expect(app.id("stat-places")).toHaveText("2");
});

test("the 51st photo is refused, and a month can be jumped to", async ({ app }) => {
  await app.open();
  const day = Array.from({ length: 90 }, (_, i) =>
    makePhoto(`${i}.jpg`, {
      time: `2026:03:01 10:0${Math.floor(i / 10)}:0${i % 10}`,
      size: [40, 30],
    }),
  );
  await app.stock(
    await Promise.all([...day, makePhoto("old.jpg", { time: "2024:07:09 10:00:00" })]),
  );
  await app.tap("Create from Photos");
  await app.page.getByRole("button", { name: "Select day" }).first().click();
  await expect(app.text(/we chose 50 of 90/)).toBeVisible();
  await app.id("photo-79.jpg").click();
  await expect(app.text(/An outing holds up to 50 photos/)).toBeVisible();
  await expect(app.text("50 of 50")).toBeVisible();

  await app.tap("Jump to month");
  await app.control("Previous year").dblclick();
  await app.tap("Jul");
  await expect(app.id("photo-old.jpg")).toBeInViewport();
});

test("refused, limited and withdrawn photo access each explain themselves", async ({ app }) => {
  await app.open({ switches: { "photo-access": "refused" } });
  await app.tap("Create from Photos");
  await expect(app.control("Open Settings")).toBeVisible();
  await app.set("photo-access", "limited");
  await expect(app.id(/^photo-/)).toHaveCount(8);
  await app.tap("Manage");
  await expect(app.id(/^photo-/)).toHaveCount(12);
  await app.set("photo-access", "refused");
  await expect(app.text("Amblet can't see your photos")).toBeVisible();
});

test("P3: hidden positions are named as the cause, and appear once they are allowed", async ({
  app,
}) => {
  await app.open({ switches: { "photo-access": "no-positions" } });
  await app.tap("Create from Photos");
  await app.choose(samples("lisbon", 1, 3));
  await expect(app.text(/no access to media locations/)).toBeVisible();
  await app.tap("Open Settings");
  await app.set("photo-access", "full");
  await expect(app.id("stop-lisbon-03.jpg")).toContainText(/\+\d+ m/);
});

test("a link to a deleted outing, or to nothing, has a way on", async ({ app }) => {
  await app.open();
  await app.create(samples("lisbon", 1));
  const link = app.page.url();
  await app.tap("Delete");
  await app.page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(app.text("No outings yet")).toBeVisible();
  for (const path of [link, `${link}/edit`, "/nowhere"]) {
    await app.page.goto(path);
    await app.tap("Go to Home");
    await expect(app.text("No outings yet")).toBeVisible();
  }
});

test("an unexpected error shows a screen from which one can retry or go home", async ({ page }) => {
  const app = drive(page);
  await app.open({ switches: { offline: true } });
  await app.create(samples("lisbon", 1));
  // Only maps use this, so Home goes on working.
  const breakMaps = (broken) =>
    page.evaluate((fails) => {
      window.asinh ??= Math.asinh;
      Math.asinh = fails ? null : window.asinh;
    }, broken);

  await breakMaps(true);
  await app.tap("Edit card");
  await expect(app.text("Something went wrong")).toBeVisible();
  await breakMaps(false);
  await app.tap("Retry");
  await expect(app.id("card-map")).toBeVisible();
  await app.tap("Cancel");
  await app.tap("Back");
  await breakMaps(true);
  await app.id("outing-tile").click();
  await app.tap("Go to Home");
  await expect(app.id("outing-tile")).toHaveCount(1);
});
