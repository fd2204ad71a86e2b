import { drag, expect, makePhoto, samples, test } from "./fixtures";

const shot = (name, time, north) =>
  makePhoto(name, { time: `2026:03:${time}:00`, position: north && [35 + north, 139.7] });

test("1. empty start", async ({ app }) => {
  await app.open();
  await expect(app.text("No outings yet")).toBeVisible();
  await expect(app.control("Start outing")).toBeVisible();
  await expect(app.control("Create from Photos")).toBeVisible();
});

test("2. permission refused", async ({ app }) => {
  await app.open({ switches: { "location-access": "refused" } });
  await app.tap("Start outing");
  await expect(app.text("Amblet can't use your location")).toBeVisible();
  await app.tap("Open Settings");
  await expect(app.id("dev-settings-opened")).toBeVisible();
  await app.tap("Cancel");
  await expect(app.text("No outings yet")).toBeVisible();
  await expect(app.control("Start outing")).toBeVisible();
});

test("3. recording", async ({ app }) => {
  await app.open();
  await app.tap("Start outing");
  await app.press("play-walk");
  await expect(app.id("live-elapsed")).toHaveText("12:00");
  await app.tap("End");
  await app.tap("End outing");
  await app.tap("Skip");
  await expect(app.id("stat-distance")).toHaveText("1.00 km");
  await expect(app.id("stat-duration")).toHaveText("12:00");
  await expect(app.id("dev-location-state")).toHaveText("off");
  await app.tap("Edit card");
  await expect(app.id("card-preview")).toContainText(/Time of day.+Distance1\.00 kmDuration12:00/);
});

test("4. capture order", async ({ app }) => {
  await app.open();
  await app.stock([
    await shot("a.jpg", "01 10:00", 0.03),
    await shot("b.jpg", "01 09:00", 0.01),
    await shot("c.jpg", "01 11:00", 0.04),
  ]);
  await app.tap("Create from Photos");
  await app.choose(["a.jpg", "b.jpg", "c.jpg"]);
  expect(await app.stops()).toEqual(["b.jpg", "a.jpg", "c.jpg"]);
  await app.finish("Continue");
  await expect(app.id("stat-span")).toHaveText("2:00");
  await expect(app.id("stat-routeLength")).toHaveText("3.34 km");
});

test("5. multi-day span", async ({ app }) => {
  await app.open();
  await app.stock([await shot("a.jpg", "01 18:00", 0.01), await shot("b.jpg", "03 09:00", 0.02)]);
  await app.create(["a.jpg", "b.jpg"]);
  await expect(app.id("stat-span")).toHaveText("3 days");
});

test("6. manual placement", async ({ app }) => {
  await app.open();
  await app.stock([await shot("lost.jpg", "01 10:00")]);
  await app.tap("Create from Photos");
  await app.choose(["lost.jpg"]);
  await expect(app.id("stop-lost.jpg")).toContainText("No location");
  await app.tap("Place");
  await expect(app.control("Save")).toBeDisabled();
  await drag(app.control("Pin for this photo", "img"), 5, -70);
  await app.tap("Save");
  await app.finish("Continue");
  await expect(app.control("Pin 1")).toBeVisible();
  await app.tap("Edit card");
  await expect(app.id("card-preview").getByTestId("card-map")).toBeVisible();
  expect(
    await app.page.evaluate(() =>
      window.ambletDev.query("SELECT locationSource, onCard FROM outingPhoto"),
    ),
  ).toEqual([{ locationSource: "manual", onCard: 1 }]);
});

test("7. free photo limit", async ({ app }) => {
  await app.open();
  await app.create(samples("lisbon", 1, 2, 3, 4, 5));
  await app.tap("Edit card");
  await app.id("pick-lisbon-02.jpg").click();
  await expect(app.control("Amblet Pro", "heading")).toBeVisible();
  await app.tap("Close");
  await expect(app.id(/^order-/)).toHaveCount(3);
});

test("8. purchase and limit", async ({ app }) => {
  await app.open();
  await app.create(samples("lisbon", 1, 2, 3, 4, 5, 6, 7));
  await app.tap("Add a note");
  await app.control("Note", "textbox").fill("Kept through the purchase");
  await app.tap("Style", "tab");
  await app.tap("Magazine, needs Pro", "radio");
  await app.tap("Buy");
  await app.tap("Done");

  for (const name of ["Magazine", "Frosted"]) {
    await app.tap(name, "radio");
    await expect(app.control(name, "radio")).toBeChecked();
  }
  await app.tap("Cells", "tab");
  await app.id("cell-photos").click();
  await app.tap("Photos", "tab");
  for (const name of samples("lisbon", 2, 3, 5, 6)) await app.id(`pick-${name}`).click();
  await expect(app.text(/A card holds up to 6 photos/)).toBeVisible();
  await expect(app.id("card-preview")).toContainText("Photos6");
  await app.finish("Save");
  await expect(app.id("stat-photos")).toHaveText("6");
  await expect(app.id("outing-note")).toHaveText("Kept through the purchase");
});

test("9. restore", async ({ app }) => {
  await app.open({ path: "/pro" });
  await app.tap("Buy");
  await expect(app.text("Pro is active")).toBeVisible();
  await Promise.all([app.page.waitForEvent("load"), app.id("dev-reinstall").click()]);
  await app.tap("Settings", "tab");
  await expect(app.text("Not purchased")).toBeVisible();
  await app.tap("Restore purchases");
  await expect(app.text("Active")).toBeVisible();
});

test("10. cell availability", async ({ app }) => {
  await app.open({ pro: true });
  await app.stock([await shot("a.jpg", "01 10:00", 0.01), await shot("b.jpg", "01 11:00", 0.02)]);
  await app.create(["a.jpg", "b.jpg"]);
  await app.tap("Edit card");
  await app.tap("Cells", "tab");
  for (const cell of ["distance", "duration", "elevationRange"])
    await expect(app.id(`cell-${cell}`)).toBeDisabled();
  await expect(app.id("cell-distance")).toContainText("Needs a recording");
  await expect(app.id("cell-routeLength")).toBeEnabled();
});

test("11. render failure", async ({ app }) => {
  await app.open({ switches: { offline: true } });
  await app.create(samples("lisbon", 1, 2));
  const before = await app.cardFile();
  await app.set("fail-renders", true);
  await app.tap("Add a note");
  await app.control("Note", "textbox").fill("Never saved");
  await app.tap("Save");
  await expect(app.text("Couldn't update card; previous version kept.")).toBeVisible();
  await expect(app.control("Note", "textbox")).toHaveValue("Never saved");
  await app.tap("Cancel");
  await app.tap("Discard");
  expect((await app.cardFile()).equals(before)).toBe(true);
  await expect(app.id("outing-note")).toHaveText("Add a note");
});

test("12. clear data", async ({ app }) => {
  await app.open();
  for (const number of [1, 2]) {
    await app.create(samples("lisbon", number));
    await app.tap("Back");
  }
  await expect(app.id("outing-tile")).toHaveCount(2);
  await app.set("fail-clear", true);
  await app.tap("Settings", "tab");
  await app.tap("Clear all local data");
  await app.tap("Clear data");
  await app.tap("Retry");
  await expect(app.text("All local data is cleared.")).toBeVisible();
  await app.tap("Home", "tab");
  await expect(app.text("No outings yet")).toBeVisible();
  expect(await app.page.evaluate(() => window.ambletDev.listFiles())).toEqual([]);
});
