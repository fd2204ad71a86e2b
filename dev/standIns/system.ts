import manifest from "../../package.json";
import { notify } from "../state/activity";
import { switches, useSwitches } from "../state/switches";
import type { SystemLocale, SystemSettings } from "@/services/contracts/system";
import { createSignal, nextSignal } from "@/utils/signal";

export const foreground = createSignal();

// Changing a switch stands for a visit to the phone's settings.
useSwitches.subscribe(() => foreground.emit());
document.addEventListener("visibilitychange", () => {
  if (!document.hidden) foreground.emit();
});

function parseLocale(tag: string): SystemLocale[] {
  try {
    const { language, script = null, region = null } = new Intl.Locale(tag);
    return [{ languageCode: language, languageScriptCode: script, languageRegionCode: region }];
  } catch {
    // Chromium on Linux can report a POSIX name such as "en-US@posix".
    return [];
  }
}

export const system: SystemSettings = {
  appVersion: manifest.version,
  locales() {
    const { language } = switches();
    return (language === "browser" ? navigator.languages : [language]).flatMap(parseLocale);
  },
  uses24HourClock: () => true,
  openSettings: async () =>
    notify("settings-opened", "The app opened Settings. Change its access with these switches."),
  onForeground: foreground.subscribe,
  whenInFront: async () => {
    if (document.hidden) await nextSignal(foreground.subscribe);
  },
};
