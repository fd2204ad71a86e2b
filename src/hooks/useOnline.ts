import { useSyncExternalStore } from "react";

import { useApp } from "@/context/AppContext";

export function useOnline(): boolean {
  const { connectivity } = useApp();
  return useSyncExternalStore(connectivity.onChange, connectivity.isOnline);
}
