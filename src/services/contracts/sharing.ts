/** Where the share sheet points on an iPad, in window points. */
export type ShareAnchor = { x: number; y: number; width: number; height: number };

export interface Sharing {
  /** Resolves the same whether the user shared or cancelled. */
  share(imageUri: string, anchor?: ShareAnchor): Promise<void>;
  /** Asks for add-only permission where the system needs one. */
  saveToPhotos(imageUri: string): Promise<"saved" | "refused">;
}
