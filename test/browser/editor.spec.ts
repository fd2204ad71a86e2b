import sharp from "sharp";

import { difference, drag, expect, makePhoto, samples, test } from "./fixtures";

const order = (app) =>
  app.id(/^order-/).evaluateAll((all) => all.map((each) => each.dataset.testid.match(/\d+/)[0]));

for (const choices of [
  ["Polaroid"],
  ["Postcard", "Mono"],
  ["Magazine", "Frosted", "Warm"],
  ["Translucent", "Mono"],
]) {
  test(`the saved image matches the preview: ${choices.join(", ")}`, async ({ app }) => {
    await app.open({ pro: true });
    await app.create(samples("lisbon", 1, 3, 6, 9));
    const unedited = await app.cardFile();
    await app.tap("Add a note");
    await app.control("Note", "textbox").fill("Trams and tiles.\n坂の多い街。\n".repeat(2));
    await app.tap("Style", "tab");
    for (const name of choices) await app.tap(name, "radio");
    const preview = app.id("card-preview");
    await expect(preview.locator("img, image")).toHaveCount(
      /Frosted|Translucent/.test(choices.join()) ? 6 : 5,
    );
    if (choices.includes("Mono")) await expect(preview.locator("img")).toHaveCount(1);
    const seen = await preview.screenshot();
    await app.finish("Save");
    await expect.poll(async () => difference(seen, await app.cardFile())).toBeLessThan(6);
    expect(await difference(seen, unedited)).toBeGreaterThan(10);
  });
}

test("the longest words fit on the card, whole and at 24 px or more", async ({ app }) => {
  await app.open({ pro: true });
  await app.create(samples("lisbon", 1, 2, 3, 4, 5, 6));
  await app.tap("Edit card");
  await app.tap("Style", "tab");
  await app.tap("Postcard", "radio");
  await app.tap("Words", "tab");
  await app.control("Title", "textbox").fill("題".repeat(40));
  for (let number = 1; number <= 6; number++)
    await app.control(`Place name ${number}`, "textbox").fill(`${number}`.padEnd(60, "W"));

  const breaks = "a\n".repeat(5);
  for (const note of [
    "word ".repeat(55) + "last.",
    "漢".repeat(280),
    breaks + "🌸".repeat(270),
    breaks + "W".repeat(270),
  ]) {
    await app.control("Note", "textbox").fill(note);
    const shown = app.id("card-preview").getByTestId("card-note");
    await expect(shown).toHaveText(note);
    const fit = await app.id("card-preview").evaluate((card) => {
      const text = card.querySelector("[data-testid=card-note]");
      const edge = card.getBoundingClientRect();
      const boxes = [...card.querySelectorAll("[dir=auto]")].map((each) =>
        each.getBoundingClientRect(),
      );
      return {
        size: parseFloat(getComputedStyle(text).fontSize) >= 24,
        whole: text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight + 2,
        inside: boxes.every(({ right, bottom }) => right < edge.right && bottom < edge.bottom),
      };
    });
    expect(fit).toEqual({ size: true, whole: true, inside: true });
  }

  await app.control("Note", "textbox").fill("x".repeat(281));
  await app.tap("Save");
  await expect(app.text("Too long: the limit is 280 characters.")).toBeVisible();
  const markup = `"'); DROP TABLE card; <img src=x onerror=alert(1)> {{name}} $t(a) &amp;`;
  await app.control("Note", "textbox").fill(markup);
  await app.finish("Save");
  await expect(app.id("outing-note")).toHaveText(markup);
});

test("C1: a photo stored on its side is upright on the card, and its crop is what was dragged to", async ({
  app,
}) => {
  const halves = Buffer.from(
    '<svg width="800" height="600"><rect width="800" height="600" fill="#00f"/><rect width="400" height="600" fill="#f00"/></svg>',
  );
  await app.open();
  await app.stock([
    await makePhoto("turned.jpg", { from: halves, size: [800, 600], orientation: 6 }),
  ]);
  await app.create(["turned.jpg"]);
  async function colours() {
    const pixels = await sharp(await app.cardFile())
      .raw()
      .toBuffer();
    return [
      [300, 100],
      [780, 100],
      [300, 900],
    ].map(([x, y]) => (pixels[(y * 1080 + x) * 3] > 128 ? "red" : "blue"));
  }
  expect(await colours()).toEqual(["red", "red", "blue"]);

  await app.tap("Edit card");
  await app.tap("Crop");
  await app.control("Zoom in").click({ clickCount: 6 });
  await expect(app.text("Zoom 250%")).toBeVisible();
  for (let pull = 0; pull < 3; pull++) await drag(app.id("crop-stage"), 0, -250);
  await app.tap("Done");
  await app.finish("Save");
  await expect.poll(colours).toEqual(["blue", "blue", "blue"]);
});

test("photos are reordered by dragging and by buttons, and a hero layout leads with the main one", async ({
  app,
}) => {
  await app.open({ pro: true });
  await app.create(samples("lisbon", 1, 2, 3));
  await app.tap("Edit card");
  await drag(app.id("order-lisbon-01.jpg"), 160, 0);
  await expect.poll(() => order(app)).toEqual(["02", "03", "01"]);
  await app.id("order-lisbon-03.jpg").click();
  await app.tap("Later");
  await app.tap("Make main");
  await app.tap("Layout", "tab");
  await app.tap("Hero + 2", "radio");
  await app.tap("Cancel");
  await app.tap("Keep editing");
  await app.finish("Save");
  await app.tap("Edit card");
  await expect.poll(() => order(app)).toEqual(["03", "02", "01"]);
});

test("C4: with a photo gone, the card and path still show, and the photo can be replaced", async ({
  app,
}) => {
  await app.open();
  await app.create(samples("lisbon", 1, 4, 5, 6, 7));
  await app.set("photo-access", "refused");
  await expect(app.control("Open Settings")).toBeVisible();
  await app.set("photo-access", "limited");
  await expect(app.id("strip-lisbon-01.jpg")).toContainText("Unavailable");
  await expect(app.cardImage).toBeVisible();
  await app.tap("Edit card");
  await app.tap("Save");
  await expect(app.text(/Replace or remove/)).toBeVisible();
  await app.tap("Replace");
  await app.id("pick-lisbon-04.jpg").click();
  expect(await order(app)).toEqual(["04", "05", "07"]);
  await app.finish("Save");
});

test("a full disk keeps the draft, and Cancel during the retried save loses nothing", async ({
  app,
}) => {
  await app.open();
  await app.create(samples("lisbon", 1, 2, 3));
  await app.tap("Add a note");
  await app.control("Note", "textbox").fill("Worth keeping");
  await app.set("disk-full", true);
  await app.tap("Save");
  await expect(app.text("Couldn't update card; previous version kept.")).toBeVisible();
  await app.set("disk-full", false);
  const cancel = await app.control("Cancel").elementHandle();
  await app.control("Retry").evaluate((retry, leave) => {
    retry.click();
    setTimeout(() => leave.click(), 30);
  }, cancel);
  await expect(app.id("outing-note")).toHaveText("Worth keeping");
  await expect.poll(() => app.page.evaluate(() => window.ambletDev.listFiles())).toHaveLength(2);
  await expect.poll(() => app.page.evaluate(() => window.ambletDev.countTemporary())).toBe(0);
});
