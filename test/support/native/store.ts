import { expoModule, freshEachTest, isIos, nativeError, never } from "./modules";
import { phone } from "./system";
import { PRO_PRODUCT_ID } from "@/services/contracts/billing";

const platform = isIos ? "ios" : "android";
let orders = 0;

function order(fields) {
  const id = isIos ? `200000${++orders}` : `GPA.3300-${++orders}`;
  return {
    ...{ id, transactionId: id, purchaseToken: `token-${id}`, productId: PRO_PRODUCT_ID },
    ...{ purchaseState: "purchased", transactionDate: 1.8e12, quantity: 1, isAutoRenewing: false },
    ...(isIos ? { store: "apple" } : { store: "google", isAcknowledgedAndroid: false }),
    ...fields,
  };
}

const problem = (code) => ({ code, message: code, platform });
const rejection = (code) =>
  nativeError(code, `OPENIAP_ERROR_JSON:${JSON.stringify(problem(code))}`);

export const store = freshEachTest(
  () => ({
    price: "¥600",
    sellsPro: true,
    restricted: false,
    /** How the sheet ends: "purchased", "pending" or an error code, or a promise of one. */
    outcome: "purchased",
    /** How iOS's sign-in for a restore ends: null for success, an error's text, or a promise. */
    signIn: null,
    /** Whether an outcome's event comes after the request's promise has settled. */
    eventsLag: false,
    acknowledges: true,
    /** Native calls, by name, that never answer or that fail. */
    stalls: [],
    fails: [],
    purchases: [],
    finished: [],
    sheets: 0,
  }),
  {
    /** Puts a purchase in the account, with no event. */
    own(fields) {
      store.purchases = [order(fields)];
      return store.purchases[0];
    },
    approve: () => native.emit("purchase-updated", store.own()),
    refund() {
      const [refunded] = store.purchases.splice(0);
      if (isIos) native.emit("purchase-updated", { ...refunded, revocationDateIOS: 1.81e12 });
    },
  },
);

async function reach(call, needsNetwork = false) {
  if (store.stalls.includes(call)) await never();
  if (!store.fails.includes(call) && (phone.online || !needsNetwork)) return;
  if (isIos) native.emit("purchase-error", problem("network-error"));
  throw rejection("network-error");
}

function announce(event, payload) {
  if (store.eventsLag) setTimeout(() => native.emit(event, payload), 10);
  else native.emit(event, payload);
}

function finish(purchase) {
  store.finished.push(purchase.id);
  if (!isIos) purchase.isAcknowledgedAndroid = true;
}

const native = expoModule("ExpoIap", {
  async initConnection() {
    await reach("initConnection");
    if (store.restricted && !isIos) throw nativeError("init-connection");
    return !store.restricted;
  },
  async fetchProducts(request, androidSkus) {
    await reach("fetchProducts", true);
    return (isIos ? request.skus : androidSkus).flatMap((id) => {
      const product = { id, platform, type: "in-app", title: "Amblet Pro" };
      if (store.sellsPro && id === PRO_PRODUCT_ID) return { ...product, displayPrice: store.price };
      return isIos ? [] : { ...product, displayPrice: "", productStatusAndroid: "not-found" };
    });
  },
  async getAvailableItems() {
    await reach("getAvailableItems");
    return store.purchases.map((purchase) => ({ ...purchase }));
  },
  async requestPurchase({ request, skus }) {
    const productId = isIos ? request.apple.sku : skus[0];
    store.sheets++;
    const outcome = await store.outcome;
    if (outcome === "purchased" || (outcome === "pending" && !isIos)) {
      const purchase = { ...store.own({ productId, purchaseState: outcome }) };
      announce("purchase-updated", purchase);
      return isIos ? purchase : [purchase];
    }
    const code = outcome === "pending" ? "deferred-payment" : outcome;
    announce("purchase-error", problem(code));
    if (isIos) throw rejection(code);
    return [];
  },
  async finishTransaction(purchase, isConsumable) {
    if (!store.acknowledges || isConsumable) throw rejection("purchase-error");
    finish(purchase);
    return true;
  },
  // A refusal looks like success.
  async acknowledgePurchaseAndroid(token) {
    if (store.acknowledges) finish(store.purchases.find((item) => item.purchaseToken === token));
    return { responseCode: 0 };
  },
  async syncIOS() {
    const message = await store.signIn;
    // This call alone does not pass the store's error code on.
    if (message) throw nativeError("ERR_UNEXPECTED", message);
    return true;
  },
});
