import { samplePaths, SAMPLE_WALKS, sampleSize, type Sample } from "../../samples/walks";
import type { Asset, Shelf } from "./asset";
import { MINUTE_MS } from "@/outing/localTime";

export function sampleAsset(sample: Sample): Asset {
  const { name, time, place, altitudeM } = sample;
  return {
    facts: {
      assetId: `sample-${name}`,
      fileName: `${name}.jpg`,
      ...sampleSize(sample),
      libraryTime: Date.parse(time),
      wallClock: time.slice(0, 19).replaceAll("-", ":").replace("T", " "),
      subSecondTag: null,
      offsetTag: time.slice(19),
      lat: place?.lat ?? null,
      lon: place?.lon ?? null,
      altitudeM,
    },
    uris: samplePaths(sample),
    startsInCloud: sample.inCloud,
  };
}

export const SAMPLE_ASSETS = SAMPLE_WALKS.flatMap(({ samples }) => samples.map(sampleAsset));

const NEWEST_COPY = Date.parse("2026-05-31T18:00:00Z");
const COPIES_A_DAY = 20;

/** A sample under a name and time of its own, to fill a large library. */
function copyAt(index: number): Asset | undefined {
  const original = SAMPLE_ASSETS[index % SAMPLE_ASSETS.length];
  const minutesBack = Math.floor(index / COPIES_A_DAY) * 24 * 60 + (index % COPIES_A_DAY) * 15;
  return (
    original && {
      uris: original.uris,
      facts: {
        ...original.facts,
        assetId: `copy-${index}`,
        fileName: `copy-${index}.jpg`,
        libraryTime: NEWEST_COPY - minutesBack * MINUTE_MS,
        wallClock: null,
        offsetTag: null,
        // A stroll round one town, so that no copy lies far from its neighbours.
        lat: 38.72 + Math.sin(index / 7) / 100,
        lon: -9.14 + Math.cos(index / 11) / 100,
      },
    }
  );
}

export const shelfOfCopies = (length: number): Shelf => ({ length, at: copyAt });

export function findCopy(assetId: string, count: number) {
  const index = Number(/^copy-(\d+)$/.exec(assetId)?.[1]);
  return index < count ? copyAt(index) : undefined;
}
