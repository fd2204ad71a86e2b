import { createStoredState } from "../state/storedState";
import type { Clock } from "@/services/contracts/system";
import { systemClock } from "@/services/systemClock";

const time = createStoredState<{ aheadMs: number; heldAt: number | null }>("amblet-dev-clock", {
  aheadMs: 0,
  heldAt: null,
});

/** The real clock, except that a replayed walk holds it and moves it on. It never runs back. */
export const clock: Clock = {
  ...systemClock,
  now() {
    const { aheadMs, heldAt } = time.getState();
    return heldAt ?? systemClock.now() + aheadMs;
  },
};

export const holdClock = (at = clock.now()) => time.setState({ heldAt: Math.max(at, clock.now()) });

export function releaseClock() {
  const { heldAt } = time.getState();
  if (heldAt === null) return;
  time.setState({ heldAt: null, aheadMs: Math.max(heldAt - systemClock.now(), 0) });
}
