import pTimeout from "p-timeout";

import type { App } from "./app";
import { PRO_PRODUCT_ID } from "./contracts/billing";
import { writeEntitlement } from "@/db/entitlement";
import { oncePer } from "@/utils/once";

const STORE_LIMIT = { milliseconds: 12_000 };

/** Keeps the stored entitlement in step with the store. Whatever rejects leaves Pro as it was. */
export const proOf = oncePer(({ db, billing, clock, connectivity }: App) => {
  let unlocks = 0;

  const record = (proUnlocked: boolean) =>
    db.write((sql) =>
      writeEntitlement(sql, {
        proUnlocked,
        productId: PRO_PRODUCT_ID,
        lastVerifiedAt: clock.now(),
      }),
    );

  function unlock() {
    unlocks++;
    return record(true);
  }

  return {
    unlock,
    product: () => pTimeout(billing.getProduct(), STORE_LIMIT),
    async buy() {
      const outcome = await billing.buy();
      if (outcome === "purchased") await unlock();
      return outcome;
    },
    async restore() {
      const outcome = await billing.restore();
      if (outcome === "restored") await unlock();
      return outcome;
    },
    async check() {
      const unlocksBefore = unlocks;
      const owned = await pTimeout(billing.currentEntitlement(), STORE_LIMIT);
      // A "no" counts only online, and not if a purchase went through while we waited for it.
      if (owned || (connectivity.isOnline() && unlocks === unlocksBefore)) await record(owned);
    },
  };
});
