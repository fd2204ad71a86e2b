import { services } from "./services";
import { files } from "./standIns/files";
import { deliverFixes } from "./standIns/location/replay";
import { countTemporary } from "./standIns/objectUrls";
import { calls } from "./state/calls";

const query = async (source: string) => (await services.database()).read((sql) => sql.all(source));

const probe = { calls, query, deliverFixes, listFiles: files.list, countTemporary };

declare global {
  interface Window {
    /** What browser tests and benchmarks can ask of the stand-ins. */
    ambletDev: typeof probe;
  }
}

export function exposeProbe() {
  window.ambletDev = probe;
}
