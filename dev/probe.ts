import { files } from "./standIns/files";
import { deliverFixes } from "./standIns/location/replay";
import { countTemporary } from "./standIns/objectUrls";
import { calls } from "./state/calls";

const probe = { calls, deliverFixes, listFiles: files.list, countTemporary };

declare global {
  interface Window {
    /** What browser tests and benchmarks can ask of the stand-ins. */
    ambletDev: typeof probe;
  }
}

export function exposeProbe() {
  window.ambletDev = probe;
}
