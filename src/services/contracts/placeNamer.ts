/** One geocoder call serves both. Null where it is slow, unreachable, refuses or knows none. */
export interface PlaceNamer {
  lookup(lat: number, lon: number): Promise<string | null>;
  lookupCity(lat: number, lon: number): Promise<string | null>;
  /** The pause between lookups that keeps within the geocoder's rate limit. */
  readonly spacingMs: number;
}
