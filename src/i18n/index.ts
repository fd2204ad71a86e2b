import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { LANGUAGES } from "./languages";
import type { Messages } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(LANGUAGES).map(([tag, { messages }]) => [tag, { translation: messages }]),
  ),
  // Nothing is ever drawn as markup.
  interpolation: { escapeValue: false },
});
