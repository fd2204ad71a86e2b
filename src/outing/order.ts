import { positionOf, type TimedPosition } from "./geo";
import type { OutingPhoto } from "./model";

type Ordered = Pick<OutingPhoto, "captureAt" | "subSecond" | "fileName" | "assetId">;

const compare = <T>(a: T, b: T) => (a < b ? -1 : a > b ? 1 : 0);

// Padded digits give natural order without Intl.Collator, whose answer depends on the locale.
const nameKey = (fileName: string) =>
  fileName
    .replace(/\.[^.]*$/, "")
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(24, "0"));

/** By instant, sub-second, then file name; undated photos last. */
export function inCaptureOrder<T extends Ordered>(photos: readonly T[]): T[] {
  return [...photos].sort(
    (a, b) =>
      compare(a.captureAt ?? Infinity, b.captureAt ?? Infinity) ||
      compare(a.subSecond, b.subSecond) ||
      compare(nameKey(a.fileName), nameKey(b.fileName)) ||
      compare(a.fileName, b.fileName) ||
      compare(a.assetId, b.assetId),
  );
}

/** The line through the photos that have both a time and a place. */
export function pathOf(photos: readonly OutingPhoto[]): (TimedPosition & { photoId: string })[] {
  return inCaptureOrder(photos).flatMap((photo) => {
    const position = positionOf(photo);
    return position && photo.captureAt !== null
      ? { ...position, t: photo.captureAt, photoId: photo.id }
      : [];
  });
}
