import { usePhone } from "../../state/phone";
import { switches } from "../../state/switches";
import { useAddedPhotos } from "./addedPhotos";
import type { Asset, Shelf } from "./asset";
import { findCopy, SAMPLE_ASSETS, shelfOfCopies } from "./sampleAssets";
import type { PhotoAccess } from "@/services/contracts/photoLibrary";

export const UNDATED = Number.MIN_SAFE_INTEGER;

const timeOf = (asset?: Asset) => asset?.facts.libraryTime ?? UNDATED;
const copyCount = () => Number(switches()["library-size"]) || 0;

export function photoAccess(): PhotoAccess {
  if (!usePhone.getState().askedForPhotos) return "refused";
  const chosen = switches()["photo-access"];
  return chosen === "no-positions" ? "full" : chosen;
}

export function slice(shelf: Shelf, start: number, end: number): Asset[] {
  const length = Math.min(end, shelf.length) - start;
  return Array.from({ length }, (_, step) => shelf.at(start + step) ?? []).flat();
}

/** How many assets are later than `time`, by halving, so that a page never scans the library. */
export function countLaterThan(shelf: Shelf, time: number) {
  let [low, high] = [0, shelf.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timeOf(shelf.at(middle)) > time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Samples and added files by id. A file added twice counts once. */
function ownAssets() {
  const samples = usePhone.getState().hasSamples ? SAMPLE_ASSETS : [];
  const all = [...samples, ...useAddedPhotos.getState().assets];
  return new Map(all.map((asset) => [asset.facts.assetId, asset]));
}

/** The part of the library that the app is allowed to see. */
export function sharedShelf(): Shelf {
  const access = photoAccess();
  if (access === "refused") return [];
  const whole = copyCount()
    ? shelfOfCopies(copyCount())
    : [...ownAssets().values()].sort((a, b) => timeOf(b) - timeOf(a));
  if (access === "full") return whole;
  // Manage both takes photos away and adds others.
  return usePhone.getState().selectionChanged ? slice(whole, 2, 14) : slice(whole, 0, 8);
}

export function findShared(assetId: string): Asset | undefined {
  return photoAccess() === "full"
    ? (findCopy(assetId, copyCount()) ?? ownAssets().get(assetId))
    : slice(sharedShelf(), 0, Infinity).find(({ facts }) => facts.assetId === assetId);
}
