import { cardPhotosOf, idsOf, pickCardPhotos, withCardPhotos } from "./arrangement";
import { isUncropped } from "./crop";
import { MAX_TITLE_LENGTH, type Card, type Entry } from "./model";
import { photoLimit, withinPlan } from "./plan";
import {
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  type Outing,
  type OutingPhoto,
} from "@/outing/model";
import { momentsOf } from "@/outing/stats";
import { cutText, oneLine, textLength } from "@/utils/text";

export const withCard = (entry: Entry, choices: Partial<Card>): Entry => ({
  ...entry,
  card: { ...entry.card, ...choices },
});

export const withOuting = (entry: Entry, fields: Partial<Outing>): Entry => ({
  ...entry,
  outing: { ...entry.outing, ...fields },
});

export const withPhoto = (entry: Entry, photoId: string, fields: Partial<OutingPhoto>): Entry => ({
  ...entry,
  photos: entry.photos.map((photo) => (photo.id === photoId ? { ...photo, ...fields } : photo)),
});

export const hasOverlongWords = ({ outing, card, photos }: Entry) =>
  textLength(outing.note) > MAX_NOTE_LENGTH ||
  textLength(card.title ?? "") > MAX_TITLE_LENGTH ||
  photos.some(
    ({ onCard, placeName }) => onCard && textLength(placeName ?? "") > MAX_PLACE_NAME_LENGTH,
  );

/** Lays what the editor can change over the stored entry, which may have gained names meanwhile. */
export function withDraft(stored: Entry, draft: Entry): Entry {
  const { style, material, look, layout, mainPhotoId, cells, title } = draft.card;
  const photos = stored.photos.map((photo) => {
    const edited = draft.photos.find(({ id }) => id === photo.id);
    if (!edited) return { ...photo, onCard: false };
    const { crop, onCard, sortIndex } = edited;
    const placeNameEdited =
      edited.placeNameEdited && (photo.placeNameEdited || edited.placeName !== photo.placeName);
    const placeName = placeNameEdited ? edited.placeName : photo.placeName;
    return { ...photo, crop, onCard, sortIndex, placeNameEdited, placeName };
  });
  return {
    outing: { ...stored.outing, note: draft.outing.note },
    card: { ...stored.card, style, material, look, layout, mainPhotoId, cells, title },
    photos,
  };
}

/** Drops the stray white space that typing leaves. */
export const tidied = ({ outing, card, photos }: Entry): Entry => ({
  outing: { ...outing, note: outing.note.trim() },
  card: { ...card, title: oneLine(card.title) },
  // A photo that has left the card has no field in which an overlong name could be shortened.
  photos: photos.map((photo) => ({
    ...photo,
    placeName: oneLine(cutText(photo.placeName ?? "", MAX_PLACE_NAME_LENGTH)),
  })),
});

function withDatesOfPhotos(entry: Entry): Entry {
  if (entry.outing.kind === "recorded") return entry;
  const moments = momentsOf(entry);
  return withOuting(entry, {
    startedAt: moments[0]?.at ?? null,
    endedAt: moments.at(-1)?.at ?? null,
    utcOffsetMin: moments[0]?.offsetMin ?? entry.outing.utcOffsetMin,
  });
}

type PhotoChange = {
  photos: readonly OutingPhoto[];
  isPro: boolean;
  /** False for a photo that cannot be drawn now. */
  isUsable: (photo: OutingPhoto) => boolean;
};

/**
 * Gives an outing a new set of photos. A card that still has its automatic picks is picked afresh;
 * one that the user has worked on keeps its photos, and only those that left are replaced.
 */
export function withOutingPhotos(stored: Entry, { photos, isPro, isUsable }: PhotoChange): Entry {
  const before = withinPlan(stored, isPro);
  const held = cardPhotosOf(before);
  const pick = (from: readonly OutingPhoto[], count = photoLimit(isPro)) =>
    pickCardPhotos(from.filter(isUsable), count);
  const untouched =
    idsOf(held).join() === idsOf(pick(before.photos)).join() &&
    held.every((photo) => isUncropped(photo) && !photo.placeNameEdited);

  const staying = held.flatMap(({ id }) => photos.filter((photo) => photo.id === id));
  const others = photos.filter((photo) => !staying.includes(photo));
  const picks = untouched
    ? pick(photos)
    : [...staying, ...pick(others, held.length - staying.length)];
  return withDatesOfPhotos(withCardPhotos({ ...before, photos: [...photos] }, picks, before));
}
