import pTimeout from "p-timeout";

import type { App } from "../app";
import { cachePlace, readCachedPlace } from "@/db/placeCache";
import { languageFor } from "@/i18n/languages";
import type { Position } from "@/outing/geo";
import { MAX_PLACE_NAME_LENGTH, type Place } from "@/outing/model";
import { oncePer } from "@/utils/once";
import { quietly } from "@/utils/quietly";
import { cutText, oneLine } from "@/utils/text";

const LOOKUP_LIMIT_MS = 12_000;
/** No answer may mean that the geocoder is throttling, so the next lookup waits longer. */
const BACK_OFF = 3;

type Request = { key: string; position: Position; askers: ((place: Place | null) => void)[] };

/** The one line to the geocoder: cached by position, paced, urgent requests first. */
export const nameQueueOf = oncePer(({ db, placeNamer, connectivity, system }: App) => {
  let waiting: Request[] = [];
  let running = false;

  async function lookUp({ lat, lon }: Position): Promise<Place | null> {
    const asked = Promise.all([placeNamer.lookup(lat, lon), placeNamer.lookupCity(lat, lon)]);
    const answers = await pTimeout(asked, { milliseconds: LOOKUP_LIMIT_MS });
    const [placeName = null, city = null] = answers.map((answer) =>
      oneLine(cutText(answer ?? "", MAX_PLACE_NAME_LENGTH)),
    );
    return placeName || city ? { placeName, city } : null;
  }

  function answer(request: Request, place: Place | null) {
    waiting = waiting.filter((other) => other !== request);
    request.askers.forEach((tell) => tell(place));
  }

  async function serve(request: Request) {
    const cached = await quietly(db.read((sql) => readCachedPlace(sql, request.key)));
    if (cached || !connectivity.isOnline()) return answer(request, cached);

    const place = await quietly(lookUp(request.position));
    if (place?.placeName && waiting.includes(request)) {
      await quietly(db.write((sql) => cachePlace(sql, request.key, place)));
    }
    answer(request, place);
    const pause = placeNamer.spacingMs * (place ? 1 : BACK_OFF);
    await new Promise((resolve) => setTimeout(resolve, pause));
  }

  async function drain() {
    if (running) return;
    running = true;
    while (waiting[0]) await serve(waiting[0]);
    running = false;
  }

  return {
    /** Null offline or when the geocoder has no answer; asking again later tries again. */
    nameOf: (position: Position, urgent: boolean) =>
      new Promise<Place | null>((resolve) => {
        // Four decimals are about 11 m. The geocoder answers in the system's language.
        const spot = [position.lat, position.lon].map((degrees) => degrees.toFixed(4));
        const key = [languageFor(system.locales()), ...spot].join();
        const known = waiting.find((request) => request.key === key);
        const request = known ?? { key, position, askers: [] };
        request.askers.push(resolve);
        if (urgent) waiting = [request, ...waiting.filter((other) => other !== request)];
        else if (!known) waiting.push(request);
        void drain();
      }),
    /** Drops every request, so that none writes to the cache after the diary is cleared. */
    forget: () => waiting.forEach((request) => answer(request, null)),
  };
});
