import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

function installedChromium(): string {
  const found = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)),
    )
    .find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM_PATH to where it is.");
  return found;
}

/** Drives the machine's own Chromium; nothing downloads a browser. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? installedChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--no-first-run",
  ],
};

/** Wide enough for the control panel, and tall enough for the largest phone frame. */
export const viewport = { width: 1100, height: 1000 };
