import { nameQueueOf } from "./nameQueue";
import type { App } from "../app";
import { cardMakerOf } from "../cards/cardMaker";
import { changeEntry, readEntry } from "@/db/entries";
import { positionOf } from "@/outing/geo";
import type { OutingPhoto } from "@/outing/model";
import { namedAs } from "@/outing/photoEdits";

/** Looks up a photo's missing names. The result applies them to that photo as it is by then. */
export async function lookUpNames(app: App, photo: OutingPhoto, urgent: boolean) {
  const position = positionOf(photo);
  const hasName = photo.placeName !== null || photo.placeNameEdited;
  if (!position || (hasName && photo.city !== null)) return null;
  const place = await nameQueueOf(app).nameOf(position, urgent);
  return place && ((latest: OutingPhoto) => namedAs(latest, position, place));
}

/** Fills in an outing's blank names, the card's photos first, and lets the card catch up. */
export async function nameOuting(app: App, outingId: string) {
  const photos = (await app.db.read((sql) => readEntry(sql, outingId)))?.photos ?? [];

  async function nameThose(onCard: boolean) {
    const asked = photos
      .filter((photo) => photo.onCard === onCard)
      .map(async (photo) => [photo.id, await lookUpNames(app, photo, onCard)] as const);
    const namers = new Map(await Promise.all(asked));
    if (![...namers.values()].some(Boolean)) return;

    await app.db.write((sql) =>
      changeEntry(sql, outingId, (stored) => {
        const named = stored.photos.map((photo) => namers.get(photo.id)?.(photo) ?? photo);
        const changed = named.some((photo) => !stored.photos.includes(photo));
        return changed ? { ...stored, photos: named } : stored;
      }),
    );
    await cardMakerOf(app).catchUp(outingId);
  }

  await Promise.all([nameThose(true), nameThose(false)]);
}
