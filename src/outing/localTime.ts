import { UTCDateMini } from "@date-fns/utc";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

/** An instant in epoch ms, with the UTC offset of the place where it happened. */
export type Moment = { at: number; offsetMin: number };

export const MINUTE_MS = 60_000;

/** A date whose fields read as the clocks did at that place, whatever the phone's zone. */
export const wallClockOf = ({ at, offsetMin }: Moment): Date =>
  new UTCDateMini(at + offsetMin * MINUTE_MS);

/** The local date as days since 1970, so that dates can be compared and subtracted. */
export const localDayOf = (moment: Moment) =>
  differenceInCalendarDays(wallClockOf(moment), new UTCDateMini(0));

/** The local month, counted from January of year 0. */
export function localMonthOf(moment: Moment): number {
  const date = wallClockOf(moment);
  return date.getFullYear() * 12 + date.getMonth();
}

/** The first midnight of a month so counted, as a wall clock. */
export const monthStart = (month: number): Moment => ({
  at: Date.UTC(Math.floor(month / 12), month % 12),
  offsetMin: 0,
});
