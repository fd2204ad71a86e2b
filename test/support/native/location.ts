import { AppState } from "react-native";

import { expoModule, freshEachTest, isIos, nativeError, never, permissionReply } from "./modules";
import { phone } from "./system";

const TASK_EVENT = "TaskManager.executeTask";
/** On iOS the task measures altitude from the ellipsoid, and the watcher from sea level. */
const GEOID_M = isIos ? 37 : 0;

const running = new Map();
let events = 0;

function reading({ t, lat, lon, accuracyM = 8, altitudeM }, zeroM) {
  const known = altitudeM !== undefined;
  return {
    timestamp: isIos ? t + 0.271 : t,
    ...(!isIos && { mocked: false }),
    coords: {
      ...{ latitude: lat, longitude: lon, accuracy: accuracyM, heading: 0, speed: 1.4 },
      altitude: known ? altitudeM - zeroM : 0,
      altitudeAccuracy: known ? 4 : isIos ? -1 : 0,
    },
  };
}

const runTask = (data, error) =>
  new Promise((finished) => {
    if (!gps.task) return finished();
    const executionInfo = { eventId: String(++events), taskName: gps.task.name };
    running.set(executionInfo.eventId, finished);
    tasks.emit(TASK_EVENT, { data, error, executionInfo });
  });

export const gps = freshEachTest(
  () => ({
    enabled: true,
    /** "precise", "approximate", "none", or null before the first prompt. */
    access: null,
    answer: "precise",
    watcherFails: false,
    /** The registered task's name and options. Set it to play one left over from a kill. */
    task: null,
    watchers: new Map(),
  }),
  {
    isOn: () => gps.task !== null || gps.watchers.size > 0,
    /** A fix is { t, lat, lon, accuracyM?, altitudeM? }. */
    toWatcher(fix) {
      for (const watchId of gps.watchers.keys()) {
        native.emit("Expo.locationChanged", { watchId, location: reading(fix, GEOID_M) });
      }
    },
    /** Resolves once the task has finished. */
    toTask: (fixes) => runTask({ locations: fixes.map((fix) => reading(fix, 0)) }, null),
    failTask: (code) => runTask({}, { code, message: `Error Domain=kCLErrorDomain Code=${code}` }),
    killWatchers() {
      for (const watchId of [...gps.watchers.keys()]) {
        gps.watchers.delete(watchId);
        native.emit("Expo.locationError", { watchId, reason: "Cannot obtain current location" });
      }
    },
  },
);

export const geocoder = freshEachTest(
  () => ({
    /** In expo-location's field names; null for no result. */
    address: { name: "Nishiyama Park", city: "Sabae" },
    stalls: false,
    calls: 0,
  }),
  {
    async ask() {
      geocoder.calls++;
      if (geocoder.stalls) await never();
      if (!phone.online) throw nativeError(isIos ? "ERR_GEOCODING_NETWORK" : "ERR_UNEXPECTED");
      const fields = "name streetNumber street district city subregion region postalCode";
      const blank = Object.fromEntries(fields.split(" ").map((field) => [field, null]));
      return geocoder.address ? [{ ...blank, ...geocoder.address }] : [];
    },
  },
);

const isGranted = () => ["precise", "approximate"].includes(gps.access) && (gps.enabled || !isIos);

function requirePermission() {
  if (!isGranted()) throw nativeError("ERR_LOCATION_UNAUTHORIZED");
}

async function getForegroundPermissionsAsync() {
  const rough = gps.access === "approximate";
  const reply = permissionReply(isGranted() ? "granted" : gps.access ? "denied" : "undetermined");
  const ios = { scope: isGranted() ? "whenInUse" : "none", accuracy: rough ? "reduced" : "full" };
  const android = { accuracy: rough ? "coarse" : isGranted() ? "fine" : "none" };
  return isIos ? { ...reply, ios } : { ...reply, android };
}

const native = expoModule("ExpoLocation", {
  getForegroundPermissionsAsync,
  async requestForegroundPermissionsAsync() {
    // iOS asks only once.
    if (!isIos || !gps.access) {
      phone.prompts.push("location");
      gps.access = gps.answer;
    }
    return getForegroundPermissionsAsync();
  },
  hasServicesEnabledAsync: async () => gps.enabled,
  async watchPositionImplAsync(watchId, options) {
    requirePermission();
    if (gps.watcherFails) throw nativeError("ERR_LOCATION_REQUEST_REJECTED");
    gps.watchers.set(watchId, options);
  },
  removeWatchAsync: async (watchId) => void gps.watchers.delete(watchId),
  async startLocationUpdatesAsync(name, options) {
    requirePermission();
    if (!isIos && AppState.currentState !== "active") {
      throw nativeError("ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED");
    }
    gps.task = { name, options };
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.task?.name === name,
  async stopLocationUpdatesAsync(name) {
    if (gps.task?.name !== name) throw nativeError("E_TASK_NOT_FOUND");
    gps.task = null;
  },
  async reverseGeocodeAsync() {
    if (!isIos) requirePermission();
    return geocoder.ask();
  },
});

const tasks = expoModule("ExpoTaskManager", {
  EVENT_NAME: TASK_EVENT,
  notifyTaskFinishedAsync: async (_, { eventId }) => running.get(eventId)(),
  unregisterTaskAsync: async () => void (gps.task = null),
});
