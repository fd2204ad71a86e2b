import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/PillButton";
import { Screen } from "@/components/ui/Screen";
import { StatusView } from "@/components/ui/StatusView";

type Props = { title: string; body: string; children?: ReactNode; onHome?: () => void };

/** A screen with nothing to show, and a way on. */
export function DeadEnd({ title, body, children, onHome }: Props) {
  const { t } = useTranslation();
  const goHome = () => {
    router.dismissTo("/");
    onHome?.();
  };
  return (
    <Screen>
      <StatusView title={title} body={body}>
        <PillButton label={t("common.goHome")} onPress={goHome} />
        {children}
      </StatusView>
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return <DeadEnd title={t("trouble.lostTitle")} body={t("trouble.lostBody")} />;
}
