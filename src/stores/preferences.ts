import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { MAP_MODES, type MapMode } from "@/services/contracts/maps";
import { quietly } from "@/utils/quietly";

const MAP_MODE_KEY = "mapMode";

/** Small settings, which a restored phone may lack: nothing here is worth an error. */
export const usePreferences = create<{ mapMode: MapMode }>(() => ({ mapMode: "default" }));

export async function loadPreferences() {
  const stored = await quietly(AsyncStorage.getItem(MAP_MODE_KEY));
  usePreferences.setState({ mapMode: MAP_MODES.find((mode) => mode === stored) ?? "default" });
}

export function chooseMapMode(mapMode: MapMode) {
  usePreferences.setState({ mapMode });
  void quietly(AsyncStorage.setItem(MAP_MODE_KEY, mapMode));
}

export async function clearPreferences() {
  await AsyncStorage.multiRemove([MAP_MODE_KEY]);
  usePreferences.setState(usePreferences.getInitialState());
}
