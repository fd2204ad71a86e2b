/** `uri` is a temporary copy. Android gives no asset id. */
export type PickedImage = { uri: string; assetId: string | null };

export interface CoverPicker {
  /** Null if cancelled. */
  pick(): Promise<PickedImage | null>;
  /** A pick that finished after Android had killed the app behind the picker. */
  pendingPick(): Promise<PickedImage | null>;
}
