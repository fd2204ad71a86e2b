import { between, wrapLongitude, type Position } from "./geo";
import { pairs } from "@/utils/lists";
import { clamp } from "@/utils/numbers";

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** A north-up Web Mercator view. `worldWidth` is the length of 360° in the view's own units. */
export type MapFrame = Size & { center: Position; worldWidth: number };

export const WORLD_CENTRE: Position = { lat: 20, lon: 0 };

const EQUATOR_M = 40_075_017;
/** One spot is shown with this much of its surroundings. */
const CLOSEST_SPAN_M = 400;
const MERCATOR_LIMIT = 85;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const northing = (lat: number) =>
  Math.asinh(Math.tan(radians(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT)))) / (2 * Math.PI);
const latitudeAt = (north: number) => (Math.atan(Math.sinh(north * 2 * Math.PI)) * 180) / Math.PI;

/** The shortest stretch of longitude that holds them all: everything but the widest gap. */
function longitudeArc(positions: readonly Position[]) {
  const lons = positions.map(({ lon }) => lon).sort((a, b) => a - b);
  const [east, west] = pairs([...lons, (lons[0] ?? 0) + 360]).reduce((widest, gap) =>
    gap[1] - gap[0] >= widest[1] - widest[0] ? gap : widest,
  );
  const span = 360 - (west - east);
  return { middle: wrapLongitude(west + span / 2), span };
}

/** The closest view that keeps every position `padding` from the edges; the world for none. */
export function fitFrame(positions: readonly Position[], size: Size, padding: number): MapFrame {
  const { width, height } = size;
  if (positions.length === 0) {
    return { width, height, center: WORLD_CENTRE, worldWidth: Math.max(width, height) };
  }
  const arc = longitudeArc(positions);
  const norths = positions.map(({ lat }) => northing(lat));
  const [bottom, top] = [Math.min(...norths), Math.max(...norths)];
  const center = { lat: latitudeAt((top + bottom) / 2), lon: arc.middle };
  const room = (side: number) => Math.max(side - 2 * padding, side / 5);
  const worldWidth = Math.min(
    room(width) / (arc.span / 360),
    room(height) / (top - bottom),
    (Math.min(width, height) * EQUATOR_M * Math.cos(radians(center.lat))) / CLOSEST_SPAN_M,
  );
  return { width, height, center, worldWidth };
}

export function project(frame: MapFrame, { lat, lon }: Position): Point {
  return {
    x: frame.width / 2 + (wrapLongitude(lon - frame.center.lon) / 360) * frame.worldWidth,
    y: frame.height / 2 - (northing(lat) - northing(frame.center.lat)) * frame.worldWidth,
  };
}

export function unproject(frame: MapFrame, { x, y }: Point): Position {
  const north = northing(frame.center.lat) - (y - frame.height / 2) / frame.worldWidth;
  return {
    lat: clamp(latitudeAt(north), -MERCATOR_LIMIT, MERCATOR_LIMIT),
    lon: wrapLongitude(frame.center.lon + ((x - frame.width / 2) / frame.worldWidth) * 360),
  };
}

/** Cuts a line where it crosses a meridian, for maps that would go the long way round instead. */
export function splitAtMeridian(line: readonly Position[], meridian: number): Position[][] {
  // Just off the meridian, so that each end stays on its own side of the cut.
  const hair = 1e-7;
  let piece = line.slice(0, 1);
  const pieces = [piece];
  for (const [a, b] of pairs(line)) {
    const [from, to] = [wrapLongitude(a.lon - meridian), wrapLongitude(b.lon - meridian)];
    if (from * to < 0 && Math.abs(to - from) < 180) {
      const { lat } = between(a, b, from / (from - to));
      piece.push({ lat, lon: wrapLongitude(meridian + Math.sign(from) * hair) });
      piece = [{ lat, lon: wrapLongitude(meridian + Math.sign(to) * hair) }];
      pieces.push(piece);
    }
    piece.push(b);
  }
  return pieces.filter(({ length }) => length > 1);
}

/** The line as SVG path data in the frame's units. */
export const linePath = (frame: MapFrame, line: readonly Position[]) =>
  splitAtMeridian(line, frame.center.lon + 180)
    .map((piece) => {
      const points = piece.map((position) => project(frame, position));
      return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    })
    .join("");
