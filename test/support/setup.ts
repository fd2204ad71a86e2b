import * as fc from "fast-check";

// Hermes lacks these, so no test may pass by leaning on them.
for (const name of [
  "Segmenter",
  "PluralRules",
  "ListFormat",
  "RelativeTimeFormat",
  "Locale",
  "DisplayNames",
]) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;

fc.configureGlobal({ seed: 20270107 });

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
