import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-task-manager always declares the "fetch" mode, and App Review rejects unused ones. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    const { modResults } = plist;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return plist;
  });
