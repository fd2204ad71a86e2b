import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";
import pTimeout from "p-timeout";

import { fixLogOf } from "./fixLog";
import type { App } from "../app";
import { cardMakerOf } from "../cards/cardMaker";
import { onPhone } from "../systemClock";
import { blankCard } from "@/card/plan";
import { deleteOutingRows, readRecording, writeEntry, writeOuting } from "@/db/entries";
import { deletePointsAfter, readPoints } from "@/db/track";
import { i18n } from "@/i18n";
import { blankOuting, type Outing } from "@/outing/model";
import { createTrack, endedOuting } from "@/outing/track";
import { createRecordingStore, NOT_RECORDING, type RecordingState } from "@/stores/recording";
import { oncePer } from "@/utils/once";
import { quietly } from "@/utils/quietly";

const FIRST_FIX_LIMIT_MS = 15_000;

/** The one recording: idle → starting → recording → ended. Its steps run one at a time. */
export const recorderOf = oncePer((app: App) => {
  const { db, location, clock } = app;
  const store = createRecordingStore();
  const { getState, setState } = store;
  const queue = pLimit(1);
  const fixLog = fixLogOf(db);
  let track = createTrack();
  let firstFixTimer: ReturnType<typeof setTimeout> | undefined;

  const progress = () => ({
    distanceM: track.distanceM(),
    route: track.sketch(),
    lastFixAt: track.lastFixAt(),
  });

  fixLog.onStored(({ outingId, points }) => {
    const { outing, phase } = getState();
    if (outing?.id !== outingId) return;
    clearTimeout(firstFixTimer);
    track.add(points);
    setState({ ...progress(), phase: phase === "starting" ? "recording" : phase });
  });

  function turnOn() {
    const starting = location.start({
      notice: { title: i18n.t("recording.noticeTitle"), body: i18n.t("recording.noticeBody") },
      onFixes: async (fixes) => {
        if (!(await fixLog.store(fixes)) && getState().phase === "idle") await turnOff();
      },
      onTrouble: () => void recheckAccess(),
    });
    return pTimeout(starting, { milliseconds: FIRST_FIX_LIMIT_MS });
  }

  /** Should this fail, the next fix finds no recording and turns updates off itself. */
  function turnOff() {
    clearTimeout(firstFixTimer);
    return quietly(location.stop());
  }

  /** With updates off, takes the state from the diary. A start that never had a fix is dropped. */
  async function restore() {
    await quietly(fixLog.flush());
    const outing = await db.read(readRecording);
    track = createTrack(outing ? await db.read((sql) => readPoints(sql, outing.id)) : []);
    if (outing && track.lastFixAt() !== null) {
      return setState({ ...progress(), phase: "interrupted", outing, problem: null });
    }
    if (outing) await db.write((sql) => deleteOutingRows(sql, outing.id));
    if (getState().outing) setState(NOT_RECORDING);
  }

  async function failStart(problem: RecordingState["problem"]) {
    await turnOff();
    await quietly(restore());
    setState(getState().phase === "interrupted" ? { problem } : { ...NOT_RECORDING, problem });
  }

  async function begin() {
    await restore();
    if (getState().phase === "interrupted") return;
    setState({ phase: "starting" });
    const access = await location.requestAccess();
    if (access !== "granted") return failStart(access);

    const outing = blankOuting(randomUUID(), "recorded", onPhone(clock));
    await db.write((sql) => writeOuting(sql, outing));
    setState({ outing });
    const stillWaiting = () => getState().phase === "starting" && getState().outing === outing;
    firstFixTimer = setTimeout(
      () => void queue(async () => stillWaiting() && failStart("noFix")),
      FIRST_FIX_LIMIT_MS,
    );
    await turnOn();
  }

  /** A permission can lapse or return in the middle of a walk. Neither ends it. */
  const recheckAccess = () =>
    quietly(
      queue(async () => {
        const { phase, problem } = getState();
        if (phase !== "recording" && (!problem || problem === "noFix")) return;
        const access = await location.currentAccess();
        if (phase === "recording" && access === "granted" && problem) await turnOn();
        setState({ problem: access === "granted" ? null : access });
      }),
    );

  /** Stops updates, then settles the recording. If that fails it stays, to be settled again. */
  const settle = <T>(work: (recording: Outing) => Promise<T>) =>
    queue(async () => {
      const { outing } = getState();
      if (!outing) return null;
      await turnOff();
      try {
        const result = await work(outing);
        setState(NOT_RECORDING);
        return result;
      } catch (error) {
        setState({ phase: "interrupted" });
        throw error;
      }
    });

  return {
    store,
    recheckAccess,
    dismissProblem: () => setState({ problem: null }),
    /** The state once every step asked for so far has run. */
    whenSettled: () => queue(getState),
    async start() {
      if (getState().phase !== "idle") return;
      setState({ ...NOT_RECORDING, phase: "starting" });
      await queue(() => begin().catch(() => failStart("noFix")));
    },
    resume: () =>
      queue(async () => {
        if (getState().phase !== "interrupted") return;
        try {
          const access = await location.requestAccess();
          if (access !== "granted") return setState({ problem: access });
          await turnOn();
          setState({ phase: "recording", problem: null });
        } catch {
          await turnOff();
          setState({ problem: "noFix" });
        }
      }),
    /** Ends the walk at `at`. Resolves to the outing's id, or null if it had already ended. */
    end: (at: number) =>
      settle(async (recording) => {
        await fixLog.flush();
        await db.write(async (sql) => {
          await deletePointsAfter(sql, recording.id, at);
          const outing = endedOuting(recording, await readPoints(sql, recording.id), at);
          await writeEntry(sql, {
            outing: { ...outing, updatedAt: clock.now() },
            photos: [],
            card: blankCard(randomUUID(), "recorded"),
          });
        });
        void cardMakerOf(app).catchUp(recording.id);
        return recording.id;
      }),
    async discard() {
      await settle(({ id }) => db.write((sql) => deleteOutingRows(sql, id)));
    },
    /** Turns updates off, runs `work`, then offers whatever recording the diary still holds. */
    reset: (work?: () => Promise<unknown>) =>
      queue(async () => {
        await turnOff();
        if (getState().outing) setState({ phase: "interrupted" });
        await work?.();
        await restore();
      }),
  };
});
