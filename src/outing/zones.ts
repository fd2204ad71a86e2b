import { tzOffset } from "@date-fns/tz";
import zoneAt from "@photostructure/tz-lookup";

import type { Position } from "./geo";

/** The offsets in use, now or lately, that are not whole hours. */
const ODD_OFFSETS_H = [
  -9.5, -4.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.5, 8.75, 9.5, 10.5, 11.5, 12.75, 13.75,
];

export function isZoneOffset(minutes: number): boolean {
  const hours = minutes / 60;
  return Number.isInteger(hours) ? hours >= -12 && hours <= 14 : ODD_OFFSETS_H.includes(hours);
}

/** Minutes east of UTC at a place and instant, or NaN where the system lacks that zone. */
export function offsetAtPosition({ lat, lon }: Position, at: number): number {
  const zone = zoneAt(lat, lon);
  // Zones at sea count westwards, and Hermes may not know them.
  const atSea = /^Etc\/GMT([+-]\d+)?$/.exec(zone);
  return atSea ? 0 - 60 * Number(atSea[1] ?? 0) : Math.round(tzOffset(zone, new Date(at)));
}
