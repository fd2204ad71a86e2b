import type { Services } from "./contracts";
import type { Database } from "@/db/database";

/** The services once the diary is open: what every flow is built on. */
export type App = Services & { db: Database };
