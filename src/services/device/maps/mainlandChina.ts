import zoneAt from "@photostructure/tz-lookup";

import type { Position } from "@/outing/geo";
import { pairs } from "@/utils/lists";

type Outline = [lat: number, lon: number][];

const ZONES = new Set(["Asia/Shanghai", "Asia/Urumqi", "Asia/Hong_Kong", "Asia/Macau"]);

/** Rough outlines for where the zone map is too coarse: it gives central Macau to the mainland. */
// prettier-ignore
const NOT_MAINLAND: Record<string, Outline> = {
  hongKong: [
    [22.14, 113.82], [22.24, 113.82], [22.43, 113.87], [22.47, 113.95], [22.51, 114.02],
    [22.503, 114.055], [22.533, 114.09], [22.531, 114.115], [22.56, 114.16], [22.555, 114.215],
    [22.542, 114.23], [22.57, 114.33], [22.56, 114.45], [22.37, 114.5], [22.14, 114.5],
  ],
  macau: [
    [22.217, 113.543], [22.212, 113.533], [22.2, 113.534], [22.183, 113.527], [22.155, 113.537],
    [22.145, 113.548], [22.1, 113.548], [22.1, 113.61], [22.17, 113.61], [22.217, 113.56],
  ],
  kinmen: [
    [24.38, 118.2], [24.46, 118.21], [24.5, 118.3], [24.535, 118.4], [24.5, 118.49], [24.38, 118.49],
  ],
  matsu: [[25.93, 119.9], [26.25, 119.9], [26.41, 120.48], [26.36, 120.55], [25.93, 120.02]],
};

/** A ray heading east from inside an outline crosses an odd number of its edges. */
function encloses(outline: Outline, { lat, lon }: Position) {
  const crossed = pairs([...outline, ...outline.slice(0, 1)]).filter(
    ([[latA, lonA], [latB, lonB]]) =>
      latA > lat !== latB > lat && lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA),
  );
  return crossed.length % 2 === 1;
}

export const inMainlandChina = (position: Position) =>
  ZONES.has(zoneAt(position.lat, position.lon)) &&
  !Object.values(NOT_MAINLAND).some((outline) => encloses(outline, position));
