import * as Location from "expo-location";
import pLimit from "p-limit";
import { PermissionsAndroid } from "react-native";

import type { Fix, LocationAccess, LocationRequest, LocationService } from "../contracts/location";
import { isAndroidFrom } from "./androidVersion";
import { system } from "./system";
import { palette } from "@/theme/tokens";

export const LOCATION_TASK = "amblet-recording";

const REWATCH_DELAY_MS = 2000;
const PACE = { accuracy: Location.Accuracy.Highest, timeInterval: 2000 };

const inTurn = pLimit(1);
let current: LocationRequest | undefined;
let watcher: Location.LocationSubscription | undefined;
let rewatchTimer: ReturnType<typeof setTimeout> | undefined;

/** A new object for each start. None after a stop, or when the system alone woke the app. */
export const currentRequest = () => current;

export const fixFrom = ({ timestamp, coords }: Location.LocationObject): Fix => ({
  t: timestamp,
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  // An unknown altitude still comes as a number.
  altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
});

async function currentAccess(): Promise<LocationAccess> {
  // First, since iOS reports every app as refused while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return "refused";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "granted";
}

function unwatch() {
  clearTimeout(rewatchTimer);
  watcher?.remove();
  watcher = undefined;
}

/** The watcher serves the screen at once, where the task's fixes can come minutes late. */
async function watch(request: LocationRequest) {
  if (current !== request) return;
  unwatch();
  watcher = await Location.watchPositionAsync(
    // With a distance filter, someone standing still may never get a second, better fix.
    { ...PACE, distanceInterval: 0, mayShowUserSettingsDialog: false },
    // Altitudes come from the task alone: on iOS the two measure from different zeros.
    (reading) => void request.onFixes([{ ...fixFrom(reading), altitudeM: null }]),
    () => {
      rewatchSoon(request);
      request.onTrouble();
    },
  );
}

/** On iOS any error, however brief, ends a watcher for good. */
function rewatchSoon(request: LocationRequest) {
  rewatchTimer = setTimeout(() => {
    inTurn(watch, request).catch(() => rewatchSoon(request));
  }, REWATCH_DELAY_MS);
}

async function turnOff() {
  unwatch();
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  }
}

async function turnOn(request: LocationRequest) {
  if (current !== request) return;
  try {
    await Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...PACE,
      distanceInterval: 5,
      activityType: Location.ActivityType.Fitness,
      // Natively this defaults to true, and a café stop would end the track.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: request.notice.title,
        notificationBody: request.notice.body,
        notificationColor: palette.accent,
      },
    });
    await watch(request);
  } catch (error) {
    await turnOff();
    throw error;
  }
}

export const location: LocationService = {
  currentAccess,

  async requestAccess() {
    const before = await currentAccess();
    // Asked again, Android offers to make an approximate grant precise.
    if (before === "refused" || before === "approximate") {
      await Location.requestForegroundPermissionsAsync();
    }
    const access = await currentAccess();
    // Without this the recording's notification is hidden. A refusal does not stop the walk.
    if (access === "granted" && isAndroidFrom(13)) {
      await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
    }
    return access;
  },

  async start(request) {
    const own = { ...request };
    current = own;
    // "While using" permission only covers updates that begin with the app in front.
    await system.whenInFront();
    await inTurn(turnOn, own);
  },

  stop() {
    current = undefined;
    return inTurn(turnOff);
  },
};
