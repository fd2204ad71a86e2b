import { Platform } from "react-native";

const API_LEVELS = { 10: 29, 11: 30, 13: 33 };

export const isAndroidFrom = (release: keyof typeof API_LEVELS) =>
  Platform.OS === "android" && Platform.Version >= API_LEVELS[release];
