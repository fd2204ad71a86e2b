import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./fixtures";
import { tour } from "./tour";

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.describe.configure({ timeout: 400_000 });

test("axe finds nothing serious on any screen", async ({ app }) => {
  await app.open();
  await tour(app, "en", async (screen) => {
    await app.page.waitForTimeout(300);
    const { violations } = await new AxeBuilder({ page: app.page })
      .exclude("[data-testid=dev-panel]")
      .setLegacyMode()
      .analyze();
    const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        screen,
      )
      .toEqual([]);
  });
});

/** Words that run out of their box, or past the phone's sides, without an ellipsis or a scroll. */
function clippedWords() {
  const phone = document.querySelector("[data-testid=dev-phone]").getBoundingClientRect();
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll("[dir=auto]:not(input, textarea)")]
    .filter(
      (text) =>
        text.checkVisibility() && !text.closest("[aria-hidden=true]") && !scrollsSideways(text),
    )
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const spills =
        text.scrollWidth > text.clientWidth + 1 &&
        getComputedStyle(text).textOverflow !== "ellipsis";
      return spills || left < phone.left || right > phone.right;
    })
    .map((text) => text.textContent);
}

/** Leaves a screenshot of each screen in test-results, to be looked at. */
async function checkFit(app, language, testInfo) {
  let count = 10;
  await tour(app, language, async (screen) => {
    await app.page.waitForTimeout(300);
    await app.id("dev-phone").screenshot({ path: testInfo.outputPath(`${count++} ${screen}.png`) });
    expect.soft(await app.page.evaluate(clippedWords), screen).toEqual([]);
  });
}

for (const language of ["en", "zh-Hans", "zh-Hant", "ja"]) {
  for (const size of ["320x568", "430x932"]) {
    test(`every screen fits in ${language} at ${size}`, async ({ app }, testInfo) => {
      await app.open({ switches: { language, size } });
      await checkFit(app, language, testInfo);
    });
  }
}

test("every screen works with its text doubled", async ({ app }, testInfo) => {
  // A browser has no system text size. Cards, which are hidden from screen readers, ignore it.
  await app.page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.insertRule("[dir=auto]:not([aria-hidden=true] *, [role=tab] *) { zoom: 2 }");
    document.adoptedStyleSheets = [sheet];
  });
  await app.open();
  await checkFit(app, "en", testInfo);
});
