import { positionOf, type Position } from "@/outing/geo";
import { fitFrame, project, unproject, type MapFrame, type Size } from "@/outing/mapFrame";
import type { OutingPhoto } from "@/outing/model";
import { pathOf } from "@/outing/order";
import { clamp, sum } from "@/utils/numbers";

/** The card's map, in card pixels. A pin's label lists its photos' numbers, or is empty. */
export type MapTile = {
  frame: MapFrame;
  line: Position[];
  pins: { position: Position; label: string }[];
};

export const PIN_HEIGHT = 44;
export const PIN_RING = 4;
export const PIN_FONT_SIZE = 20;
export const TILE_LINE_WIDTH = 5;
const CLEARANCE = 6;
const EDGE_ROOM = 30;

export const pinWidth = (label: string) => PIN_HEIGHT + Math.max(label.length - 1, 0) * 10;

type Member = { number: number; photoId: string; position: Position };

/** "1–3,5": a run of three or more is shortened, so that six numbers fit the narrowest tile. */
function listNumbers(members: readonly Member[]) {
  const numbers = members.map(({ number }) => number).sort((a, b) => a - b);
  const inRun = (number: number) => numbers.includes(number - 1) && numbers.includes(number + 1);
  return numbers
    .map((number) => (inRun(number) ? "–" : number))
    .join()
    .replace(/(,–)+,/g, "–");
}

function placePin(frame: MapFrame, members: Member[], numbered: boolean) {
  const label = numbered ? listNumbers(members) : "";
  const points = members.map(({ position }) => project(frame, position));
  const reach = pinWidth(label) / 2 + CLEARANCE;
  return {
    members,
    label,
    x: clamp(sum(points.map(({ x }) => x)) / points.length, reach, frame.width - reach),
    y: sum(points.map(({ y }) => y)) / points.length,
  };
}

type Pin = ReturnType<typeof placePin>;

const overlap = (a: Pin, b: Pin) =>
  Math.abs(a.x - b.x) < (pinWidth(a.label) + pinWidth(b.label)) / 2 + CLEARANCE &&
  Math.abs(a.y - b.y) < PIN_HEIGHT + CLEARANCE;

function mergeOverlapping(frame: MapFrame, pins: Pin[]): Pin[] {
  for (const a of pins) {
    const b = pins.find((other) => other !== a && overlap(a, other));
    if (!b) continue;
    const merged = placePin(frame, [...a.members, ...b.members], true);
    return mergeOverlapping(frame, [...pins.filter((pin) => pin !== a && pin !== b), merged]);
  }
  return pins;
}

/** Numbers follow `photos`, which are in card order; the line joins them in capture order. */
export function mapTileOf(photos: readonly OutingPhoto[], size: Size): MapTile {
  const members = photos.flatMap((photo, index) => {
    const position = positionOf(photo);
    return position ? { number: index + 1, photoId: photo.id, position } : [];
  });
  const positions = members.map(({ position }) => position);
  const frame = fitFrame(positions, size, PIN_HEIGHT / 2 + EDGE_ROOM);
  const apart = members.map((member) => placePin(frame, [member], photos.length > 1));
  const pins = mergeOverlapping(frame, apart);
  const stops = pathOf(photos).flatMap(({ photoId }) =>
    pins.filter((pin) => pin.members.some((member) => member.photoId === photoId)),
  );
  return {
    frame,
    line: stops
      .filter((pin, index) => pin !== stops[index - 1])
      .map((pin) => unproject(frame, pin)),
    pins: pins.map((pin) => ({ position: unproject(frame, pin), label: pin.label })),
  };
}
