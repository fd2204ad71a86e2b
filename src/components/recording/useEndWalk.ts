import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAction } from "@/hooks/useAction";
import { useRecorder } from "@/hooks/useRecording";

/** The two ways out of a recording. Ending leads on to the photo picker. */
export function useEndWalk() {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const open = usePathname() === "/record" ? router.replace : router.navigate;
  const failure = t("recording.endFailed");
  return {
    end: useAction(recorder.end, {
      failure,
      onDone: (outingId) => outingId && open(`/photos/${outingId}/choose`),
    }),
    discard: useAction(recorder.discard, { failure, onDone: () => router.dismissTo("/") }),
  };
}
