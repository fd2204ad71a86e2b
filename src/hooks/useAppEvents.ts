import { useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useLayoutEffect } from "react";

import type { App } from "@/services/app";
import { launch } from "@/services/launch";

/** Starts the app's flows before any screen uses them, and refreshes reads as their sources change. */
export function useAppEvents(app: App | undefined) {
  const queryClient = useQueryClient();
  useLayoutEffect(() => {
    if (!app) return;
    const refresh = async (queryKey: QueryKey) => {
      // A first read still under way would otherwise be kept, and it may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    };
    const refreshLibrary = () => void refresh(["library"]);
    const undo = [
      app.db.onChange((topic) => void refresh(["diary", ...topic])),
      app.photoLibrary.onChange(refreshLibrary),
      app.system.onForeground(refreshLibrary),
      launch(app),
    ];
    return () => undo.forEach((step) => step());
  }, [app, queryClient]);
}
