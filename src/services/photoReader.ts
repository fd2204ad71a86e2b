import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";
import pTimeout from "p-timeout";

import type { App } from "./app";
import { photoFromFacts, realTime } from "@/outing/captureTime";
import { photoSchema, type LibraryPhoto } from "@/outing/model";
import { quietly } from "@/utils/quietly";

const READ_LIMIT_MS = 15_000;

// Android opens the file for each read, so only a few run at once.
const queue = pLimit(4);

/** Reads each photo by itself, so that an unreadable one costs none of the others. */
export async function readPhotos({ photoLibrary, clock }: App, picked: readonly LibraryPhoto[]) {
  const read = async (listed: LibraryPhoto) => {
    const facts = await pTimeout(photoLibrary.readFacts(listed), { milliseconds: READ_LIMIT_MS });
    return photoSchema.parse(photoFromFacts(facts, randomUUID(), (at) => clock.offsetMinAt(at)));
  };
  const results = await Promise.all(picked.map((listed) => quietly(queue(read, listed))));
  return {
    photos: results.filter((photo) => photo !== null),
    unreadable: picked.filter((_, index) => !results[index]),
  };
}

/** Android reuses ids. A rename, a crop or a corrected time alone is still the same picture. */
function isSamePicture(was: LibraryPhoto, now: LibraryPhoto): boolean {
  const sameName = was.fileName === now.fileName;
  const sameSize = now.width === 0 || was.width * was.height === now.width * now.height;
  const time = realTime(was.libraryTime);
  const sameTime = time === realTime(now.libraryTime);
  return sameName ? sameSize || sameTime : sameSize && sameTime && time !== null;
}

/** Whether a photo can be drawn now. Uses no network. */
export async function whereIs({ photoLibrary }: App, photo: LibraryPhoto) {
  const found = await photoLibrary.find(photo.assetId);
  if (!found || !isSamePicture(photo, found)) return "gone";
  return (await photoLibrary.isInCloud(photo.assetId)) ? "cloud" : "here";
}
