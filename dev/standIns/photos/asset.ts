import type { PhotoFacts } from "@/outing/model";

/** One photo in the stand-in library, wherever it came from. */
export type Asset = {
  facts: PhotoFacts;
  /** Null for a file that cannot be decoded. */
  uris: { thumbnail: string; full: string } | null;
  startsInCloud?: boolean;
};

/** Assets newest first, undated last. An array is one, but a shelf need not hold them all. */
export type Shelf = { length: number; at(index: number): Asset | undefined };
