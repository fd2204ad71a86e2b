import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Maps } from "../../contracts/maps";
import { PlatformMap } from "./PlatformMap";
import { Backstage, snapshot } from "./snapshots";
import { PlainMap } from "@/components/map/PlainMap";

// Mounting a Google map in a build with no key crashes the app.
const hasMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const maps: Maps = {
  LiveMap: hasMap ? PlatformMap : PlainMap,
  snapshot: hasMap ? snapshot : () => Promise.reject(new Error("This build has no Maps key")),
  Backstage,
  credit: Platform.OS === "ios" ? "Apple Maps" : "Google Maps",
};
