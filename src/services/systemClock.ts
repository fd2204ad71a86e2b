import type { Clock } from "./contracts/system";
import type { Moment } from "@/outing/localTime";

export const systemClock: Clock = {
  now: () => Date.now(),
  offsetMinAt: (at) => 0 - new Date(at).getTimezoneOffset(),
};

/** An instant, by default the present one, in the phone's own zone. */
export const onPhone = (clock: Clock, at = clock.now()): Moment => ({
  at,
  offsetMin: clock.offsetMinAt(at),
});
