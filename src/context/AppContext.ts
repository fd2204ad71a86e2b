import { createContext, useContext } from "react";

import type { App } from "@/services/app";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error("useApp needs the root component above it");
  return app;
}
