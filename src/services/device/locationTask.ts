import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";

import type { Fix } from "../contracts/location";
import { currentRequest, fixFrom, location, LOCATION_TASK } from "./location";

/** Core Location's code for a passing state, which it reports as an error. */
const POSITION_NOT_YET_KNOWN = 0;

/** Call at module scope. `store` resolves to false when no walk is being recorded. */
export function defineLocationTask(store: (fixes: Fix[]) => Promise<boolean>) {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data, error }) => {
    const request = currentRequest();
    if (error && error.code !== POSITION_NOT_YET_KNOWN) request?.onTrouble();
    const recording = await store((data?.locations ?? []).map(fixFrom));
    // A walk that started while `store` ran is not the one it spoke of.
    if (!recording && currentRequest() === request) await location.stop();
  });
}
