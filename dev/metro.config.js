const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push("wasm");
// The app lies outside this workspace, so Fast Refresh would miss its changes.
config.watchFolders.push(path.resolve(__dirname, "../src"));

module.exports = config;
