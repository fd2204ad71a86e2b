import { isIos, phone, store } from "../support/native";

import { billing } from "@/services/device/billing";

const HOUR = 3_600_000;
const pass = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

/** How a call has ended after `ms`: its value, "failed" or "waiting". */
async function endOf(call, ms = 100) {
  let end = "waiting";
  call.then(
    (value) => (end = value),
    () => (end = "failed"),
  );
  await pass(ms);
  return end;
}

const onPurchased = jest.fn();
billing.onPurchased(onPurchased);

beforeEach(() => {
  jest.useFakeTimers();
  onPurchased.mockClear();
});

test("the product has the store's own price", async () => {
  expect(await billing.getProduct()).toEqual({ id: "amblet_pro", displayPrice: "¥600" });
});

test.each([{ sellsPro: false }, { restricted: true }])("with %j nothing is sold", async (state) => {
  Object.assign(store, state);
  expect(await endOf(billing.getProduct())).toBe("failed");
  expect(await endOf(billing.buy())).toBe("failed");
  expect(store.sheets).toBe(0);
});

describe.each([false, true])("buying (events after the promise: %s)", (eventsLag) => {
  beforeEach(() => void (store.eventsLag = eventsLag));

  test("a purchase is reported once and acknowledged once", async () => {
    expect(await endOf(billing.buy())).toBe("purchased");
    expect(store.finished).toEqual([store.purchases[0].id]);
    expect(onPurchased).not.toHaveBeenCalled();
    expect(await billing.currentEntitlement()).toBe(true);
  });

  test.each([
    ["user-cancelled", "cancelled"],
    ["service-error", "failed"],
  ])("%s ends as %s, and a second try works", async (outcome, end) => {
    store.outcome = outcome;
    expect(await endOf(billing.buy())).toBe(end);
    store.outcome = "purchased";
    expect(await endOf(billing.buy())).toBe("purchased");
  });

  test("a pending purchase counts only once it is approved", async () => {
    store.outcome = "pending";
    expect(await endOf(billing.buy())).toBe("pending");
    expect(await billing.currentEntitlement()).toBe(false);
    expect(store.finished).toEqual([]);
    expect(onPurchased).not.toHaveBeenCalled();

    store.approve();
    await pass();
    expect(onPurchased).toHaveBeenCalledTimes(1);
    expect(store.finished).toHaveLength(1);
  });

  test.each(["purchased", "pending"])("already owned and %s is no error", async (purchaseState) => {
    store.own({ purchaseState });
    store.outcome = "already-owned";
    expect(await endOf(billing.buy())).toBe(purchaseState);
  });
});

test("a double tap opens one sheet", async () => {
  expect(await Promise.all([billing.buy(), billing.buy()])).toEqual(["purchased", "purchased"]);
  expect(store.sheets).toBe(1);
});

test("a sheet outlasts any time limit, and a check that fails behind it", async () => {
  store.outcome = after(HOUR, "purchased");
  const buying = billing.buy();
  expect(await endOf(buying, HOUR / 2)).toBe("waiting");
  store.fails = ["fetchProducts"];
  expect(await endOf(billing.currentEntitlement())).toBe("failed");
  expect(await endOf(buying, HOUR)).toBe("purchased");
});

test.each([
  ["buy", "initConnection"],
  ["buy", "fetchProducts"],
  ["restore", "initConnection"],
  ["restore", "getAvailableItems"],
])("%s fails when %s stalls", async (call, step) => {
  store.stalls = [step];
  expect(await endOf(billing[call](), 15_000)).toBe("failed");
});

test("a failed acknowledgement still unlocks, and is made good at the next check", async () => {
  store.acknowledges = false;
  expect(await endOf(billing.buy())).toBe("purchased");
  expect(store.finished).toEqual([]);
  store.acknowledges = true;
  expect(await endOf(billing.currentEntitlement())).toBe(true);
  expect(store.finished).toHaveLength(1);
});

describe("the entitlement", () => {
  test("goes with a refund, which is never taken for a purchase", async () => {
    store.own();
    expect(await billing.currentEntitlement()).toBe(true);
    store.refund();
    expect(await billing.currentEntitlement()).toBe(false);
    expect(onPurchased).not.toHaveBeenCalled();
  });

  test("is not given by another product", async () => {
    store.own({ productId: "other" });
    expect(await billing.currentEntitlement()).toBe(false);
  });

  test("can be a yes offline, but never a no", async () => {
    phone.setOnline(false);
    expect(await endOf(billing.currentEntitlement())).toBe("failed");
    store.own();
    expect(await billing.currentEntitlement()).toBe(true);
  });
});

describe("restoring", () => {
  test("tells an earlier purchase from none", async () => {
    expect(await billing.restore()).toBe("none");
    store.own();
    expect(await billing.restore()).toBe("restored");
  });

  if (isIos) {
    test("a sign-in that is slowly declined is no error, unlike one that fails offline", async () => {
      store.signIn = after(HOUR, "Request Canceled");
      expect(await endOf(billing.restore(), HOUR)).toBe("cancelled");
      phone.setOnline(false);
      store.signIn = "The Internet connection appears to be offline.";
      expect(await endOf(billing.restore())).toBe("failed");
    });
  }
});
