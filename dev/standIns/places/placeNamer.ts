import { placeIn, type Place } from "../../samples/places";
import { calls } from "../../state/calls";
import { switches } from "../../state/switches";
import { connectivity } from "../connectivity";
import { delay } from "../delay";
import { GAZETTEER } from "./gazetteer";
import { distanceM, type Position } from "@/outing/geo";
import type { PlaceNamer } from "@/services/contracts/placeNamer";

const PLACE_REACH_M = 4000;
const CITY_REACH_M = 200_000;
const USUAL_MS = 15;
const SLOW_MS = 3000;

let latest: { key: string; place: Promise<Place | null> } | undefined;

function nearest(places: readonly Place[], position: Position, reachM: number) {
  let best: { place: Place | null; metres: number } = { place: null, metres: reachM };
  for (const place of places) {
    const metres = distanceM(place, position);
    if (metres < best.metres) best = { place, metres };
  }
  return best.place;
}

async function cities() {
  const { cityMapping } = await import("city-timezones");
  return cityMapping.map(({ city, lat, lng }) => placeIn(city)(city, lat, lng));
}

async function geocode(position: Position) {
  calls.lookups += 1;
  await delay(switches()["slow-names"] ? SLOW_MS : USUAL_MS);
  return (
    nearest(GAZETTEER, position, PLACE_REACH_M) ?? nearest(await cities(), position, CITY_REACH_M)
  );
}

/** A position's name and city are asked for in turn, and share one call. */
function placeAt(lat: number, lon: number) {
  if (!connectivity.isOnline()) return null;
  const key = `${lat},${lon}`;
  if (latest?.key !== key) latest = { key, place: geocode({ lat, lon }) };
  return latest.place;
}

export const placeNamer: PlaceNamer = {
  lookup: async (lat, lon) => (await placeAt(lat, lon))?.name ?? null,
  lookupCity: async (lat, lon) => (await placeAt(lat, lon))?.city ?? null,
  spacingMs: 20,
};
