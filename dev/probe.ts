import { services } from "./services";
import { files } from "./standIns/files";
import { deliverFixes } from "./standIns/location/replay";
import { countTemporary } from "./standIns/objectUrls";
import { calls } from "./state/calls";
import { reducedCopy } from "@/services/cutOut";

const query = async (source: string) => (await services.database()).read((sql) => sql.all(source));

/** Decodes and shrinks the newest photos as a save would, and does nothing else. */
async function shrinkNewest(limit: number, width: number) {
  const { photoLibrary } = services;
  for (const { assetId } of await photoLibrary.listPage({ offset: 0, limit })) {
    await files.discard(await reducedCopy(services, photoLibrary.uriOf(assetId, "full"), width));
  }
}

const probe = { calls, shrinkNewest, query, deliverFixes, listFiles: files.list, countTemporary };

declare global {
  interface Window {
    /** What browser tests and benchmarks can ask of the stand-ins. */
    ambletDev: typeof probe;
  }
}

export function exposeProbe() {
  window.ambletDev = probe;
}
