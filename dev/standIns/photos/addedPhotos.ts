import { clear, createStore, setMany, values } from "idb-keyval";
import pLimit from "p-limit";
import { create } from "zustand";

import { usePhone } from "../../state/phone";
import { useSwitches } from "../../state/switches";
import { lastingUri } from "../objectUrls";
import type { Asset } from "./asset";
import type { ImportedPhoto } from "./importPhoto";

const FILES_AT_ONCE = 3;

const album = createStore("amblet-dev-photos", "photos");
let loading: Promise<void> | undefined;

export const useAddedPhotos = create<{ assets: readonly Asset[] }>(() => ({ assets: [] }));

function show(photos: readonly ImportedPhoto[]) {
  const added = photos.map(({ facts, images }) => ({
    facts,
    uris: images && { thumbnail: lastingUri(images.thumbnail), full: lastingUri(images.full) },
  }));
  useAddedPhotos.setState(({ assets }) => ({ assets: [...assets, ...added] }));
}

export const loadAddedPhotos = () => (loading ??= values<ImportedPhoto>(album).then(show));

export async function addPhotos(files: File[]) {
  const [{ importPhoto }] = await Promise.all([import("./importPhoto"), loadAddedPhotos()]);
  const photos = await pLimit(FILES_AT_ONCE).map(files, importPhoto);
  await setMany(
    photos.map((photo) => [photo.facts.assetId, photo]),
    album,
  );
  show(photos);
  const broken = photos.filter(({ images }) => !images).map(({ facts }) => facts.fileName);
  const warning = broken.length > 0 ? ` Listed but unreadable: ${broken.join(", ")}.` : "";
  return `Added ${photos.length} to the library.${warning}`;
}

export async function clearPhotos() {
  await loadAddedPhotos();
  await clear(album);
  const { assets } = useAddedPhotos.getState();
  useAddedPhotos.setState({ assets: [] });
  usePhone.setState({ hasSamples: false, downloaded: [] });
  useSwitches.setState({ "library-size": "own" });
  assets.flatMap(({ uris }) => Object.values(uris ?? {})).forEach(URL.revokeObjectURL);
}
