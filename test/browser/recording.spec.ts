import { expect, makePhoto, test } from "./fixtures";

async function start(app) {
  await app.tap("Start outing");
  await expect(app.id("live-distance")).toBeVisible();
}

test("a reload in the middle of a walk loses nothing, and the walk can be resumed", async ({
  app,
}) => {
  await app.open();
  await start(app);
  await app.page.evaluate(() => window.ambletDev.deliverFixes(40));
  await expect(app.id("live-distance")).not.toHaveText("0.00 km");
  const distance = await app.id("live-distance").textContent();
  await app.tap("Back");
  await expect(app.control(/^Outing in progress/)).toContainText(distance);
  await expect(app.control("Start outing")).toHaveCount(0);

  await app.page.reload();
  await expect(app.control(/^Your outing was interrupted/)).toContainText(distance);
  await app.tap("Resume");
  await app.press("play-walk");
  await expect(app.id("live-distance")).toHaveText("1.00 km");
  await app.page.reload();
  await app.tap("Finish");
  await app.tap("Skip");
  await expect(app.id("stat-duration")).toHaveText("12:00");
  await expect(app.cardImage).toBeVisible();
});

test("after End, the photos taken during the walk are on top and go on its card", async ({
  app,
}) => {
  await app.open();
  const soon = new Date(Date.now() + 6 * 60_000).toLocaleString("sv", {
    timeZone: "America/Los_Angeles",
  });
  await app.stock([
    await makePhoto("later.jpg", { time: "2099:01:01 10:00:00" }),
    await makePhoto("during.jpg", { time: soon.replaceAll("-", ":") }),
  ]);
  await start(app);
  await app.press("play-walk");
  await app.tap("End");
  await app.tap("End outing");
  await expect(app.text("During your walk")).toBeVisible();
  await app.tap("Select all");
  await app.choose([]);
  expect(await app.stops()).toEqual(["during.jpg"]);
  await app.finish("Continue");
  await expect(app.id("stat-photos")).toHaveText("1");
  await app.tap("Back");
  await expect(app.id("outing-tile")).toHaveCount(1);
});

test("a very short walk can be discarded", async ({ app }) => {
  await app.open();
  await start(app);
  await app.tap("End");
  await expect(app.control("Keep")).toBeVisible();
  await app.tap("Discard");
  await expect(app.control("Start outing")).toBeVisible();
  await expect(app.text("No outings yet")).toBeVisible();
  await expect(app.id("dev-location-state")).toHaveText("off");
});

test("each reason for not starting is named, and a failed start can be retried or cancelled", async ({
  app,
}) => {
  await app.open();
  for (const [access, message] of [
    ["approximate", "Turn on Precise Location"],
    ["off", "Location is switched off"],
  ]) {
    await app.set("location-access", access);
    await app.tap("Start outing");
    await expect(app.control(message, "heading")).toBeVisible();
    await app.tap("Cancel");
  }
  await app.set("location-access", "granted");
  await app.set("fail-start", true);
  await app.set("no-fix", true);
  await app.tap("Start outing");
  await app.tap("Retry");
  await expect(app.id("dev-location-state")).toHaveText("on");
  await app.tap("Cancel");
  await expect(app.id("dev-location-state")).toHaveText("off");
  await expect(app.control("Start outing")).toBeVisible();
});

test("a permission granted or withdrawn in Settings shows on the return to the app", async ({
  app,
}) => {
  await app.open({ switches: { "location-access": "refused" } });
  await app.tap("Start outing");
  await app.tap("Open Settings");
  await app.set("location-access", "granted");
  await expect(app.text("Ready when you are")).toBeVisible();
  await start(app);
  await app.tap("Back");
  await app.set("location-access", "off");
  await expect(app.control(/^Location is switched off/)).toBeVisible();
});
