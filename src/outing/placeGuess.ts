import { between, positionOf, type Position, type TimedPosition } from "./geo";
import type { OutingPhoto } from "./model";
import { pathOf } from "./order";

/** Where a line in time order was at `t`; null outside its ends. */
function positionAt(line: readonly TimedPosition[], t: number): Position | null {
  const next = line.findIndex((point) => point.t >= t);
  const [before, after] = [line[next - 1], line[next]];
  return before && after ? between(before, after, (t - before.t) / (after.t - before.t)) : null;
}

function nearerEnd(line: readonly TimedPosition[], t: number): Position | null {
  const end = line[0] && t <= line[0].t ? line[0] : line.at(-1);
  return end ? positionOf(end) : null;
}

type Evidence = {
  photos: readonly OutingPhoto[];
  track: readonly TimedPosition[];
  lastOuting: Position | null;
};

/** Where to start the pin of a photo. Null means anywhere in the world. */
export function guessPosition(photo: OutingPhoto, { photos, track, lastOuting }: Evidence) {
  const others = photos.filter(({ id }) => id !== photo.id);
  const path = pathOf(others);
  const t = photo.captureAt ?? Infinity;
  return (
    positionAt(track, t) ??
    positionAt(path, t) ??
    nearerEnd(track, t) ??
    nearerEnd(path, t) ??
    others.map(positionOf).find(Boolean) ??
    lastOuting
  );
}
