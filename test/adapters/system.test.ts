import { phone } from "../support/native";

import { connectivity } from "@/services/device/connectivity";
import { system } from "@/services/device/system";

beforeEach(() => void jest.useFakeTimers());

test("only a definite loss of connection is offline, and only changes are told", () => {
  const seen = [];
  const unsubscribe = connectivity.onChange(() => seen.push(connectivity.isOnline()));
  [true, null, false, false, null, true].forEach((online) => phone.setOnline(online));
  unsubscribe();
  expect(seen).toEqual([false, true]);
});

test("a change missed in the background is found on return", async () => {
  phone.online = false;
  phone.setAppState("active");
  await jest.advanceTimersByTimeAsync(0);
  expect(connectivity.isOnline()).toBe(false);
});

test("watching the connection calls no server", async () => {
  const fetch = jest.fn(() => new Promise(() => {}));
  globalThis.fetch = fetch;
  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).not.toHaveBeenCalled();
});

test("only a return to the app counts as foreground", () => {
  const listener = jest.fn();
  const unsubscribe = system.onForeground(listener);
  ["inactive", "background", "active"].forEach((state) => phone.setAppState(state));
  unsubscribe();
  phone.setAppState("active");
  expect(listener).toHaveBeenCalledTimes(1);
});

test("language and clock are read afresh, since Android changes them without a restart", () => {
  expect([system.locales()[0].languageCode, system.uses24HourClock()]).toEqual(["en", true]);
  Object.assign(phone, { locales: [{ languageCode: "ja" }], uses24hourClock: false });
  expect([system.locales()[0].languageCode, system.uses24HourClock()]).toEqual(["ja", false]);
});
