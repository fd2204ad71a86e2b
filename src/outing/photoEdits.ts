import { inOwnZone, inZone, type OffsetAt } from "./captureTime";
import type { Position } from "./geo";
import { MINUTE_MS } from "./localTime";
import type { OutingPhoto, Place } from "./model";

/** The old spot's altitude and names go, except a name that the user wrote. */
export const placedAt = (photo: OutingPhoto, { lat, lon }: Position): OutingPhoto =>
  inOwnZone({
    ...photo,
    lat,
    lon,
    altitudeM: null,
    locationSource: "manual",
    placeName: photo.placeNameEdited ? photo.placeName : null,
    city: null,
  });

export const takenOffMap = (photo: OutingPhoto): OutingPhoto => ({
  ...photo,
  lat: null,
  lon: null,
  altitudeM: null,
  locationSource: "none",
  // The zone came with the position, so it now stands only until a neighbour has one to lend.
  offsetSource: photo.offsetSource === "position" ? "neighbour" : photo.offsetSource,
  placeName: null,
  city: null,
  placeNameEdited: false,
});

/** `wallClock` is what the clocks read where the photo was taken, as ms in UTC. */
export function timedAt(photo: OutingPhoto, wallClock: number, phoneZone: OffsetAt): OutingPhoto {
  const captureAt = wallClock - photo.utcOffsetMin * MINUTE_MS;
  const timed: OutingPhoto = { ...photo, captureAt, subSecond: 0, timeAnchor: "wallClock" };
  return inOwnZone(photo.captureAt === null ? inZone(timed, phoneZone, "phone") : timed);
}

export const shiftedBy = (photo: OutingPhoto, ms: number): OutingPhoto =>
  photo.captureAt === null ? photo : inOwnZone({ ...photo, captureAt: photo.captureAt + ms });

/** Takes in a lookup's answer, unless the pin has moved since. A name the user wrote stays. */
export function namedAs(photo: OutingPhoto, askedAt: Position, place: Place): OutingPhoto {
  if (photo.lat !== askedAt.lat || photo.lon !== askedAt.lon) return photo;
  const placeName = photo.placeNameEdited ? photo.placeName : (photo.placeName ?? place.placeName);
  const city = photo.city ?? place.city;
  return placeName === photo.placeName && city === photo.city
    ? photo
    : { ...photo, placeName, city };
}
