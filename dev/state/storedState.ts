import { create } from "zustand";

import { json } from "@/db/rows";
import { z } from "@/utils/zod";

const storedObject = json(z.record(z.string(), z.unknown())).catch({});

/** A store kept in localStorage as flat JSON, which is merged over the defaults. */
export function createStoredState<State extends object>(key: string, defaults: State) {
  const store = create<State>(() => ({
    ...defaults,
    ...storedObject.parse(localStorage.getItem(key)),
  }));
  const save = () => localStorage.setItem(key, JSON.stringify(store.getState()));
  store.subscribe(save);
  // In a browser the app's AsyncStorage.clear() empties all of localStorage.
  window.addEventListener("pagehide", () => {
    if (localStorage.getItem(key) === null) save();
  });
  return store;
}
