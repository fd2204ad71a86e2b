import { chromium } from "@playwright/test";
import sharp from "sharp";

import { launchOptions } from "./browser/chromium";
import { samples } from "./browser/driver";
import { openFresh, serve } from "./browser/serve";
import { palette } from "@/theme/tokens";

const CARDS = [
  {
    photos: samples("kyoto", 10, 8, 4),
    note: "Two days of maples and lanterns.",
    choices: ["Magazine"],
    layout: "Hero + 2",
  },
  {
    photos: samples("amsterdam", 10, 5),
    note: "Blossom along every canal.",
    choices: ["Frosted"],
    layout: "Split",
  },
  {
    photos: samples("amsterdam", 8, 6, 3, 2, 1),
    note: "Market first, then coffee.",
    choices: ["Postcard"],
    layout: "Hero + grid",
  },
  {
    photos: samples("lisbon", 10, 6, 1),
    note: "Up with the tram, down with the sun.",
    choices: [],
    layout: "Trio",
  },
];

async function saveRow(pictures: Buffer[], name: string) {
  const join = { across: pictures.length, shim: 40, background: palette.ground };
  const row = await sharp(pictures, { join }).png().toBuffer();
  await sharp(row).resize(1800).jpeg({ quality: 84 }).toFile(`docs/images/${name}.jpg`);
}

/** The README's pictures, made by using the web build with the sample photos. */
async function main() {
  const browser = await chromium.launch(launchOptions);
  const app = await openFresh(browser, await serve("dev/dist"), { pro: true }, 2);
  const shoot = () => app.page.waitForTimeout(1500).then(() => app.id("dev-phone").screenshot());
  const cards: Buffer[] = [];
  const editors: Buffer[] = [];

  for (const { photos, note, choices, layout } of CARDS) {
    await app.create(photos);
    await app.tap("Add a note");
    await app.control("Note", "textbox").fill(note);
    await app.tap("Style", "tab");
    for (const choice of choices) await app.tap(choice, "radio");
    await app.tap("Layout", "tab");
    await app.tap(layout, "radio");
    editors.push(await shoot());
    await app.finish("Save");
    cards.unshift(await app.cardFile());
    await app.tap("Back");
  }

  const home = await shoot();
  await app.tap("Create from Photos");
  await app.page.getByRole("button", { name: "Select day" }).first().click();
  const picker = await shoot();
  await app.tap("Next");
  await saveRow([home, picker, await shoot(), ...editors.slice(-1)], "screens");
  await saveRow(cards, "cards");
  await browser.close();
}

void main();
