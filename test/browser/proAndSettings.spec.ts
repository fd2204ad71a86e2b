import { expect, makePhoto, samples, test } from "./fixtures";

test("a purchase that is cancelled, refused, slow or pending leaves Pro as it was", async ({
  app,
}) => {
  const failure = app.text("The store couldn't complete that. Pro is unchanged.");
  await app.open({ path: "/pro", switches: { store: "cancels" } });
  await expect(app.text(/\d, once$/)).toBeVisible();
  await app.tap("Buy");
  await expect(app.control("Buy")).toBeEnabled();
  await expect(failure).toHaveCount(0);

  await app.set("store", "refuses");
  await app.tap("Buy");
  await expect(failure).toBeVisible();
  await app.set("store", "stalls");
  await app.tap("Retry");
  await expect(failure).toHaveCount(0);
  await expect(failure).toBeVisible();

  await app.set("store", "pending");
  await app.tap("Retry");
  await expect(app.text(/Your purchase is pending/)).toBeVisible();
  await app.press("approve");
  await expect(app.text("Pro is active")).toBeVisible();
});

test("after a refund a Pro card keeps its image, and editing says what it will reset", async ({
  app,
}) => {
  await app.open({ pro: true });
  await app.create(samples("lisbon", 1, 2, 3, 4, 5));
  await app.tap("Edit card");
  await app.tap("Style", "tab");
  await app.tap("Magazine", "radio");
  await app.finish("Save");
  await app.press("refund");
  await app.page.reload();
  const before = await app.cardFile();

  for (const wayIn of ["Edit card", "Edit photos"]) {
    await app.tap(wayIn);
    await expect(app.text("This card uses Pro options")).toBeVisible();
    await app.tap("Cancel");
  }
  expect((await app.cardFile()).equals(before)).toBe(true);
  await expect(app.id("stat-photos")).toHaveText("5");

  await app.tap("Edit card");
  await app.tap("Edit anyway");
  await app.tap("Style", "tab");
  await expect(app.control("Polaroid", "radio")).toBeChecked();
  await app.finish("Save");
  await expect(app.id("stat-photos")).toHaveText("3");
});

test("the cover keeps its image and title", async ({ app }) => {
  await app.open();
  await app.tap(/Edit cover$/);
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap("Choose image"),
  ]);
  await chooser.setFiles(await makePhoto("cover.jpg"));
  await app.control("Cover title", "textbox").fill("x".repeat(41));
  await app.tap("Save");
  await expect(app.text("Too long: the limit is 40 characters.")).toBeVisible();
  await app.control("Cover title", "textbox").fill("Slow miles");
  await app.tap("Save");
  await expect(app.text("No outings yet")).toBeVisible();
  await app.page.waitForURL("/");
  await app.page.reload();
  await expect(app.control("Slow miles · Edit cover").locator("img")).toBeVisible();
});

test.describe("on a phone set to Hong Kong Chinese", () => {
  test.use({ locale: "zh-HK" });

  test("the app is in Traditional Chinese, and follows a change of language", async ({ app }) => {
    await app.open();
    await expect(app.control("從照片建立")).toBeVisible();
    await app.set("language", "ja");
    await expect(app.control("写真から作成")).toBeVisible();
  });
});
