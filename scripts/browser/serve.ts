import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import type { Browser } from "@playwright/test";
import sirv from "sirv";

import { viewport } from "./chromium";
import { drive, type Opening } from "./driver";

/** Serves a web build on this machine until the script ends, and resolves to its address. */
export async function serve(folder: string): Promise<string> {
  const server = createServer(sirv(folder, { single: true, maxAge: 3600 })).listen(0, "127.0.0.1");
  await once(server.unref(), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Opens the app as a fresh install. */
export async function openFresh(
  browser: Browser,
  baseURL: string,
  opening?: Opening,
  deviceScaleFactor = 1,
) {
  const context = await browser.newContext({
    baseURL,
    viewport,
    deviceScaleFactor,
    locale: "en-GB",
    timezoneId: "Europe/Lisbon",
  });
  const app = drive(await context.newPage());
  await app.open(opening);
  return app;
}
