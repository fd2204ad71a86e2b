import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { Outing } from "@/outing/model";
import type { Selection, SelectionState } from "@/stores/selection";

type PhotoFlow = {
  /** The outing's id, or "new", as it stands in this flow's routes. */
  target: string;
  /** The outing whose photos are being changed; null while creating one. */
  outing: Outing | null;
  selection: Selection;
  finish: { run: () => void; busy: boolean };
};

export const PhotoFlowContext = createContext<PhotoFlow | null>(null);

export function usePhotoFlow(): PhotoFlow {
  const flow = useContext(PhotoFlowContext);
  if (!flow) throw new Error("usePhotoFlow needs the photos layout above it");
  return flow;
}

export const useSelected = <T>(select: (state: SelectionState) => T) =>
  useStore(usePhotoFlow().selection.store, select);
