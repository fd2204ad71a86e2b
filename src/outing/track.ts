import simplify from "simplify-js";

import { distanceM, isLoneJump, wrapLongitude, type Position } from "./geo";
import type { Outing, TrackPoint } from "./model";
import { rangeOf } from "./stats";
import { clamp } from "@/utils/numbers";

const JUMP_M = 100;
const LIVE_POINTS = 256;
const LIVE_TAIL = 32;
const ROUTE_POINTS = 800;

export const isShortWalk = (metres: number, seconds: number) => metres < 20 || seconds < 30;

/** Follows which fixes count. A new fix costs the same however long the walk already is. */
export function createTrack(stored: readonly TrackPoint[] = []) {
  const points: TrackPoint[] = [];
  const kept: (TrackPoint & { totalM: number })[] = [];

  /** The index that the point took, or Infinity for a repeat. */
  function insert(point: TrackPoint): number {
    let index = points.length;
    while ((points[index - 1]?.t ?? -Infinity) > point.t) index--;
    if (points[index - 1]?.t === point.t) return Infinity;
    points.splice(index, 0, point);
    return index;
  }

  function judgeFrom(start: number) {
    const since = points[start]?.t ?? Infinity;
    while ((kept.at(-1)?.t ?? -Infinity) >= since) kept.pop();
    points.slice(start).forEach((point, step) => {
      const [before, after, last] = [
        points[start + step - 1],
        points[start + step + 1],
        kept.at(-1),
      ];
      if (before && after && isLoneJump(before, point, after, JUMP_M)) return;
      const stride = last ? distanceM(last, point) : 0;
      if (last && stride < clamp(point.accuracyM, 5, 10)) return;
      kept.push({ ...point, totalM: (last?.totalM ?? 0) + stride });
    });
  }

  function add(fresh: readonly TrackPoint[]) {
    const earliest = fresh.reduce((index, point) => Math.min(index, insert(point)), Infinity);
    // The fix before has a new neighbour, which may show it to be a jump.
    judgeFrom(Math.max(earliest - 1, 0));
  }

  add(stored);
  return {
    add,
    kept: (): readonly TrackPoint[] => kept,
    lastFixAt: () => points.at(-1)?.t ?? null,
    distanceM: () => kept.at(-1)?.totalM ?? 0,
    /** The route for the live map: thinned to a fixed size, with its latest stretch exact. */
    sketch(): Position[] {
      const head = Math.max(kept.length - LIVE_TAIL, 0);
      // A power of two, so that the drawn points stay the same ones as the walk grows.
      const step = 2 ** Math.max(Math.ceil(Math.log2(head / LIVE_POINTS)), 0);
      const thinned = Array.from({ length: Math.ceil(head / step) }, (_, i) => kept[i * step]);
      return [...(thinned as Position[]), ...kept.slice(head)];
    },
  };
}

function simplifyRoute(kept: readonly Position[]): Position[] {
  const origin = kept[0]?.lon ?? 0;
  let route = kept.map(({ lat, lon }) => ({ x: wrapLongitude(lon - origin), y: lat }));
  // From about a metre, in degrees.
  for (let tolerance = 1e-5; route.length > ROUTE_POINTS; tolerance *= 2) {
    route = simplify(route, tolerance);
  }
  const rounded = (degrees: number) => Number(degrees.toFixed(6));
  return route.map(({ x, y }) => ({ lat: rounded(y), lon: rounded(wrapLongitude(x + origin)) }));
}

/** The recording as it stands once ended, summed up from its stored fixes. */
export function endedOuting(recording: Outing, points: readonly TrackPoint[], at: number): Outing {
  const track = createTrack(points);
  return {
    ...recording,
    state: "ended",
    endedAt: at,
    durationS: Math.max(Math.floor((at - (recording.startedAt ?? at)) / 1000), 0),
    distanceM: track.distanceM(),
    elevationRangeM: rangeOf(track.kept().flatMap(({ altitudeM }) => altitudeM ?? [])),
    route: simplifyRoute(track.kept()),
  };
}
