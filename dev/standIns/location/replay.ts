import { createStore, del, get, set } from "idb-keyval";
import { create } from "zustand";

import { createStoredState } from "../../state/storedState";
import { switches } from "../../state/switches";
import { clock, holdClock, releaseClock } from "../clock";
import { scriptedWalk, wanderOn } from "./scriptedWalk";
import type { Fix, LocationRequest } from "@/services/contracts/location";

/** The scripted walk has no file. */
type Walk = { fileName: string | null; fixes: Fix[] };
type Progress = { startedAt: number | null; delivered: number };

const SCRIPTED: Walk = { fileName: null, fixes: scriptedWalk() };
const NOT_STARTED: Progress = { startedAt: null, delivered: 0 };
const ADDED = "added";

const walks = createStore("amblet-dev-walks", "walks");

export const useWalk = create<Walk>(() => SCRIPTED);
export const useProgress = createStoredState("amblet-dev-replay", NOT_STARTED);
/** The app's request, while updates are on. */
export const useUpdates = create<{ request: LocationRequest | null }>(() => ({ request: null }));

export const isReplaying = () => useProgress.getState().startedAt !== null;

export function beginReplay() {
  holdClock();
  useProgress.setState({ startedAt: clock.now(), delivered: 0 });
}

export function endReplay() {
  useProgress.setState(NOT_STARTED);
  releaseClock();
}

/** Delivers the next fixes in one batch, and moves the clock to the last of them. */
export async function deliverFixes(count: number) {
  const { request } = useUpdates.getState();
  const { startedAt, delivered } = useProgress.getState();
  const { fixes } = useWalk.getState();
  const end = fixes.at(-1);
  if (!request || startedAt === null || !end || count < 1 || switches()["no-fix"]) return;

  const batch = Array.from({ length: count }, (_, step) => {
    const index = delivered + step;
    const fix = fixes[index] ?? wanderOn(end, index + 1 - fixes.length);
    return { ...fix, t: startedAt + fix.t };
  });
  holdClock(batch.at(-1)?.t);
  useProgress.setState({ delivered: delivered + count });
  await request.onFixes(batch);
}

export const deliverRest = () =>
  deliverFixes(useWalk.getState().fixes.length - useProgress.getState().delivered);

/** Lets some of the walk's time pass, up to its end, and delivers the fixes that fall due. */
export async function walkOn(ms: number) {
  const { startedAt, delivered } = useProgress.getState();
  if (startedAt === null || switches()["no-fix"]) return;
  const { fixes } = useWalk.getState();
  const elapsed = Math.min(clock.now() + ms - startedAt, fixes.at(-1)?.t ?? 0);
  holdClock(startedAt + elapsed);
  await deliverFixes(fixes.findLastIndex(({ t }) => t <= elapsed) + 1 - delivered);
}

export async function loadAddedWalk() {
  const added = await get<Walk>(ADDED, walks);
  if (added) useWalk.setState(added);
}

/** Replays a GPX file from now on, or the scripted walk if given none. */
export async function chooseWalk(file?: File) {
  if (isReplaying()) throw new Error("End the outing before changing the walk.");
  if (!file) {
    await del(ADDED, walks);
    return useWalk.setState(SCRIPTED);
  }
  const { readGpx } = await import("./readGpx");
  const walk = { fileName: file.name, fixes: await readGpx(file) };
  await set(ADDED, walk, walks);
  useWalk.setState(walk);
}
