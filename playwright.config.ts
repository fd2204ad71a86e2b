import { defineConfig } from "@playwright/test";

import { launchOptions, viewport } from "./scripts/browser/chromium";

const PORT = 4173;
// Set AMBLET_URL to test a running `npm run dev` instead of the build.
const running = process.env.AMBLET_URL;
const baseURL = running ?? `http://localhost:${PORT}`;

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    launchOptions,
    viewport,
    actionTimeout: 30_000,
    locale: "en-GB",
    // Far from every photo in the tests, so that any reliance on the phone's zone shows.
    timezoneId: "America/Los_Angeles",
    screenshot: "only-on-failure",
  },
  webServer: running
    ? undefined
    : { command: `sirv dev/dist --single --quiet --port ${PORT}`, url: baseURL },
});
