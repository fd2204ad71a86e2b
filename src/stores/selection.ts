import { createStore } from "zustand";

import { inOwnZone, realTime, settleOffsets } from "@/outing/captureTime";
import { MAX_OUTING_PHOTOS, type LibraryPhoto, type OutingPhoto } from "@/outing/model";
import { inCaptureOrder } from "@/outing/order";
import { spreadEvenly } from "@/utils/lists";

type Read = (picked: readonly LibraryPhoto[]) => Promise<{ photos: OutingPhoto[] }>;

export type SelectionState = {
  /** In capture order, as far as that is known yet. */
  picked: LibraryPhoto[];
  /** The picked photos that have been read, in capture order. */
  photos: OutingPhoto[];
  /** The user has corrected a pin or a time. */
  corrected: boolean;
};

/** The photos being chosen for an outing. Each is read as it is picked, so that Next is instant. */
export function createSelection(read: Read, held: readonly OutingPhoto[]) {
  // Outlives a deselection, so that picking a photo again brings its corrections back.
  const known = new Map(held.map((photo) => [photo.assetId, photo]));
  let reading: Promise<unknown> = Promise.resolve();

  function derive(chosen: readonly LibraryPhoto[]) {
    const photos = settleOffsets(chosen.flatMap(({ assetId }) => known.get(assetId) ?? []));
    const unread = chosen
      .filter(({ assetId }) => !known.has(assetId))
      .map((listed) => ({ ...listed, captureAt: realTime(listed.libraryTime), subSecond: 0 }));
    return { photos, picked: inCaptureOrder([...photos, ...unread]) };
  }

  const store = createStore<SelectionState>(() => ({ ...derive(held), corrected: false }));
  const choose = (chosen = store.getState().picked) => store.setState(derive(chosen));
  const isPicked = ({ assetId }: LibraryPhoto) =>
    store.getState().picked.some((picked) => picked.assetId === assetId);

  async function readEach(fresh: readonly LibraryPhoto[]) {
    for (const photo of (await read(fresh)).photos) {
      if (!known.has(photo.assetId)) known.set(photo.assetId, photo);
    }
    choose();
  }

  function update(photos: readonly LibraryPhoto[], change: (photo: OutingPhoto) => OutingPhoto) {
    for (const photo of store.getState().photos) {
      if (photos.some(({ assetId }) => assetId === photo.assetId)) {
        known.set(photo.assetId, change(photo));
      }
    }
    choose();
  }

  return {
    store,
    /** Picks as many as still fit, evenly spread. Says how many were wanted and how many taken. */
    add(listed: readonly LibraryPhoto[]) {
      const { picked } = store.getState();
      const wanted = listed.filter((photo) => !isPicked(photo));
      const taken = spreadEvenly(wanted, MAX_OUTING_PHOTOS - picked.length);
      choose([...picked, ...taken]);
      reading = Promise.all([
        reading,
        readEach(taken.filter(({ assetId }) => !known.has(assetId))),
      ]);
      return { wanted: wanted.length, taken: taken.length };
    },
    remove(listed: readonly LibraryPhoto[]) {
      const gone = new Set(listed.map(({ assetId }) => assetId));
      choose(store.getState().picked.filter(({ assetId }) => !gone.has(assetId)));
    },
    /** Reads the unlocated photos again, once the system has stopped hiding positions. */
    async findPositions() {
      const lacksPosition = (photo?: OutingPhoto) => photo?.locationSource === "none";
      const { photos } = await read([...known.values()].filter(lacksPosition));
      for (const { assetId, lat, lon, altitudeM, locationSource } of photos) {
        const photo = known.get(assetId);
        if (photo && lacksPosition(photo))
          known.set(assetId, inOwnZone({ ...photo, lat, lon, altitudeM, locationSource }));
      }
      choose();
    },
    whenRead: () => reading,
    update,
    correct(...change: Parameters<typeof update>) {
      update(...change);
      store.setState({ corrected: true });
    },
  };
}

export type Selection = ReturnType<typeof createSelection>;
