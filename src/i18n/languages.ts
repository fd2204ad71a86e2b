import { enGB } from "date-fns/locale/en-GB";
import { ja as jaJP } from "date-fns/locale/ja";
import { zhCN } from "date-fns/locale/zh-CN";
import { zhTW } from "date-fns/locale/zh-TW";

import { en } from "./locales/en";
import { ja } from "./locales/ja";
import { zhHans } from "./locales/zh-Hans";
import { zhHant } from "./locales/zh-Hant";
import type { SystemLocale } from "@/services/contracts/system";

export const LANGUAGES = {
  en: { name: "English", messages: en, dates: enGB },
  "zh-Hans": { name: "简体中文", messages: zhHans, dates: zhCN },
  "zh-Hant": { name: "繁體中文", messages: zhHant, dates: zhTW },
  ja: { name: "日本語", messages: ja, dates: jaJP },
};

export type Language = keyof typeof LANGUAGES;

const TRADITIONAL_REGIONS = ["TW", "HK", "MO"];

function tagOf({ languageCode, languageScriptCode, languageRegionCode }: SystemLocale) {
  if (languageCode !== "zh") return languageCode ?? "";
  const regionScript = TRADITIONAL_REGIONS.includes(languageRegionCode ?? "") ? "Hant" : "Hans";
  return `zh-${languageScriptCode ?? regionScript}`;
}

/** The first of the user's languages that Amblet speaks, else English. */
export const languageFor = (locales: readonly SystemLocale[]): Language =>
  locales.map(tagOf).find((tag): tag is Language => tag in LANGUAGES) ?? "en";
