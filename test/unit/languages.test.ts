import { i18n } from "@/i18n";
import { createFormat } from "@/i18n/format";
import { languageFor, LANGUAGES } from "@/i18n/languages";

/** Each key with the placeholders that its text uses. */
const outline = (messages) =>
  Object.entries(messages)
    .flatMap(([section, texts]) =>
      Object.entries(texts).map(
        ([key, text]) => `${section}.${key} ${text.match(/{{\w+}}/g)?.sort()}`,
      ),
    )
    .filter((line) => !line.includes("_one "))
    .sort();

test.each(["zh-Hans", "zh-Hant", "ja"])("%s has every key and placeholder of English", (tag) => {
  expect(outline(LANGUAGES[tag].messages)).toEqual(outline(LANGUAGES.en.messages));
});

test.each([
  [[["zh", null, "TW"]], "zh-Hant"],
  [[["zh", null, "HK"]], "zh-Hant"],
  [[["zh", "Hans", "HK"]], "zh-Hans"],
  [[["zh", "Hant", "CN"]], "zh-Hant"],
  [[["zh", null, null]], "zh-Hans"],
  [[["fr"], ["ja"], ["en"]], "ja"],
  [[["fr"]], "en"],
])("%j gets %s", (locales, language) => {
  const asSystem = ([languageCode, languageScriptCode, languageRegionCode]) => ({
    languageCode,
    languageScriptCode,
    languageRegionCode,
  });
  expect(languageFor(locales.map(asSystem))).toBe(language);
});

test.each([
  ["en", "1 outing", "2 outings"],
  ["ja", "1件のおでかけ", "2件のおでかけ"],
  ["zh-Hans", "1 次漫步", "2 次漫步"],
  ["zh-Hant", "1 趟散步", "2 趟散步"],
])("plurals in %s need no Intl.PluralRules", (tag, ...texts) => {
  expect([1, 2].map((count) => i18n.getFixedT(tag)("home.outings", { count }))).toEqual(texts);
});

test.each([
  ["en", "2015-06-11", "11 Jun 2015"],
  ["en", "2015-06-13", "11–13 Jun 2015"],
  ["en", "2015-07-02", "11 Jun – 2 Jul 2015"],
  ["en", "2016-06-13", "11 Jun 2015 – 13 Jun 2016"],
  ["ja", "2015-06-13", "2015年6月11日〜13日"],
  ["zh-Hant", "2015-07-02", "2015年6月11日–7月2日"],
])("in %s, 11 June 2015 to %s reads %s", (tag, last, text) => {
  const day = (date) => ({ at: Date.parse(`${date}T23:30-07:00`), offsetMin: -420 });
  expect(createFormat(i18n.getFixedT(tag), tag, true).dateRange(day("2015-06-11"), day(last))).toBe(
    text,
  );
});

test("times follow the 12- or 24-hour setting, and zones show their minutes only if they have any", () => {
  const moment = { at: Date.parse("2026-03-01T15:05+05:30"), offsetMin: 330 };
  const [clock24, clock12] = [true, false].map((setting) =>
    createFormat(i18n.getFixedT("en"), "en", setting),
  );
  expect([clock24.time(moment), clock12.time(moment)]).toEqual(["15:05", "3:05 PM"]);
  expect([330, -600, 0].map(clock24.zone)).toEqual(["UTC+5:30", "UTC−10", "UTC+0"]);
});
