import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
  type Purchase,
} from "expo-iap";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

import { PRO_PRODUCT_ID, type Billing, type PurchaseOutcome } from "../contracts/billing";
import { connectivity } from "./connectivity";
import { errorCode } from "./errorCode";
import { createSignal } from "@/utils/signal";

const purchasedElsewhere = createSignal();
let listening = false;
let buying: Promise<PurchaseOutcome> | undefined;
/** Settles the purchase sheet that is open now. */
let sheet: { resolve(purchase: Purchase): void; reject(error: unknown): void } | undefined;
/** What `buy` last reported, since its event can come after its promise. */
let boughtId: string | undefined;

/** For steps that wait on the store. The user's time in a sheet has no limit. */
const promptly = <T>(step: Promise<T>) => pTimeout(step, { milliseconds: 15_000 });

const isPro = (purchase: Purchase | null) => purchase?.productId === PRO_PRODUCT_ID;

/** On iOS a refunded purchase still reads "purchased". */
const isPaid = (purchase: Purchase) =>
  purchase.purchaseState === "purchased" &&
  !("revocationDateIOS" in purchase && purchase.revocationDateIOS);

/** Google refunds what stays unacknowledged and hides a refusal, so every check tries again. */
function acknowledge(purchase: Purchase) {
  if ("isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid) return;
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

function listen() {
  purchaseUpdatedListener((purchase) => {
    if (!isPro(purchase)) return;
    if (sheet) return sheet.resolve(purchase);
    if (!isPaid(purchase) || purchase.id === boughtId) return;
    purchasedElsewhere.emit();
    acknowledge(purchase);
  });
  // iOS rejects the request itself, and sends errors here that are not the purchase's.
  if (Platform.OS === "android") purchaseErrorListener((error) => sheet?.reject(error));
  listening = true;
}

async function connect() {
  if (!listening) listen();
  if (!(await promptly(initConnection()))) throw new Error("Purchases are restricted");
}

async function getProduct() {
  await connect();
  const [product] =
    (await promptly(fetchProducts({ skus: [PRO_PRODUCT_ID], type: "in-app" }))) ?? [];
  // For a product it does not know, Android sends a placeholder with no price.
  if (!product?.displayPrice) throw new Error(`The store does not offer ${PRO_PRODUCT_ID}`);
  return { id: product.id, displayPrice: product.displayPrice };
}

async function listPurchases() {
  await connect();
  const purchases = (await promptly(getAvailablePurchases())).filter(isPro);
  purchases.filter(isPaid).forEach(acknowledge);
  return purchases;
}

async function currentEntitlement() {
  if ((await listPurchases()).some(isPaid)) return true;
  // The list comes from a cache on the phone, so it only proves a "no" while the store answers.
  if (!connectivity.isOnline()) throw new Error("The store cannot be reached");
  await getProduct();
  return false;
}

/** An outcome comes as the request's result, as an event, or as both. The first one counts. */
async function showSheet(): Promise<Purchase> {
  const announced = new Promise<Purchase>((resolve, reject) => (sheet = { resolve, reject }));
  const returned = requestPurchase({
    type: "in-app",
    request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
  }).then((result) => [result].flat().find(isPro) ?? promptly(announced));
  return Promise.race([announced, returned]).finally(() => (sheet = undefined));
}

function outcomeOf(purchases: Purchase[]): PurchaseOutcome {
  if (purchases.some(isPaid)) return "purchased";
  if (purchases.some(({ purchaseState }) => purchaseState === "pending")) return "pending";
  throw new Error("The store did not complete the purchase");
}

async function buy(): Promise<PurchaseOutcome> {
  await getProduct();
  try {
    const purchase = await showSheet();
    if (isPaid(purchase)) {
      boughtId = purchase.id;
      acknowledge(purchase);
    }
    return outcomeOf([purchase]);
  } catch (error) {
    switch (errorCode(error)) {
      case ErrorCode.UserCancelled:
        return "cancelled";
      case ErrorCode.DeferredPayment:
        return "pending";
      case ErrorCode.AlreadyOwned:
        return outcomeOf(await listPurchases());
      default:
        throw error;
    }
  }
}

export const billing: Billing = {
  getProduct,
  currentEntitlement,
  buy: () => (buying ??= buy().finally(() => (buying = undefined))),
  async restore() {
    await connect();
    // Not `restorePurchases`: it joins this sign-in sheet to a listing, which needs a time limit.
    const synced = Platform.OS !== "ios" || (await syncIOS().catch(() => false));
    if (await currentEntitlement()) return "restored";
    // A failed sync loses its error code on the way here. The store answers, so the user declined.
    return synced ? "none" : "cancelled";
  },
  onPurchased: purchasedElsewhere.subscribe,
};
