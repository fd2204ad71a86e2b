import { load } from "exifreader";
import { File, FileMode } from "expo-file-system";
import type { Asset } from "expo-media-library";
import { Platform } from "react-native";

import { factsFromTags, signedAltitude, type TagFacts } from "../exifTags";
import { z } from "@/utils/zod";

const HEAD_BYTES = 256 * 1024;
const NO_TAGS = factsFromTags({});

const text = z.string().nullable().catch(null);
const number = z.number().optional().catch(undefined);

const appleProperties = z.object({
  "{Exif}": z
    .object({ DateTimeOriginal: text, SubsecTimeOriginal: text, OffsetTimeOriginal: text })
    .optional(),
  "{GPS}": z.object({ Altitude: number, AltitudeRef: number }).optional(),
});
const androidExif = z.object({ DateTimeOriginal: text, SubSecTimeOriginal: text });

async function appleTags(asset: Asset): Promise<TagFacts> {
  // Asking for the tags of a cloud photo would download it.
  if (await asset.getIsInCloud()) return NO_TAGS;
  const { "{Exif}": exif, "{GPS}": gps } = appleProperties.parse(await asset.getExif());
  // The file's own position is left out: the user may have removed it in Photos.
  return {
    ...NO_TAGS,
    wallClock: exif?.DateTimeOriginal ?? null,
    subSecondTag: exif?.SubsecTimeOriginal ?? null,
    offsetTag: exif?.OffsetTimeOriginal ?? null,
    altitudeM: signedAltitude(gps?.Altitude, gps?.AltitudeRef),
  };
}

async function tagsInFileHead(asset: Asset): Promise<TagFacts> {
  const handle = new File(await asset.getUri()).open(FileMode.ReadOnly);
  try {
    const head = handle.readBytes(HEAD_BYTES);
    return factsFromTags(load(head, { expanded: true, includeTags: { exif: true, gps: true } }));
  } finally {
    handle.close();
  }
}

/** The library's list has no offset or altitude, so it only serves for tags beyond a file's head. */
async function androidTags(asset: Asset): Promise<TagFacts> {
  const head = await tagsInFileHead(asset).catch(() => NO_TAGS);
  if (head.wallClock) return head;
  const exif = androidExif.parse(await asset.getExif());
  return { ...head, wallClock: exif.DateTimeOriginal, subSecondTag: exif.SubSecTimeOriginal };
}

/** Uses no network. A photo whose tags are damaged still has the library's time and position. */
export async function readTags(asset: Asset): Promise<TagFacts> {
  const [tags, location] = await Promise.all([
    (Platform.OS === "ios" ? appleTags(asset) : androidTags(asset)).catch(() => NO_TAGS),
    asset.getLocation(),
  ]);
  return location ? { ...tags, lat: location.latitude, lon: location.longitude } : tags;
}
