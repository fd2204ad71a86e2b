import { createStoredState } from "./storedState";
import type { Unsubscribe } from "@/utils/signal";

/** Each choice's values, with their labels in the panel. */
export const CHOICES = {
  size: { "320x568": "320 × 568", "390x844": "390 × 844", "430x932": "430 × 932" },
  language: {
    browser: "As the browser",
    en: "English",
    "zh-Hans": "简体中文",
    "zh-Hant": "繁體中文",
    ja: "日本語",
  },
  "photo-access": {
    full: "Full",
    limited: "Limited",
    refused: "Refused",
    "no-positions": "Positions hidden",
  },
  "library-size": { "100": "100 photos", "50000": "50,000 photos", own: "Samples and added" },
  "location-access": {
    granted: "Granted",
    refused: "Refused",
    approximate: "Approximate",
    off: "Location is off",
  },
  pace: { paused: "Paused", walking: "Walking", fast: "Fast (30×)" },
  store: {
    grants: "Grants",
    refuses: "Refuses",
    cancels: "Is cancelled",
    stalls: "Stalls",
    pending: "Leaves pending",
  },
  "diary-size": { "10": "10 outings", "2000": "2,000 outings", walks: "The sample walks" },
} as const;

const FLAGS = {
  offline: false,
  "no-fix": false,
  "fail-start": false,
  "fail-renders": false,
  "fail-clear": false,
  "disk-full": false,
  "slow-names": false,
  "refuse-save": false,
};

export type ChoiceName = keyof typeof CHOICES;
export type FlagName = keyof typeof FLAGS;
export type Switches = typeof FLAGS & { [Name in ChoiceName]: keyof (typeof CHOICES)[Name] };

export const useSwitches = createStoredState<Switches>("amblet-dev", {
  ...FLAGS,
  size: "390x844",
  language: "browser",
  "photo-access": "full",
  "library-size": "own",
  "location-access": "granted",
  pace: "walking",
  store: "grants",
  "diary-size": "walks",
});

export const switches = useSwitches.getState;

export const onSwitch = (names: readonly (keyof Switches)[], listener: () => void): Unsubscribe =>
  useSwitches.subscribe((now, before) => {
    if (names.some((name) => now[name] !== before[name])) listener();
  });

/** Throws if the flag is on, and turns it off so that a retry succeeds. */
export function failOnce(name: "fail-start" | "fail-clear") {
  if (!switches()[name]) return;
  useSwitches.setState({ [name]: false });
  throw new Error(`The ${name} switch was on`);
}
