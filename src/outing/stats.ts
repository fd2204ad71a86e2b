import { lineLengthM } from "./geo";
import { localDayOf, MINUTE_MS, wallClockOf, type Moment } from "./localTime";
import { momentOf, type Outing, type OutingPhoto } from "./model";
import { inCaptureOrder, pathOf } from "./order";

export type DayPart = "morning" | "afternoon" | "evening" | "night";

/** A figure and how it reads: "1.00 km", "21 m", "12:00", "2:08", "3 days", "4". */
export type StatValue =
  | { unit: "km" | "m" | "stopwatch" | "hours" | "days" | "count"; amount: number }
  | { unit: "dayPart"; part: DayPart };

type Subject = { outing: Outing; photos: readonly OutingPhoto[] };
type Unit = Exclude<StatValue["unit"], "dayPart">;

const figure = (unit: Unit, amount: number | null): StatValue | null =>
  amount === null ? null : { unit, amount };

const countOf = (values: readonly unknown[]) => figure("count", new Set(values).size || null);

const countNames = (names: (string | null)[]) =>
  countOf(names.flatMap((name) => name?.normalize("NFKC").trim().toLowerCase() || []));

const captureMoments = (photos: readonly OutingPhoto[]) =>
  inCaptureOrder(photos).flatMap((photo) => momentOf(photo) ?? []);

/** When the outing happened, earliest first: a recording's two ends, else every capture. */
export function momentsOf({ outing, photos }: Subject): Moment[] {
  if (outing.kind === "photos") return captureMoments(photos);
  return [outing.startedAt, outing.endedAt].flatMap((at) =>
    at === null ? [] : { at, offsetMin: outing.utcOffsetMin },
  );
}

function timeOfDay(subject: Subject): StatValue | null {
  const [start] = momentsOf(subject);
  if (!start) return null;
  const hour = wallClockOf(start).getHours();
  const part =
    hour < 5 || hour > 20 ? "night" : hour < 12 ? "morning" : hour < 17 ? "afternoon" : "evening";
  return { unit: "dayPart", part };
}

/** Minutes within one local date, else the inclusive count of days. */
export function spanOf(photos: readonly OutingPhoto[]): StatValue | null {
  const moments = captureMoments(photos);
  if (moments.length === 0) return null;
  const days = (rangeOf(moments.map(localDayOf)) ?? 0) + 1;
  const ms = rangeOf(moments.map(({ at }) => at)) ?? 0;
  return days > 1 ? figure("days", days) : figure("hours", Math.floor(ms / MINUTE_MS));
}

export function pathLengthOf(photos: readonly OutingPhoto[]): StatValue | null {
  const path = pathOf(photos);
  return figure("km", path.length > 1 ? lineLengthM(path) : null);
}

/** Highest less lowest, or null with fewer than two values. */
export function rangeOf(values: readonly number[]): number | null {
  if (values.length < 2) return null;
  return values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
}

/** Every stat that a card's cell can show. Null means the outing has no data for it. */
const STATS = {
  timeOfDay,
  distance: ({ outing }) => figure("km", outing.distanceM),
  duration: ({ outing }) => figure("stopwatch", outing.durationS),
  places: ({ photos }) => countNames(photos.map((photo) => photo.placeName)),
  photos: ({ photos }) => countOf(photos.filter((photo) => photo.onCard)),
  days: (subject) => countOf(momentsOf(subject).map(localDayOf)),
  span: ({ photos }) => spanOf(photos),
  routeLength: ({ outing, photos }) =>
    outing.kind === "recorded" ? figure("km", outing.distanceM) : pathLengthOf(photos),
  // Track and photo altitudes have different zeros, so they are never mixed.
  elevationRange: ({ outing, photos }) =>
    figure("m", outing.elevationRangeM ?? rangeOf(photos.flatMap((p) => p.altitudeM ?? []))),
  cities: ({ photos }) => countNames(photos.map((photo) => photo.city)),
} satisfies Record<string, (subject: Subject) => StatValue | null>;

export type StatId = keyof typeof STATS;
export type Stats = Record<StatId, StatValue | null>;

export const STAT_IDS = Object.keys(STATS) as StatId[];

export const statsOf = (subject: Subject) =>
  Object.fromEntries(STAT_IDS.map((id) => [id, STATS[id](subject)])) as Stats;
