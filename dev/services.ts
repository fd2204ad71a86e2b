import { finishReinstall } from "./reinstall";
import { billing } from "./standIns/billing";
import { capture } from "./standIns/capture";
import { clock } from "./standIns/clock";
import { connectivity } from "./standIns/connectivity";
import { coverPicker } from "./standIns/coverPicker";
import { openDiary } from "./standIns/database";
import { files } from "./standIns/files";
import { location, watchRecording } from "./standIns/location/location";
import { maps } from "./standIns/map/maps";
import { loadAddedPhotos } from "./standIns/photos/addedPhotos";
import { photoLibrary } from "./standIns/photos/photoLibrary";
import { placeNamer } from "./standIns/places/placeNamer";
import { sharing } from "./standIns/sharing";
import { system } from "./standIns/system";
import type { Services } from "@/services/contracts";

/** The app waits for the diary before anything else, so the stand-ins get ready here too. */
async function database() {
  await finishReinstall();
  const [db] = await Promise.all([openDiary(), loadAddedPhotos()]);
  await watchRecording(db);
  return db;
}

export const services: Services = {
  photoLibrary,
  coverPicker,
  location,
  placeNamer,
  billing,
  maps,
  capture,
  files,
  sharing,
  connectivity,
  system,
  clock,
  database,
};
