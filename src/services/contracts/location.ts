/** Every value but the first names why a walk cannot be recorded. */
export type LocationAccess = "granted" | "refused" | "approximate" | "off";

/** A reading as it arrives: possibly poor, repeated, late or from before the start. */
export type Fix = {
  t: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
  altitudeM: number | null;
};

export type LocationRequest = {
  /** The words of Android's notification. */
  notice: { title: string; body: string };
  onFixes: (fixes: Fix[]) => Promise<unknown>;
  /** The service reported an error. Updates carry on if they can. */
  onTrouble: () => void;
};

export interface LocationService {
  /** Never prompts. */
  currentAccess(): Promise<LocationAccess>;
  /** Asks for "while using" permission where needed, and resolves once every prompt has closed. */
  requestAccess(): Promise<LocationAccess>;
  /** Turns updates on, replacing any earlier request. If it rejects, they are off. */
  start(request: LocationRequest): Promise<void>;
  /** Safe at any time, also after a kill and while `start` is under way. */
  stop(): Promise<void>;
}
