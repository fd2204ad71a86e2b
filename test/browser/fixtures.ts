import { test as base, expect } from "@playwright/test";
import sharp from "sharp";

import { drive, type Driver } from "../../scripts/browser/driver";

/** Every test also holds that the console stays clean and no request leaves the app's own server. */
export const test = base.extend<{ app: Driver }>({
  app: async ({ page, context, baseURL }, provide) => {
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.stack));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) complaints.push(message.text());
    });
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL) complaints.push(`Request to ${origin}`);
    });
    await provide(drive(page));
    expect(complaints).toEqual([]);
  },
});

/** The mean difference between two pictures, from 0 to 255, whatever their sizes. */
export async function difference(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) =>
      sharp(picture).resize(90, 120, { fit: "fill" }).removeAlpha().raw().toBuffer(),
    ),
  );
  return a.reduce((total, value, index) => total + Math.abs(value - b[index]), 0) / a.length;
}

export async function drag(locator, dx, dy) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 10 });
  await mouse.up();
}

export { expect };
export { samples } from "../../scripts/browser/driver";
export { makePhoto } from "../../scripts/browser/makePhoto";
