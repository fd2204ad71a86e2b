/** The app's own images. Rows hold names, since the folder's path changes between app updates. */
export interface FileStore {
  /** Moves a temporary file in under a new name. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** Null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  /** Removing what is already gone is not an error, here or in `discard`. */
  remove(name: string): Promise<void>;
  discard(temporaryUri: string): Promise<void>;
  /** Deletes whatever crops, snapshots, captures, picks and shares left behind. */
  clearTemporary(): Promise<void>;
}
