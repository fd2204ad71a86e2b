import type { Unsubscribe } from "@/utils/signal";

export type SystemLocale = {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
};

export interface SystemSettings {
  readonly appVersion: string;
  /** The user's languages, most preferred first. */
  locales(): SystemLocale[];
  uses24HourClock(): boolean;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Fires on each return to the app, when language, permissions or purchases may have changed. */
  onForeground(listener: () => void): Unsubscribe;
  /** Resolves at once, or on the next return to the app. */
  whenInFront(): Promise<void>;
}

export interface Connectivity {
  /** Unknown counts as online. */
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

export interface Clock {
  now(): number;
  /** The phone's UTC offset at an instant, in minutes east. */
  offsetMinAt(at: number): number;
}
