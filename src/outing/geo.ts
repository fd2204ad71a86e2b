import { pairs } from "@/utils/lists";
import { sum } from "@/utils/numbers";

/** WGS-84 degrees. */
export type Position = { lat: number; lon: number };
export type TimedPosition = Position & { t: number };

const EARTH_RADIUS_M = 6_371_008.8;
const JUMP_SPEED_M_PER_MS = 200 / 3600;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Null for a missing, non-finite or out-of-range pair, and for (0, 0), which is stripped GPS. */
export function positionOf({ lat, lon }: { lat: number | null; lon: number | null }) {
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? ({ lat, lon } satisfies Position) : null;
}

/** Brings a longitude, or a difference of two, into −180…180. */
export const wrapLongitude = (lon: number) => lon - 360 * Math.round(lon / 360);

export function distanceM(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const lineLengthM = (line: readonly Position[]) =>
  sum(pairs(line).map(([a, b]) => distanceM(a, b)));

/** The point `share` of the way from a to b, the short way round the globe. */
export function between(a: Position, b: Position, share: number): Position {
  return {
    lat: a.lat + (b.lat - a.lat) * share,
    lon: wrapLongitude(a.lon + wrapLongitude(b.lon - a.lon) * share),
  };
}

/** Over `farM` and 200 km/h from both neighbours, while those lie close together. */
export function isLoneJump(
  before: TimedPosition,
  point: TimedPosition,
  after: TimedPosition,
  farM: number,
): boolean {
  const out = distanceM(before, point);
  const back = distanceM(point, after);
  const leaps = (metres: number, ms: number) => metres > Math.max(farM, ms * JUMP_SPEED_M_PER_MS);
  return (
    leaps(out, point.t - before.t) &&
    leaps(back, after.t - point.t) &&
    distanceM(before, after) < Math.min(out, back) / 2
  );
}
