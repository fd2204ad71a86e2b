import { parseISO } from "date-fns/parseISO";

import { positionOf } from "./geo";
import { MINUTE_MS } from "./localTime";
import { WHOLE_PHOTO, type OutingPhoto, type PhotoFacts } from "./model";
import { inCaptureOrder } from "./order";
import { isZoneOffset, offsetAtPosition } from "./zones";

/** A zone, as its offset in minutes at each instant. */
export type OffsetAt = (at: number) => number;

const WIDEST_OFFSET_MIN = 14 * 60;

/** A clock that was never set reads 0, which a library may have moved by a zone. */
export const realTime = (ms: number | null) =>
  ms !== null && Math.abs(ms) > WIDEST_OFFSET_MIN * MINUTE_MS && Math.abs(ms) < 1e14 ? ms : null;

/** A wall clock such as "2015:06:11 18:12:39", as the ms it would be in UTC; null if no such time. */
export function readWallClock(text: string | null): number | null {
  const fields = /^\s*(\d{4})\D(\d\d?)\D(\d\d?)\D+(\d\d?)\D(\d\d?)(?::(\d\d?))?/.exec(text ?? "");
  if (!fields) return null;
  const [, year, month, day, hour, minute, second] = fields.map((f = "0") => f.padStart(2, "0"));
  return realTime(parseISO(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`).getTime());
}

function readOffsetTag(tag: string | null): number | null {
  if (tag?.trim() === "Z") return 0;
  const [, sign, hours, minutes] = /^\s*([+-])(\d\d?):?([0-5]\d)/.exec(tag ?? "") ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  if (!(size <= WIDEST_OFFSET_MIN)) return null;
  return sign === "-" ? 0 - size : size;
}

/** The time as known before any zone is: an instant, or a wall clock still held at offset 0. */
function readTime(facts: PhotoFacts, tagged: number | null) {
  const library = realTime(facts.libraryTime);
  const wall = readWallClock(facts.wallClock);
  if (wall === null) return { at: library, anchor: "instant" } as const;
  if (tagged !== null)
    return { at: library ?? wall - tagged * MINUTE_MS, anchor: "instant" } as const;

  // With no tag the library guessed a zone. A gap that no zone explains is the user's correction.
  const gap = wall - (library ?? wall);
  const gapMin = Math.round(gap / MINUTE_MS);
  const guessed = isZoneOffset(gapMin) && Math.abs(gap - gapMin * MINUTE_MS) <= 1000;
  return guessed
    ? ({ at: wall, anchor: "wallClock" } as const)
    : ({ at: library, anchor: "instant" } as const);
}

/** Where the capture falls if the photo was taken at this offset. */
const instantAt = (photo: OutingPhoto, at: number, offsetMin: number) =>
  photo.timeAnchor === "instant" ? at : at + (photo.utcOffsetMin - offsetMin) * MINUTE_MS;

/** Reads the photo's time in a zone. A tagged or undated photo is left as it is. */
export function inZone(
  photo: OutingPhoto,
  offsetAt: OffsetAt,
  offsetSource: OutingPhoto["offsetSource"],
): OutingPhoto {
  const { captureAt: at } = photo;
  if (at === null || photo.offsetSource === "tag") return photo;
  // Asked twice, because near a clock change the first answer may be from its other side.
  const rough = offsetAt(instantAt(photo, at, 0));
  if (!Number.isFinite(rough)) return photo;
  const utcOffsetMin = offsetAt(instantAt(photo, at, rough));
  return { ...photo, captureAt: instantAt(photo, at, utcOffsetMin), utcOffsetMin, offsetSource };
}

export function inOwnZone(photo: OutingPhoto): OutingPhoto {
  const position = positionOf(photo);
  return position ? inZone(photo, (at) => offsetAtPosition(position, at), "position") : photo;
}

/** One photo by itself. `settleOffsets` then lets it borrow from the others. */
export function photoFromFacts(facts: PhotoFacts, id: string, phoneZone: OffsetAt): OutingPhoto {
  const { assetId, fileName, width, height, altitudeM } = facts;
  const tagged = readOffsetTag(facts.offsetTag);
  const { at, anchor } = readTime(facts, tagged);
  const libraryTime = realTime(facts.libraryTime);
  const fraction = /^\s*(\d+)/.exec(facts.subSecondTag ?? "")?.[1];
  const position = positionOf(facts);
  const photo: OutingPhoto = {
    id,
    assetId,
    fileName,
    width,
    height,
    libraryTime,
    captureAt: at === null ? null : Math.floor(at / 1000) * 1000,
    subSecond: fraction ? Number(`0.${fraction}`) : Math.abs((libraryTime ?? 0) % 1000) / 1000,
    utcOffsetMin: tagged ?? 0,
    offsetSource: tagged === null ? "phone" : "tag",
    timeAnchor: anchor,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    // Cameras write exactly 0 when they have no altitude.
    altitudeM: position && Number.isFinite(altitudeM) && altitudeM !== 0 ? altitudeM : null,
    locationSource: position ? "exif" : "none",
    placeName: null,
    city: null,
    placeNameEdited: false,
    crop: WHOLE_PHOTO,
    onCard: false,
    sortIndex: 0,
  };
  return inOwnZone(inZone(photo, phoneZone, "phone"));
}

const knowsOffset = ({ offsetSource }: OutingPhoto) =>
  offsetSource === "tag" || offsetSource === "position";

/** Each photo with no tag and no position takes the offset of the one nearest in time. */
export function settleOffsets(photos: readonly OutingPhoto[]): OutingPhoto[] {
  const lenders = inCaptureOrder(photos.filter(knowsOffset));
  const settled = photos.map((photo) => {
    const { captureAt: at } = photo;
    if (at === null || knowsOffset(photo)) return photo;
    const [nearest] = lenders
      .flatMap(({ captureAt, utcOffsetMin: offset }) =>
        captureAt === null
          ? []
          : { offset, gap: Math.abs(instantAt(photo, at, offset) - captureAt) },
      )
      .sort((a, b) => a.gap - b.gap);
    return nearest ? inZone(photo, () => nearest.offset, "neighbour") : photo;
  });
  return inCaptureOrder(settled);
}
