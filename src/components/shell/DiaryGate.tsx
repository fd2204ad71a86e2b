import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/PillButton";
import { Screen } from "@/components/ui/Screen";
import { StatusView } from "@/components/ui/StatusView";
import { AppContext } from "@/context/AppContext";
import { NewerDiaryError } from "@/db/database";
import { useAppEvents } from "@/hooks/useAppEvents";
import { useSystemLanguage } from "@/hooks/useSystemLanguage";
import { openApp } from "@/services/app";
import type { Services } from "@/services/contracts";
import { FONT_FILES } from "@/theme/fonts";

type Props = { services: Services; children: ReactNode };

/** Holds the splash until the fonts are in and the diary is open, or says why it will not open. */
export function DiaryGate({ services, children }: Props) {
  useSystemLanguage(services.system);
  const { t } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const opened = useQuery({
    queryKey: ["app"],
    queryFn: () => openApp(services),
    structuralSharing: false,
  });
  useAppEvents(opened.data);

  const ready = (fontsLoaded || !!fontError) && opened.isFetched;
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  if (opened.data) return <AppContext value={opened.data}>{children}</AppContext>;
  const cause = opened.error instanceof NewerDiaryError ? "newer" : "closed";
  return (
    <Screen>
      <StatusView title={t(`trouble.${cause}Title`)} body={t(`trouble.${cause}Body`)}>
        <PillButton label={t("common.retry")} onPress={() => void opened.refetch()} />
      </StatusView>
    </Screen>
  );
}
