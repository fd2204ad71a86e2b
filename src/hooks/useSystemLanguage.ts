import { useLayoutEffect } from "react";

import { i18n } from "@/i18n";
import { languageFor } from "@/i18n/languages";
import type { SystemSettings } from "@/services/contracts/system";

/** Android changes language without restarting the app, so it is read again at each return. */
export function useSystemLanguage(system: SystemSettings) {
  useLayoutEffect(() => {
    const follow = () => {
      const language = languageFor(system.locales());
      if (language !== i18n.language) void i18n.changeLanguage(language);
    };
    follow();
    return system.onForeground(follow);
  }, [system]);
}
