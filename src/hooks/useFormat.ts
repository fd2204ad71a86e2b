import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useApp } from "@/context/AppContext";
import { createFormat } from "@/i18n/format";
import type { Language } from "@/i18n/languages";

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { system } = useApp();
  const language = i18n.language as Language;
  return useMemo(() => createFormat(t, language, system.uses24HourClock()), [t, language, system]);
}
