import { startApp } from "../support/testApp";
import { readIsPro } from "@/db/entitlement";
import { launch } from "@/services/launch";
import { proOf } from "@/services/pro";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launched() {
  const { app, phone } = await startApp();
  launch(app);
  const isPro = () => jest.advanceTimersByTimeAsync(20_000).then(() => app.db.read(readIsPro));
  return { phone, pro: proOf(app), isPro };
}

test.each([
  ["purchased", true],
  ["cancelled", false],
  ["pending", false],
  ["refused", false],
])("after a %s purchase, Pro is %s", async (outcome, unlocked) => {
  const { phone, pro, isPro } = await launched();
  phone.billing.outcome = outcome;
  expect(await pro.buy().catch(({ message }) => message)).toBe(outcome);
  expect(await isPro()).toBe(unlocked);
});

test("a pending purchase unlocks on approval", async () => {
  const { phone, isPro } = await launched();
  phone.billing.approve();
  expect(await isPro()).toBe(true);
});

test("a refund removes Pro at the next check, but being offline or a slow store never does", async () => {
  const { phone, pro, isPro } = await launched();
  await pro.buy();
  phone.billing.owned = false;
  phone.online = false;
  phone.returnToApp();
  expect(await isPro()).toBe(true);
  phone.online = true;
  jest.spyOn(phone.billing, "currentEntitlement").mockReturnValueOnce(new Promise(() => {}));
  phone.returnToApp();
  expect(await isPro()).toBe(true);
  phone.returnToApp();
  expect(await isPro()).toBe(false);
});

test("a check that began before a purchase cannot take it back", async () => {
  const { phone, pro, isPro } = await launched();
  phone.billing.currentEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, false));
  phone.returnToApp();
  await pro.buy();
  expect(await isPro()).toBe(true);
});
