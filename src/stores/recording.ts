import { createStore } from "zustand";

import type { Position } from "@/outing/geo";
import type { Outing } from "@/outing/model";
import type { LocationAccess } from "@/services/contracts/location";

export type RecordingState = {
  /** "interrupted" is a stored recording whose updates are off, as after a kill. */
  phase: "idle" | "starting" | "recording" | "interrupted";
  /** Why the last start failed, or why a recording is getting no fixes. */
  problem: Exclude<LocationAccess, "granted"> | "noFix" | null;
  outing: Outing | null;
  distanceM: number;
  route: readonly Position[];
  lastFixAt: number | null;
};

export const NOT_RECORDING: RecordingState = {
  phase: "idle",
  problem: null,
  outing: null,
  distanceM: 0,
  route: [],
  lastFixAt: null,
};

export const createRecordingStore = () => createStore(() => NOT_RECORDING);
