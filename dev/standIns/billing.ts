import { usePhone } from "../state/phone";
import { switches } from "../state/switches";
import { requireNetwork } from "./connectivity";
import { delay } from "./delay";
import { foreground } from "./system";
import { PRO_PRODUCT_ID, type Billing } from "@/services/contracts/billing";
import { createSignal } from "@/utils/signal";

const SHEET_MS = 200;
const TIME_LIMIT_MS = 3000;

const purchased = createSignal();
const grant = () => usePhone.setState({ purchase: "owned", hasReceipt: true });

async function askStore() {
  requireNetwork();
  if (switches().store === "stalls") await new Promise<never>(() => undefined);
}

/** The store's own sheet, which buying and restoring both open. */
async function showSheet() {
  requireNetwork();
  const { store } = switches();
  await delay(store === "stalls" ? TIME_LIMIT_MS : SHEET_MS);
  if (store === "stalls" || store === "refuses") throw new Error(`The store ${store}`);
  return store;
}

export const billing: Billing = {
  async getProduct() {
    await askStore();
    return { id: PRO_PRODUCT_ID, displayPrice: "$4.99" };
  },
  async buy() {
    const outcome = await showSheet();
    if (outcome === "cancels") return "cancelled";
    if (outcome === "pending" && usePhone.getState().purchase !== "owned") {
      usePhone.setState({ purchase: "pending" });
      return "pending";
    }
    grant();
    return "purchased";
  },
  async restore() {
    if ((await showSheet()) === "cancels") return "cancelled";
    if (usePhone.getState().purchase !== "owned") return "none";
    grant();
    return "restored";
  },
  async currentEntitlement() {
    await askStore();
    return usePhone.getState().hasReceipt;
  },
  onPurchased: purchased.subscribe,
};

export function approvePurchase() {
  grant();
  purchased.emit();
}

export function refundPurchase() {
  usePhone.setState({ purchase: "none", hasReceipt: false });
  foreground.emit();
}
