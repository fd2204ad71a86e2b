import { distanceM, isLoneJump, positionOf, type Position } from "./geo";
import { localDayOf } from "./localTime";
import { momentOf, type OutingPhoto } from "./model";
import { inCaptureOrder, pathOf } from "./order";

const FAR_FROM_OTHERS_M = 1000;

export type Stop = {
  photo: OutingPhoto;
  /** Null for a photo with no location. */
  pin: { number: number; position: Position } | null;
  fromPreviousM: number | null;
  isFar: boolean;
  /** The first of its local date, or the first of the undated. */
  startsDay: boolean;
  /** Set where an outing crosses zones: at its first photo and at each change. */
  showsZone: boolean;
};

function dayOf(photo: OutingPhoto) {
  const moment = momentOf(photo);
  return moment && localDayOf(moment);
}

export function timelineOf(photos: readonly OutingPhoto[]): Stop[] {
  const ordered = inCaptureOrder(photos);
  const path = pathOf(ordered);
  const dated = ordered.filter(({ captureAt }) => captureAt !== null);
  const crossesZones = new Set(dated.map(({ utcOffsetMin }) => utcOffsetMin)).size > 1;
  let pins = 0;

  return ordered.map((photo, index) => {
    const previous = ordered[index - 1];
    const position = positionOf(photo);
    const step = path.findIndex(({ photoId }) => photoId === photo.id);
    const [before, here, after] = [path[step - 1], path[step], path[step + 1]];
    return {
      photo,
      pin: position && { number: ++pins, position },
      fromPreviousM: before && here ? distanceM(before, here) : null,
      isFar: !!before && !!here && !!after && isLoneJump(before, here, after, FAR_FROM_OTHERS_M),
      startsDay: !previous || dayOf(previous) !== dayOf(photo),
      showsZone:
        crossesZones && photo.captureAt !== null && previous?.utcOffsetMin !== photo.utcOffsetMin,
    };
  });
}
