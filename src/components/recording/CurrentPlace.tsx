import { useQuery, keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { Copy } from "@/components/ui/Copy";
import { useApp } from "@/context/AppContext";
import { useRecorder, useRecording } from "@/hooks/useRecording";
import { MINUTE_MS } from "@/outing/localTime";
import { nameQueueOf } from "@/services/names/nameQueue";

/** Where the walker is, looked up about once a minute, and only while the app is in front. */
export function CurrentPlace() {
  const { t } = useTranslation();
  const app = useApp();
  const recorder = useRecorder();
  const minute = useRecording(({ lastFixAt }) => Math.floor((lastFixAt ?? 0) / MINUTE_MS));
  const { data } = useQuery({
    queryKey: ["currentPlace", minute],
    enabled: AppState.currentState !== "background",
    queryFn: () => {
      const here = recorder.store.getState().route.at(-1);
      return here ? nameQueueOf(app).nameOf(here, true) : null;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const place = data?.placeName ?? data?.city;
  return (
    <Copy as="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {place ? t("recording.near", { place }) : t("recording.running")}
    </Copy>
  );
}
