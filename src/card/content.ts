import { cardPhotosOf } from "./arrangement";
import { shownCells } from "./cells";
import type { Entry } from "./model";
import { noteForCard } from "./words";
import { positionOf } from "@/outing/geo";
import { localDayOf } from "@/outing/localTime";
import { listedAt, type OutingPhoto } from "@/outing/model";
import { pathOf } from "@/outing/order";
import { momentsOf, statsOf } from "@/outing/stats";
import { oneLine } from "@/utils/text";

/** Each name once, with the numbers of the photos taken there. */
function placesOf(photos: readonly OutingPhoto[]) {
  const numbersByName = new Map<string, number[]>();
  photos.forEach(({ placeName }, index) => {
    const name = oneLine(placeName);
    if (name) numbersByName.set(name, [...(numbersByName.get(name) ?? []), index + 1]);
  });
  return [...numbersByName].map(([name, numbers]) => ({
    name,
    numbers: photos.length > 1 ? numbers : [],
  }));
}

/** Everything that a card shows, before any language or size is applied. */
export function contentOf(entry: Entry) {
  const { outing, card } = entry;
  const photos = cardPhotosOf(entry);
  const main = photos.find(({ id }) => id === card.mainPhotoId) ?? photos[0] ?? null;
  const stats = statsOf(entry);
  const days = momentsOf(entry).sort((a, b) => localDayOf(a) - localDayOf(b));
  const autoTitle = oneLine(main?.placeName) ?? oneLine(main?.city);
  const title = oneLine(card.title) ?? autoTitle;
  const places = placesOf(photos);
  return {
    style: card.style,
    // A material is a pane over the main photo, so it needs one.
    material: main ? card.material : "none",
    look: card.look,
    layout: card.layout,
    photos,
    main,
    withMap: photos.some(positionOf),
    firstDay: days[0] ?? listedAt(outing),
    lastDay: days.at(-1) ?? listedAt(outing),
    /** Null stands for the date, here and in `title`. */
    autoTitle,
    title,
    places: places.every(({ name }) => name === title) ? [] : places,
    note: noteForCard(outing.note),
    cells: shownCells(card.cells, outing.kind, stats).map((id) => ({ id, value: stats[id] })),
  };
}

export type CardContent = ReturnType<typeof contentOf>;

/** The photo that the card's material lies over, if it has one. */
export const photoBehind = ({ material, main }: CardContent) => (material === "none" ? null : main);

/** Differs whenever the drawn card would. */
export const drawnKeyOf = ({ photos, main, autoTitle, ...rest }: CardContent) =>
  JSON.stringify([
    rest,
    main?.id,
    photos.map(({ id, crop, lat, lon }) => [id, crop.x, crop.y, crop.w, crop.h, lat, lon]),
    pathOf(photos).map(({ photoId }) => photoId),
  ]);

/** The stored image no longer shows what the entry says. */
export const isBehind = (entry: Entry) => entry.card.drawnKey !== drawnKeyOf(contentOf(entry));
