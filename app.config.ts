// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { permissionTexts } from "./config/permissionTexts";
import { withoutBackgroundFetch } from "./config/withoutBackgroundFetch";
import { version } from "./package.json";
import { palette } from "./src/theme/tokens";

const NAME = "Amblet";
const APP_ID = "app.amblet.diary";
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const english = permissionTexts.en;

const config: ExpoConfig = {
  name: NAME,
  slug: "amblet",
  scheme: "amblet",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: palette.ground,
  primaryColor: palette.accent,
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, ios]) => [
      language,
      { ios, android: { app_name: NAME } },
    ]),
  ),
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Or the system would copy tracks to Google's cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palette.canvas[0],
    },
    permissions: [
      // The recording's notification.
      "android.permission.POST_NOTIFICATIONS",
      // Background fixes travel as persisted jobs; without this the first one crashes the app.
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { root: "./src/app", sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: palette.ground },
    ],
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: english.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: english.NSPhotoLibraryUsageDescription,
        savePhotosPermission: english.NSPhotoLibraryAddUsageDescription,
        granularPermissions: ["photo"],
        // Without it Android strips the position from every photo, and reports no error.
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: english.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    "expo-iap",
  ],
  experiments: { typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default withoutBackgroundFetch(config);
