import { AppState, DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { expoModule, freshEachTest, isIos } from "./modules";

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = { version: "1.0.0", scheme: "amblet", extra: { hasGoogleMapsKey: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const connection = () => ({
  type: phone.online ? "wifi" : phone.online === null ? "unknown" : "none",
  isConnected: phone.online,
  details: {},
  ...(!isIos && { isInternetReachable: Boolean(phone.online) }),
});

export const phone = freshEachTest(
  () => ({
    online: true,
    androidApi: 35,
    /** Android's granted permissions, by short name. */
    granted: new Set(),
    /** The Android permissions that the user turns down when asked. */
    refuses: new Set(),
    /** Every permission dialog shown, in order. */
    prompts: [],
    locales: [
      {
        languageTag: "en-GB",
        languageCode: "en",
        languageScriptCode: null,
        languageRegionCode: "GB",
      },
    ],
    uses24hourClock: true,
  }),
  {
    setOnline(online) {
      phone.online = online;
      DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection());
    },
    setAppState(state) {
      AppState.currentState = state;
      DeviceEventEmitter.emit("appState.change", state);
    },
  },
);

beforeEach(() => {
  AppState.currentState = "active";
  phone.setOnline(true);
});

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener);

if (!isIos) Object.defineProperty(Platform, "Version", { get: () => phone.androidApi });

const shortName = (permission) => permission.replace("android.permission.", "");

NativeModules.PermissionsAndroid = {
  checkPermission: async (permission) => phone.granted.has(shortName(permission)),
  async requestPermission(permission) {
    const name = shortName(permission);
    if (!phone.granted.has(name)) phone.prompts.push(name);
    if (!phone.refuses.has(name)) phone.granted.add(name);
    return phone.granted.has(name) ? "granted" : "denied";
  },
};

// jest-expo defines its own with a getter.
Object.defineProperty(NativeModules, "RNCNetInfo", {
  value: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => connection(),
  },
});

expoModule("ExpoLocalization", {
  getLocales: () => phone.locales,
  getCalendars: () => [{ calendar: "gregory", uses24hourClock: phone.uses24hourClock }],
});
