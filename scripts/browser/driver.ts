import { expect, type Page } from "@playwright/test";

type Files = Parameters<Page["setInputFiles"]>[1];
type Role = Parameters<Page["getByRole"]>[0];

export type Opening = { switches?: Record<string, string | boolean>; pro?: boolean; path?: string };

const PATIENCE = { timeout: 120_000 };

/** Uses the app and its control panel as a person would, for tests, benchmarks and screenshots. */
export function drive(page: Page) {
  let tappedAt = 0;
  // Screens further down the stack stay in the page, hidden.
  const id = (testId: string | RegExp) => page.getByTestId(testId).filter({ visible: true });
  const text = (words: string | RegExp) =>
    page.getByText(words, { exact: true }).filter({ visible: true });
  const control = (name: string | RegExp, role: Role = "button") =>
    page.getByRole(role, { name, exact: true }).last();
  const panelIdle = () => expect(page.getByTestId("dev-busy")).toHaveCount(0, PATIENCE);
  const cardImage = id("card-image").locator("img").last();

  /** Never so soon after the last that the app would take the two for a double tap. */
  async function tap(name: string | RegExp, role?: Role) {
    await page.waitForTimeout(Math.max(tappedAt + 330 - Date.now(), 0));
    await control(name, role).click();
    tappedAt = Date.now();
  }

  async function press(name: string) {
    await id(`dev-${name}`).click();
    await panelIdle();
  }

  async function choose(names: readonly string[]) {
    for (const name of names) await id(`photo-${name}`).click();
    await tap("Next");
    await control("Continue").waitFor();
  }

  async function finish(button: "Continue" | "Save") {
    await tap(button);
    await expect(control("Share")).toBeEnabled(PATIENCE);
    await page.waitForURL(/outing\/[\w-]+$/);
  }

  return {
    page,
    id,
    text,
    control,
    tap,
    press,
    choose,
    finish,
    cardImage,
    async open({ switches = {}, pro = false, path = "/" }: Opening = {}) {
      const seeds = {
        "amblet-dev": { pace: "paused", ...switches },
        "amblet-dev-phone": pro ? { purchase: "owned", hasReceipt: true } : {},
      };
      await page.addInitScript((values) => {
        for (const [key, value] of Object.entries(values))
          localStorage[key] ??= JSON.stringify(value);
      }, seeds);
      await page.goto(path);
    },
    async set(name: string, value: string | boolean) {
      const input = id(`dev-${name}`);
      await (typeof value === "boolean" ? input.setChecked(value) : input.selectOption(value));
    },
    /** Leaves only these in the photo library. */
    async stock(files: Files) {
      await press("clear-photos");
      await page.getByTestId("dev-add-photos").setInputFiles(files);
      await panelIdle();
    },
    async create(names: readonly string[]) {
      await tap("Create from Photos");
      await choose(names);
      await finish("Continue");
    },
    /** The file names in the review list, from the top. */
    stops: () =>
      id(/^stop-/).evaluateAll((rows) =>
        rows.map((row) => row.dataset.testid?.slice("stop-".length)),
      ),
    /** The JPEG that Outing detail is showing. */
    async cardFile() {
      const read = async (image: HTMLImageElement) =>
        new Uint8Array(await (await fetch(image.src)).arrayBuffer());
      return Buffer.from(await cardImage.evaluate(read));
    },
  };
}

export type Driver = ReturnType<typeof drive>;

/** The file names of some of a sample walk's photos. */
export const samples = (walk: string, ...numbers: number[]) =>
  numbers.map((number) => `${walk}-${String(number).padStart(2, "0")}.jpg`);
