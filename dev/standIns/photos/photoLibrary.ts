import { calls } from "../../state/calls";
import { usePhone } from "../../state/phone";
import { onSwitch, switches } from "../../state/switches";
import { connectivity, requireNetwork } from "../connectivity";
import { delay } from "../delay";
import { useAddedPhotos } from "./addedPhotos";
import type { Asset } from "./asset";
import { countLaterThan, findShared, photoAccess, sharedShelf, slice, UNDATED } from "./shelves";
import type { LibraryPhoto } from "@/outing/model";
import type { PhotoLibrary } from "@/services/contracts/photoLibrary";
import { createSignal } from "@/utils/signal";

const DOWNLOAD_MS = 900;
/** Fails to load as an image, without a request. */
const NO_IMAGE = "data:,";

const changes = createSignal();
onSwitch(["photo-access", "library-size"], changes.emit);
useAddedPhotos.subscribe(() => changes.emit());
usePhone.subscribe((now, before) => {
  if (now.hasSamples !== before.hasSamples || now.selectionChanged !== before.selectionChanged) {
    changes.emit();
  }
});

function listed({ facts }: Asset): LibraryPhoto {
  const { assetId, fileName, width, height, libraryTime } = facts;
  return { assetId, fileName, width, height, libraryTime };
}

const isInCloud = (asset?: Asset) =>
  !!asset?.startsInCloud && !usePhone.getState().downloaded.includes(asset.facts.assetId);

const hidesPositions = () => switches()["photo-access"] === "no-positions";

export const photoLibrary: PhotoLibrary = {
  currentAccess: async () => photoAccess(),
  async requestAccess() {
    usePhone.setState({ askedForPhotos: true });
    return photoAccess();
  },
  hidesPositions: async () => hidesPositions(),
  manageSelection: async () =>
    usePhone.setState(({ selectionChanged }) => ({ selectionChanged: !selectionChanged })),
  onChange: changes.subscribe,
  async listPage({ offset, limit, from, to }) {
    calls.listPage += 1;
    const shelf = sharedShelf();
    const start = countLaterThan(shelf, to ?? Infinity) + offset;
    const tooEarly = from === undefined ? UNDATED : Math.ceil(from) - 1;
    const end = (from ?? to) === undefined ? shelf.length : countLaterThan(shelf, tooEarly);
    return slice(shelf, start, Math.min(start + limit, end)).map(listed);
  },
  async oldestTime() {
    const shelf = sharedShelf();
    return shelf.at(countLaterThan(shelf, UNDATED) - 1)?.facts.libraryTime ?? null;
  },
  async readFacts({ assetId, fileName }) {
    calls.readFacts += 1;
    const asset = findShared(assetId);
    if (!asset?.uris) throw new Error(`${fileName} cannot be read`);
    return hidesPositions()
      ? { ...asset.facts, lat: null, lon: null, altitudeM: null }
      : asset.facts;
  },
  async find(assetId) {
    const asset = findShared(assetId);
    return asset ? listed(asset) : null;
  },
  isInCloud: async (assetId) => isInCloud(findShared(assetId)),
  async download(assetId) {
    calls.download += 1;
    if (!isInCloud(findShared(assetId))) return;
    if (connectivity.isOnline()) await delay(DOWNLOAD_MS);
    requireNetwork();
    usePhone.setState(({ downloaded }) => ({ downloaded: [...downloaded, assetId] }));
  },
  uriOf(assetId, size) {
    const asset = findShared(assetId);
    if (size === "full" && isInCloud(asset) && !connectivity.isOnline()) return NO_IMAGE;
    return asset?.uris?.[size] ?? NO_IMAGE;
  },
};
