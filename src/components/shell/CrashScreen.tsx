import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { DeadEnd } from "./DeadEnd";
import { PillButton } from "@/components/ui/PillButton";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <DeadEnd title={t("trouble.crashTitle")} body={t("trouble.crashBody")} onHome={retry}>
      <PillButton kind="outline" label={t("common.retry")} onPress={() => void retry()} />
    </DeadEnd>
  );
}
