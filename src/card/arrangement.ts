import { layoutForCount, LAYOUTS } from "./layout";
import type { Entry } from "./model";
import type { OutingPhoto } from "@/outing/model";
import { inCaptureOrder } from "@/outing/order";
import { spreadEvenly } from "@/utils/lists";

const TWIN_MS = 3000;

const hasHero = ({ card }: Entry) => LAYOUTS[card.layout].hasHero;

export const idsOf = (photos: readonly OutingPhoto[]) => photos.map(({ id }) => id);

/** The card's photos as they are drawn and numbered. A hero layout leads with the main one. */
export function cardPhotosOf(entry: Entry): OutingPhoto[] {
  const rank = ({ id, sortIndex }: OutingPhoto) =>
    hasHero(entry) && id === entry.card.mainPhotoId ? -1 : sortIndex;
  return entry.photos.filter(({ onCard }) => onCard).sort((a, b) => rank(a) - rank(b));
}

/** Puts exactly these photos on the card, in this order, in a layout that suits their count. */
export function arranged(entry: Entry, ids: readonly string[], mainId?: string | null): Entry {
  return {
    ...entry,
    photos: entry.photos.map((photo) => {
      const index = ids.indexOf(photo.id);
      return { ...photo, onCard: index >= 0, sortIndex: Math.max(index, 0) };
    }),
    card: {
      ...entry.card,
      layout: layoutForCount(entry.card.layout, ids.length),
      mainPhotoId: ids.find((id) => id === mainId) ?? ids[0] ?? null,
    },
  };
}

/** Changes the card's photos. An order or main photo that the user chose stays; defaults follow. */
export function withCardPhotos(
  entry: Entry,
  photos: readonly OutingPhoto[],
  before = entry,
): Entry {
  const held = cardPhotosOf(before);
  const ownOrder = idsOf(held).join() !== idsOf(inCaptureOrder(held)).join();
  const ownMain = ownOrder || before.card.mainPhotoId !== held[0]?.id;
  const ids = idsOf(ownOrder ? photos : inCaptureOrder(photos));
  return arranged(entry, ids, ownMain ? before.card.mainPhotoId : null);
}

export function withPhotoToggled(entry: Entry, photo: OutingPhoto): Entry {
  const held = cardPhotosOf(entry);
  const others = held.filter(({ id }) => id !== photo.id);
  return withCardPhotos(entry, others.length < held.length ? others : [...held, photo]);
}

/** The new photo takes the old one's place, as the main photo too. */
export function withPhotoReplaced(entry: Entry, oldId: string, photo: OutingPhoto): Entry {
  const swap = (id: string) => (id === oldId ? photo.id : id);
  return arranged(entry, idsOf(cardPhotosOf(entry)).map(swap), swap(entry.card.mainPhotoId ?? ""));
}

/** In a hero layout, whichever photo ends up first becomes the main one. */
export function withPhotoMoved(entry: Entry, photoId: string, toIndex: number): Entry {
  const ids = idsOf(cardPhotosOf(entry)).filter((id) => id !== photoId);
  ids.splice(Math.max(toIndex, 0), 0, photoId);
  return arranged(entry, ids, hasHero(entry) ? null : entry.card.mainPhotoId);
}

/** A new card's photos: an even spread without twins, holding one that was placed by hand. */
export function pickCardPhotos(photos: readonly OutingPhoto[], limit: number): OutingPhoto[] {
  const ordered = inCaptureOrder(photos);
  const exactTime = (photo: OutingPhoto) => (photo.captureAt ?? NaN) + photo.subSecond * 1000;
  const distinct: OutingPhoto[] = [];
  for (const photo of ordered) {
    const last = distinct.at(-1);
    if (!(last && exactTime(photo) - exactTime(last) <= TWIN_MS)) distinct.push(photo);
  }
  const picks = spreadEvenly(distinct, limit);

  const byHand = ordered.filter(({ locationSource }) => locationSource === "manual");
  if (byHand.some((photo) => picks.includes(photo))) return picks;
  // The swap that disturbs the spread least: its own twin, else a neighbour that is not an end.
  const cost = (placed: OutingPhoto, pick: OutingPhoto) => {
    if (Math.abs(exactTime(placed) - exactTime(pick)) <= TWIN_MS) return 0;
    const isEnd = pick === picks[0] || pick === picks.at(-1);
    return Math.abs(ordered.indexOf(placed) - ordered.indexOf(pick)) + (isEnd ? ordered.length : 0);
  };
  const [swap] = byHand
    .flatMap((placed) => picks.map((pick) => ({ placed, pick, cost: cost(placed, pick) })))
    .sort((a, b) => a.cost - b.cost);
  return inCaptureOrder(picks.map((pick) => (pick === swap?.pick ? swap.placed : pick)));
}
