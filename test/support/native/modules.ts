import { Platform } from "react-native";

export const isIos = Platform.OS === "ios";

const core = require("expo-modules-core");
const requireStockModule = core.requireNativeModule;
// jest-expo plays Expo Go unless told otherwise.
const installed = { ExpoGo: null };
core.requireNativeModule = (name) =>
  name in installed ? installed[name] : requireStockModule(name);

/** Stands in for a library's Swift or Kotlin half, so that its own JavaScript runs on top. */
export function expoModule(name, members) {
  installed[name] = Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members);
  return installed[name];
}

export function expoView(name, View) {
  const requireOtherView = core.requireNativeViewManager;
  core.requireNativeViewManager = (wanted, ...rest) =>
    wanted === name ? View : requireOtherView(wanted, ...rest);
}

/** An object whose fields go back to `initial()` before each test. */
export function freshEachTest(initial, methods = {}) {
  const state = { ...initial(), ...methods };
  beforeEach(() => void Object.assign(state, initial()));
  return state;
}

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

export const never = () => new Promise(() => {});

export const permissionReply = (status) => ({
  status,
  granted: status === "granted",
  canAskAgain: !isIos || status !== "denied",
  expires: "never",
});
