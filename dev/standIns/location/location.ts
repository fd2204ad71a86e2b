import { usePhone } from "../../state/phone";
import { failOnce, switches } from "../../state/switches";
import { holdClock, releaseClock } from "../clock";
import { openDiary } from "../database";
import { beginReplay, endReplay, isReplaying, loadAddedWalk, useUpdates, walkOn } from "./replay";
import type { Database } from "@/db/database";
import { readRecording } from "@/db/entries";
import type { LocationRequest, LocationService } from "@/services/contracts/location";
import { oncePer } from "@/utils/once";

const TICK_MS = 250;
const SPEEDS = { paused: 0, walking: 1, fast: 30 };
/** How long the clock waits, once access is granted, for the start that should follow. */
const START_WAIT_MS = 3000;

let ticker: number | undefined;
let startWait: number | undefined;

const isOn = () => useUpdates.getState().request !== null;
const access = () =>
  usePhone.getState().askedForLocation ? switches()["location-access"] : "refused";

function tick(request: LocationRequest) {
  if (access() === "granted") void walkOn(TICK_MS * SPEEDS[switches().pace]);
  else request.onTrouble();
}

function setRequest(request: LocationRequest | null) {
  window.clearInterval(ticker);
  if (request) ticker = window.setInterval(() => tick(request), TICK_MS);
  useUpdates.setState({ request });
}

/** Updates are also off after a kill, so only the diary can tell whether the walk is over. */
async function endReplayIfOver(db: Database) {
  if (!isReplaying() || isOn()) return;
  if (!(await db.read(readRecording)) && !isOn()) endReplay();
}

/** Picks up the replay that a reload interrupted, and ends each replay with its recording. */
export const watchRecording = oncePer(async (db: Database) => {
  if (!isReplaying()) releaseClock();
  db.onChange(() => void endReplayIfOver(db));
  await Promise.all([loadAddedWalk(), endReplayIfOver(db)]);
});

export const location: LocationService = {
  currentAccess: async () => access(),
  async requestAccess() {
    usePhone.setState({ askedForLocation: true });
    if (access() === "granted") {
      // The app reads its start time next, and the walk must begin at that very instant.
      holdClock();
      window.clearTimeout(startWait);
      startWait = window.setTimeout(() => isReplaying() || releaseClock(), START_WAIT_MS);
    }
    return access();
  },
  async start(request) {
    setRequest(null);
    if (access() !== "granted") throw new Error(`Location access is ${access()}`);
    failOnce("fail-start");
    if (!isReplaying()) beginReplay();
    setRequest(request);
    void walkOn(0);
  },
  async stop() {
    setRequest(null);
    await endReplayIfOver(await openDiary());
  },
};
