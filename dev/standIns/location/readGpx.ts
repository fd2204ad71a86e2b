import { gpx } from "@tmcw/togeojson";

import type { Fix } from "@/services/contracts/location";
import { z } from "@/utils/zod";

const USUAL_ACCURACY_M = 10;

/** One value a point. A track of several segments has a list for each. */
const perPoint = z
  .array(z.unknown())
  .transform((values) => values.flat())
  .catch([]);
const pointValues = z.object({ times: perPoint, accuracys: perPoint });

/** togeojson reads extra values only inside <extensions>, and some loggers put this one outside. */
function moveAccuracyToExtensions(file: Document) {
  for (const accuracy of file.querySelectorAll("trkpt > accuracy")) {
    const extensions = file.createElement("extensions");
    accuracy.parentElement?.prepend(extensions);
    extensions.append(accuracy);
  }
}

/** The file's timed points in order. `t` counts from the first. */
export async function readGpx(file: File): Promise<Fix[]> {
  const xml = new DOMParser().parseFromString(await file.text(), "text/xml");
  if (xml.querySelector("parsererror") || xml.documentElement.localName !== "gpx") {
    throw new Error(`${file.name} is not a valid GPX file.`);
  }
  moveAccuracyToExtensions(xml);

  const fixes = gpx(xml).features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== "LineString" && geometry.type !== "MultiLineString") return [];
    const points =
      geometry.type === "LineString" ? geometry.coordinates : geometry.coordinates.flat();
    const { times, accuracys } = pointValues.parse(properties?.coordinateProperties ?? {});
    return points.map(([lon = NaN, lat = NaN, altitudeM = null], index) => ({
      t: typeof times[index] === "string" ? Date.parse(times[index]) : NaN,
      lat,
      lon,
      altitudeM,
      accuracyM: Number(accuracys[index]) || USUAL_ACCURACY_M,
    }));
  });
  const timed = fixes.filter(({ t }) => Number.isFinite(t)).sort((a, b) => a.t - b.t);
  const [first] = timed;
  if (!first) throw new Error(`${file.name} has no track with times to replay.`);
  return timed.map((fix) => ({ ...fix, t: fix.t - first.t }));
}
