const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const standIns = {
  regex: "^(\\.\\./)+(dev|test)/",
  message: "Stand-ins are handed in by dev/ and test/; the app never imports them.",
};
const adapters = {
  regex: "(^|/)device/",
  message: "Only index.ts imports the device adapters.",
};
const phoneOnly = {
  regex:
    "^(expo-(media-library|location|task-manager|iap|file-system|sharing|image-picker|localization)|react-native-(maps|view-shot)|@react-native-community/netinfo)(/|$)",
  message: "Phone-only modules belong in src/services/device/.",
};
const impure = {
  regex: "^(react|expo|@expo|zustand|@tanstack|@/(?!outing/|card/|utils/))",
  message: "outing/ and card/ hold pure rules: no React, Expo or database code.",
};
const legacyMedia = [
  { name: "expo-media-library/legacy", message: "Use the class API." },
  {
    name: "expo-media-library",
    importNames: [
      "getAssetsAsync",
      "getAssetInfoAsync",
      "saveToLibraryAsync",
      "presentPermissionsPickerAsync",
    ],
    message: "These type-check but always throw. Use the class API.",
  },
];

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { paths: legacyMedia, patterns }] },
});

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/", "coverage/"] },
  expo,
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["{src,dev,scripts,config}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    // jest.mock factories can only load their modules with require.
    files: ["test/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbid(["src/**"], standIns, adapters, phoneOnly),
  forbid(["src/services/device/**"], standIns),
  forbid(["src/{outing,card,utils}/**"], standIns, impure),
  forbid(["dev/**"], adapters),
]);
