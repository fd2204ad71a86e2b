import type { ExpandedTags } from "exifreader";

import type { PhotoFacts } from "@/outing/model";

export type TagFacts = Pick<
  PhotoFacts,
  "wallClock" | "subSecondTag" | "offsetTag" | "lat" | "lon" | "altitudeM"
>;

const BELOW_SEA_LEVEL = 1;

/** EXIF keeps the sign in a reference tag. Without one, the altitude is above sea level. */
export function signedAltitude(metres: number | undefined, reference: number | undefined) {
  if (metres === undefined || !Number.isFinite(metres)) return null;
  return reference === BELOW_SEA_LEVEL ? -metres : metres;
}

/** Only the "original" time tags count: DateTime changes with every edit. */
export function factsFromTags({ exif, gps }: ExpandedTags): TagFacts {
  // exifreader's own `gps.Altitude` is missing whenever the reference tag is.
  const altitude = exif?.GPSAltitude?.value;
  return {
    wallClock: exif?.DateTimeOriginal?.description ?? null,
    subSecondTag: exif?.SubSecTimeOriginal?.description ?? null,
    offsetTag: exif?.OffsetTimeOriginal?.description ?? null,
    lat: gps?.Latitude ?? null,
    lon: gps?.Longitude ?? null,
    altitudeM: signedAltitude(altitude && altitude[0] / altitude[1], exif?.GPSAltitudeRef?.value),
  };
}
