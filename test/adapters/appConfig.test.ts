import { execFileSync } from "node:child_process";
import { Platform } from "react-native";

import { permissionTexts } from "../../config/permissionTexts";

function introspect() {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const settings = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", GOOGLE_MAPS_ANDROID_KEY: "a-key" };
  const env = { ...process.env, ...settings };
  return JSON.parse(execFileSync(process.execPath, command, { env, encoding: "utf8" }));
}

test("every language has every permission text, in a form that a .strings file can hold", () => {
  expect(Object.keys(permissionTexts)).toEqual(["en", "zh-Hans", "zh-Hant", "ja"]);
  for (const texts of Object.values(permissionTexts)) {
    expect(Object.keys(texts)).toEqual(Object.keys(permissionTexts.en));
    expect(Object.values(texts).join()).not.toMatch(/["\\]/);
  }
});

// One slow command describes both builds, so only one of the two Jest projects runs it.
if (Platform.OS === "ios") {
  describe("a build", () => {
    let config, ios, manifest;

    beforeAll(() => {
      config = introspect();
      ios = config._internal.modResults.ios;
      manifest = config._internal.modResults.android.manifest.manifest;
    });

    const androidPermissions = (node) =>
      manifest["uses-permission"]
        .filter(({ $ }) => $["tools:node"] === node)
        .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
        .sort();

    test("for iOS declares only what is used", () => {
      const usages = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
      expect(Object.fromEntries(usages)).toEqual({
        ...permissionTexts.en,
        // expo-dev-client's own, which it strips from release builds.
        NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
      });
      expect(Object.keys(permissionTexts.en).sort()).toEqual([
        "NSLocationWhenInUseUsageDescription",
        "NSMotionUsageDescription",
        "NSPhotoLibraryAddUsageDescription",
        "NSPhotoLibraryUsageDescription",
      ]);
      expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
      expect(ios.infoPlist.PHPhotoLibraryPreventAutomaticLimitedAccessAlert).toBe(true);
      expect(ios.entitlements).toEqual({});
    });

    test("for Android declares only what is used", () => {
      expect(androidPermissions(undefined)).toEqual([
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "ACCESS_MEDIA_LOCATION",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "INTERNET",
        "POST_NOTIFICATIONS",
        "READ_EXTERNAL_STORAGE",
        "READ_MEDIA_IMAGES",
        "READ_MEDIA_VISUAL_USER_SELECTED",
        "RECEIVE_BOOT_COMPLETED",
        "VIBRATE",
        "WRITE_EXTERNAL_STORAGE",
        "com.android.vending.BILLING",
      ]);
      expect(androidPermissions("remove")).toEqual([
        "ACCESS_BACKGROUND_LOCATION",
        "CAMERA",
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
      ]);
    });

    test("for Android has the Maps key, a notification icon, and no backup or updates", () => {
      const [application] = manifest.application;
      const entries = application["meta-data"].map(({ $ }) => Object.values($));
      expect(Object.fromEntries(entries)).toMatchObject({
        "com.google.android.geo.API_KEY": "a-key",
        "expo.modules.location.foreground_service_icon": expect.stringContaining("@drawable/"),
        "expo.modules.updates.ENABLED": "false",
      });
      expect(config.extra.hasGoogleMapsKey).toBe(true);
      expect(application.$["android:allowBackup"]).toBe("false");
    });

    test("offers four languages, and keeps the iOS texts out of Android's resources", () => {
      expect(ios.infoPlist.CFBundleLocalizations).toEqual(Object.keys(permissionTexts));
      for (const [language, texts] of Object.entries(permissionTexts)) {
        expect(config.locales[language]).toEqual({ ios: texts, android: { app_name: "Amblet" } });
      }
    });
  });
}
