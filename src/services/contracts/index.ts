import type { Billing } from "./billing";
import type { CardCapture } from "./capture";
import type { CoverPicker } from "./coverPicker";
import type { FileStore } from "./files";
import type { LocationService } from "./location";
import type { Maps } from "./maps";
import type { PhotoLibrary } from "./photoLibrary";
import type { PlaceNamer } from "./placeNamer";
import type { Sharing } from "./sharing";
import type { Clock, Connectivity, SystemSettings } from "./system";
import type { Database } from "@/db/database";

/** Everything that differs between a phone and the browser. An entry point hands it in. */
export type Services = {
  photoLibrary: PhotoLibrary;
  coverPicker: CoverPicker;
  location: LocationService;
  placeNamer: PlaceNamer;
  billing: Billing;
  maps: Maps;
  capture: CardCapture;
  files: FileStore;
  sharing: Sharing;
  connectivity: Connectivity;
  system: SystemSettings;
  clock: Clock;
  /** The one migrated connection, shared with the background task. */
  database: () => Promise<Database>;
};
