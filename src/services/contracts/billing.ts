import type { Unsubscribe } from "@/utils/signal";

export const PRO_PRODUCT_ID = "amblet_pro";

export type Product = { id: string; displayPrice: string };
export type PurchaseOutcome = "purchased" | "pending" | "cancelled";

/** A call rejects when the store refuses or cannot be reached; Pro then stays as it was. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<"restored" | "none" | "cancelled">;
  /** False only when the store is sure that Pro is not owned. */
  currentEntitlement(): Promise<boolean>;
  /** Fires when a purchase completes outside `buy`, as when a pending one is approved. */
  onPurchased(listener: () => void): Unsubscribe;
}
