import type { LibraryPhoto, PhotoFacts } from "@/outing/model";
import type { Unsubscribe } from "@/utils/signal";

export type PhotoAccess = "refused" | "limited" | "full";

export type PhotoPage = {
  offset: number;
  limit: number;
  /** Inclusive bounds on the library's time. Either one leaves undated photos out. */
  from?: number;
  to?: number;
};

export interface PhotoLibrary {
  /** Reads the permission, and never prompts. */
  currentAccess(): Promise<PhotoAccess>;
  /** Prompts only where access has not been granted. */
  requestAccess(): Promise<PhotoAccess>;
  /** True where the system strips every position because media-location access is refused. */
  hidesPositions(): Promise<boolean>;
  /** Opens the system's picker for limited access. It may resolve before the picker closes. */
  manageSelection(): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
  /** Newest first, undated last. A short page is the last. */
  listPage(page: PhotoPage): Promise<LibraryPhoto[]>;
  oldestTime(): Promise<number | null>;
  /** Never downloads. Sizes come back positive. Rejects for a photo that cannot be read. */
  readFacts(photo: LibraryPhoto): Promise<PhotoFacts>;
  /** What the id names now, or null if it was deleted or is no longer shared. */
  find(assetId: string): Promise<LibraryPhoto | null>;
  /** True while the original is only in the cloud. Uses no network. */
  isInCloud(assetId: string): Promise<boolean>;
  /** Fetches a cloud original; rejects offline or after a time limit. */
  download(assetId: string): Promise<void>;
  /** A source for expo-image and the image manipulator. */
  uriOf(assetId: string, size: "thumbnail" | "full"): string;
}
