import type { LightName } from "./art/light";
import type { SceneName } from "./art/scenes";
import type { TownName } from "./art/towns";
import { AMSTERDAM, KYOTO, LISBON, type Place } from "./places";

export type Sample = {
  name: string;
  /** ISO 8601, with the offset of the place. */
  time: string;
  town: TownName;
  scene: SceneName;
  light: LightName;
  shape: "tall" | "wide";
  place: Place | null;
  altitudeM: number | null;
  inCloud: boolean;
};

type Shot = [
  localTime: string,
  scene: SceneName,
  light: LightName,
  shape: Sample["shape"],
  place?: Place,
  altitudeM?: number,
];

const CLOUD_SAMPLE = "amsterdam-07";

function walk(town: TownName, offset: string, note: string, shots: Shot[]) {
  const samples = shots.map(
    ([localTime, scene, light, shape, place = null, altitudeM = null], index): Sample => {
      const name = `${town}-${String(index + 1).padStart(2, "0")}`;
      const time = `${localTime}:00${offset}`;
      const inCloud = name === CLOUD_SAMPLE;
      return { name, time, town, scene, light, shape, place, altitudeM, inCloud };
    },
  );
  return { note, samples };
}

export const SAMPLE_WALKS = [
  walk("lisbon", "+01:00", "Followed the 28 uphill, then took every staircase down to the river.", [
    ["2026-05-16T16:05", "tram", "day", "tall", LISBON.se, 28],
    ["2026-05-16T16:31", "cafe", "day", "wide", LISBON.se, 30],
    ["2026-05-16T17:12", "rooftops", "day", "wide", LISBON.luzia, 55],
    ["2026-05-16T17:48", "doorway", "day", "tall", LISBON.luzia, 56],
    ["2026-05-16T18:40", "stairs", "golden", "tall", LISBON.sol, 61],
    ["2026-05-16T19:22", "rooftops", "golden", "wide", LISBON.sol, 62],
    ["2026-05-16T19:50", "market", "golden", "wide", LISBON.miguel, 27],
    ["2026-05-16T20:14", "alley", "dusk", "tall", LISBON.miguel, 22],
    ["2026-05-16T20:29", "tram", "dusk", "wide", LISBON.remedios, 15],
    ["2026-05-16T20:41", "harbour", "dusk", "wide", LISBON.doca, 4],
  ]),
  walk("amsterdam", "+02:00", "Out before the bicycles. Apple pie at the market, blossom after.", [
    ["2026-05-02T07:10", "canal", "dawn", "wide", AMSTERDAM.brouwers, 2],
    ["2026-05-02T07:26", "harbour", "dawn", "tall", AMSTERDAM.brouwers, 1],
    ["2026-05-02T09:02", "market", "day", "tall", AMSTERDAM.markt, 2],
    ["2026-05-02T09:35", "doorway", "day", "wide"],
    ["2026-05-02T09:58", "cafe", "day", "tall", AMSTERDAM.jordaan, 1],
    ["2026-05-02T10:44", "canal", "day", "tall", AMSTERDAM.prinsen, 4],
    ["2026-05-02T11:09", "doorway", "mist", "tall", AMSTERDAM.straatjes, 2],
    ["2026-05-02T11:37", "tram", "mist", "wide", AMSTERDAM.leidse, 2],
    ["2026-05-02T12:03", "park", "mist", "tall"],
    ["2026-05-02T12:20", "park", "day", "wide", AMSTERDAM.vondel, -1],
  ]),
  walk("kyoto", "+09:00", "Three days of red maples, and lanterns all the way home.", [
    ["2025-11-21T16:10", "pagoda", "golden", "tall", KYOTO.yasaka, 62],
    ["2025-11-21T17:02", "stairs", "dusk", "wide", KYOTO.ninen, 78],
    ["2025-11-21T19:45", "alley", "night", "tall", KYOTO.ponto, 39],
    ["2025-11-22T06:55", "gates", "dawn", "tall", KYOTO.inari, 84],
    ["2025-11-22T12:20", "market", "mist", "wide", KYOTO.nishiki, 41],
    ["2025-11-22T17:15", "alley", "dusk", "wide", KYOTO.gion, 43],
    ["2025-11-22T20:30", "cafe", "night", "wide"],
    ["2025-11-23T07:05", "pagoda", "dawn", "wide", KYOTO.yasaka, 64],
    ["2025-11-23T09:40", "rooftops", "mist", "tall", KYOTO.maruyama, 71],
    ["2025-11-23T15:50", "park", "golden", "wide", KYOTO.nanzen, 75],
  ]),
];

export const sampleSize = ({ shape }: Sample) =>
  shape === "tall" ? { width: 900, height: 1200 } : { width: 1200, height: 900 };

/** Where the pictures lie under public/, and so on the server. */
export const samplePaths = ({ name }: Sample) => ({
  full: `/samples/${name}.webp`,
  thumbnail: `/samples/${name}-small.webp`,
});
