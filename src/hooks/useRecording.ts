import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useApp } from "@/context/AppContext";
import { recorderOf } from "@/services/recording/recorder";
import type { RecordingState } from "@/stores/recording";

export const useRecorder = () => recorderOf(useApp());

export const useRecording = <T>(select: (state: RecordingState) => T) =>
  useStore(useRecorder().store, select);

/** From timestamps, since timers stop in the background. An interrupted walk stands at its last fix. */
export function useElapsedSeconds(): number {
  const { clock } = useApp();
  const { outing, phase, lastFixAt } = useRecording((state) => state);
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const ticker = setInterval(() => setNow(clock.now()), 500);
    return () => clearInterval(ticker);
  }, [clock]);
  const until = Math.max(phase === "interrupted" ? 0 : now, lastFixAt ?? 0);
  return Math.max(Math.floor((until - (outing?.startedAt ?? until)) / 1000), 0);
}
