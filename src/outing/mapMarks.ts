import type { Position } from "./geo";
import { project, unproject, type MapFrame, type Point } from "./mapFrame";
import type { Stop } from "./timeline";
import { pairs } from "@/utils/lists";

const PIN_SPACING = 36;
const ARROW_SPACING = 90;
const MOST_ARROWS = 24;

export type PinGroup = { number: number; position: Position; photoIds: string[] };

const gap = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** The positions whose pins would overlap one at `spot`. */
export const crowdAround = (spot: Position, positions: readonly Position[], frame: MapFrame) =>
  positions.filter((other) => gap(project(frame, other), project(frame, spot)) < PIN_SPACING);

/** Photos that would overlap at this zoom share the pin of the earliest. */
export function groupPins(stops: readonly Stop[], frame: MapFrame): PinGroup[] {
  const groups: (PinGroup & Point)[] = [];
  for (const { pin, photo } of stops) {
    if (!pin) continue;
    const point = project(frame, pin.position);
    const group = groups.find((other) => gap(other, point) < PIN_SPACING);
    if (group) group.photoIds.push(photo.id);
    else groups.push({ ...pin, ...point, photoIds: [photo.id] });
  }
  return groups;
}

/** Spots along the line, clear of the pins, with its heading in degrees clockwise from east. */
export function arrowsAlong(line: readonly Position[], pins: readonly Position[], frame: MapFrame) {
  const taken = pins.map((pin) => project(frame, pin));
  const arrows: (Point & { heading: number })[] = [];
  for (const [a, b] of pairs(line.map((position) => project(frame, position)))) {
    const middle = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
    const wrapsRound = Math.abs(a.x - b.x) > frame.worldWidth / 2;
    const inView =
      middle.x > 0 && middle.y > 0 && middle.x < frame.width && middle.y < frame.height;
    if (wrapsRound || !inView || gap(a, b) === 0) continue;
    if (taken.some((pin) => gap(pin, middle) < PIN_SPACING * 0.6)) continue;
    if (arrows.some((arrow) => gap(arrow, middle) < ARROW_SPACING)) continue;
    arrows.push({ ...middle, heading: (Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI });
    if (arrows.length === MOST_ARROWS) break;
  }
  return arrows.map((arrow) => ({
    position: unproject(frame, arrow),
    heading: Math.round(arrow.heading),
  }));
}
