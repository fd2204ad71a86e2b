import type { Services } from "./contracts";
import type { Database } from "@/db/database";
import { oncePer } from "@/utils/once";

/** The services once the diary is open: what every flow is built on. */
export type App = Services & { db: Database };

// Flows keep their state per app, so the same services must always give the same object.
const appOf = oncePer((services: Services) =>
  oncePer((db: Database): App => ({ ...services, db })),
);

export const openApp = async (services: Services) => appOf(services)(await services.database());
