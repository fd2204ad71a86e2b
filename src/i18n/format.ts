import { format } from "date-fns/format";
import type { TFunction } from "i18next";

import { LANGUAGES, type Language } from "./languages";
import type { Messages } from "./locales/en";
import { localDayOf, wallClockOf, type Moment } from "@/outing/localTime";
import type { StatValue } from "@/outing/stats";

// All four languages write numbers this way.
const KILOMETRES = new Intl.NumberFormat("en", {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, "0");
const sixtieths = (value: number) => `${Math.floor(value / 60)}:${twoDigits(value % 60)}`;

/** "12:00", or "1:02:03" from one hour. */
const stopwatch = (seconds: number) =>
  seconds < 3600 ? sixtieths(seconds) : `${sixtieths(seconds / 60)}:${twoDigits(seconds % 60)}`;

/** Writes dates and figures in one language. Dates read as they did where they happened. */
export function createFormat(t: TFunction, language: Language, uses24Hours: boolean) {
  const date = (moment: Moment, pattern: keyof Messages["dates"]) =>
    format(wallClockOf(moment), t(`dates.${pattern}`), { locale: LANGUAGES[language].dates });

  function stat(value: StatValue | null): string {
    if (!value) return "–";
    switch (value.unit) {
      case "dayPart":
        return t(`values.${value.part}`);
      case "km":
        return t("values.km", { amount: KILOMETRES.format(value.amount / 1000) });
      case "m":
        return t("values.m", { amount: Math.round(value.amount) });
      case "stopwatch":
        return stopwatch(value.amount);
      case "hours":
        return sixtieths(value.amount);
      case "days":
        return t("values.days", { count: value.amount });
      case "count":
        return String(value.amount);
    }
  }

  return {
    date,
    stat,
    time: (moment: Moment) => date(moment, uses24Hours ? "time24" : "time12"),
    /** A day's heading, with its year unless that is the present one. */
    day: (moment: Moment, now: Moment) =>
      date(moment, date(moment, "year") === date(now, "year") ? "day" : "dayWithYear"),
    dateRange(first: Moment, last: Moment) {
      if (localDayOf(first) === localDayOf(last)) return date(first, "date");
      const same = (pattern: "month" | "year") => date(first, pattern) === date(last, pattern);
      const kind = same("month") ? "sameMonth" : same("year") ? "sameYear" : "years";
      return date(first, `${kind}From`) + date(last, `${kind}To`);
    },
    zone: (offsetMin: number) =>
      `UTC${offsetMin < 0 ? "−" : "+"}${sixtieths(Math.abs(offsetMin)).replace(":00", "")}`,
    /** The way from one stop to the next. */
    step: (amount: number) => `+${stat({ unit: Math.round(amount) < 1000 ? "m" : "km", amount })}`,
  };
}

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");
