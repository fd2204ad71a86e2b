import type { Services } from "../contracts";
import { systemClock } from "../systemClock";
import { billing } from "./billing";
import { capture } from "./capture";
import { connectivity } from "./connectivity";
import { coverPicker } from "./coverPicker";
import { files } from "./files";
import { location } from "./location";
import { maps } from "./maps";
import { photoLibrary } from "./photoLibrary";
import { placeNamer } from "./placeNamer";
import { sharing } from "./sharing";
import { system } from "./system";
import { openDiaryFile } from "@/db/diaryFile";

export const deviceServices: Services = {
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
  clock: systemClock,
  database: openDiaryFile,
};
