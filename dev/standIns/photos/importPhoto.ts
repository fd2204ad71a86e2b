import { parse } from "date-fns/parse";
import { load, type ExpandedTags } from "exifreader";

import { drawJpeg } from "../canvas";
import { displayable } from "./formats";
import type { PhotoFacts } from "@/outing/model";
import { factsFromTags, type TagFacts } from "@/services/exifTags";

export type ImportedPhoto = { facts: PhotoFacts; images: { thumbnail: Blob; full: Blob } | null };

const THUMBNAIL_SHORT_SIDE = 300;
const UNDECODABLE = { width: 0, height: 0, images: null };

function readTags(bytes: ArrayBuffer): ExpandedTags {
  try {
    return load(bytes, { expanded: true });
  } catch {
    return {};
  }
}

/** A library trusts the offset tag, and without one reads the wall clock in the phone's zone. */
function guessTime({ wallClock, offsetTag }: TagFacts) {
  const guesses = [
    parse(`${wallClock}${offsetTag}`, "yyyy:MM:dd HH:mm:ssXXX", 0),
    parse(`${wallClock}`, "yyyy:MM:dd HH:mm:ss", 0),
  ];
  return guesses.map(Number).find(Number.isFinite) ?? null;
}

async function decode(file: File) {
  const full = await displayable(file);
  // The browser applies the orientation tag, so these sizes are upright.
  const bitmap = await createImageBitmap(full);
  const { width, height } = bitmap;
  const scale = Math.min(THUMBNAIL_SHORT_SIDE / Math.min(width, height), 1);
  const thumbnail = await drawJpeg({ width: width * scale, height: height * scale }, (pen) =>
    pen.drawImage(bitmap, 0, 0, pen.canvas.width, pen.canvas.height),
  );
  bitmap.close();
  return { width, height, images: { thumbnail, full } };
}

export async function importPhoto(file: File): Promise<ImportedPhoto> {
  const bytes = await file.arrayBuffer();
  const [digest] = new BigUint64Array(await crypto.subtle.digest("SHA-256", bytes));
  const tags = factsFromTags(readTags(bytes));
  const { images, ...size } = await decode(file).catch(() => UNDECODABLE);
  const assetId = `added-${digest?.toString(36)}-${file.name}`;
  return {
    facts: { ...tags, ...size, assetId, fileName: file.name, libraryTime: guessTime(tags) },
    images,
  };
}
