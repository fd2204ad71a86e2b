import { LISBON } from "../../samples/places";
import { crossingAt, toGrid } from "../map/streetGrid";
import { between, distanceM } from "@/outing/geo";
import { MINUTE_MS } from "@/outing/localTime";
import type { Fix } from "@/services/contracts/location";
import { pairs } from "@/utils/lists";

const LENGTH_M = 1000;
const DURATION_MS = 12 * MINUTE_MS;
// Every step is longer than the accuracy, so the app keeps every fix.
const STEP_M = 8;
const ACCURACY_M = 5;

/** The turns of a route along the sketch map's streets, past each place in Lisbon. */
function turns() {
  const stops = Object.values(LISBON).map(toGrid);
  return stops.flatMap(({ x, y }, index) => [
    crossingAt({ x, y: stops[index - 1]?.y ?? y }),
    crossingAt({ x, y }),
  ]);
}

/** Exactly 1 km in 12 minutes. `t` counts from the start. */
export function scriptedWalk(): Fix[] {
  const fixes: Fix[] = [];
  let walkedM = 0;
  for (const [from, to] of pairs(turns())) {
    const streetM = distanceM(from, to);
    const legM = Math.min(streetM, LENGTH_M - walkedM);
    const steps = Math.floor(legM / STEP_M);
    if (steps < 1) continue;
    for (let step = fixes.length === 0 ? 0 : 1; step <= steps; step += 1) {
      const alongM = (legM * step) / steps;
      const share = (walkedM + alongM) / LENGTH_M;
      fixes.push({
        ...between(from, to, alongM / streetM),
        t: Math.round(share * DURATION_MS),
        accuracyM: ACCURACY_M,
        altitudeM: 28 - 24 * share + 44 * Math.sin(share * Math.PI),
      });
    }
    walkedM += legM;
  }
  return fixes;
}

/** A fix some steps past a walk's end, meandering north, for recordings of any length. */
export const wanderOn = (end: Fix, steps: number): Fix => ({
  ...end,
  t: end.t + steps * 5000,
  lat: end.lat + steps * 0.00006,
  lon: end.lon + Math.sin(steps / 40) * 0.002,
  accuracyM: ACCURACY_M,
});
