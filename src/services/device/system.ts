import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Linking } from "react-native";

import type { SystemSettings } from "../contracts/system";
import { nextSignal } from "@/utils/signal";

export const system: SystemSettings = {
  appVersion: Constants.expoConfig?.version ?? "",
  locales: getLocales,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  openSettings: () => Linking.openSettings(),
  onForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
  whenInFront: async () => {
    if (AppState.currentState !== "active") await nextSignal(system.onForeground);
  },
};
