import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { useEndWalk } from "./useEndWalk";
import { Dialog } from "@/components/ui/Dialog";
import { grow, Row } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/PillButton";
import { useApp } from "@/context/AppContext";
import { useRecorder, useRecording } from "@/hooks/useRecording";
import { isShortWalk } from "@/outing/track";

type Props = { exits: ReturnType<typeof useEndWalk>; onResume?: () => void };

/** End for a running walk; Resume and Finish for an interrupted one. */
export function WalkControls({ exits: { end, discard }, onResume }: Props) {
  const { t } = useTranslation();
  const { clock } = useApp();
  const recorder = useRecorder();
  const interrupted = useRecording(({ phase }) => phase === "interrupted");
  // The walk ends at the tap, however long its confirmation takes.
  const [ending, setEnding] = useState<{ at: number; short: boolean } | null>(null);

  function ask() {
    const { outing, distanceM, lastFixAt } = recorder.store.getState();
    const at = (interrupted ? lastFixAt : null) ?? Math.max(clock.now(), lastFixAt ?? 0);
    const short = isShortWalk(distanceM, (at - (outing?.startedAt ?? at)) / 1000);
    if (interrupted && !short) end.run(at);
    else setEnding({ at, short });
  }

  const closeThen = (step?: () => void) => () => {
    setEnding(null);
    step?.();
  };
  const resume = () => {
    void recorder.resume();
    onResume?.();
  };
  const busy = end.busy || discard.busy;

  return (
    <Row wrap>
      {interrupted && <PillButton label={t("recording.resume")} onPress={resume} style={grow} />}
      <PillButton
        kind={interrupted ? "outline" : "filled"}
        label={t(interrupted ? "recording.finish" : "recording.end")}
        busy={busy}
        onPress={ask}
        style={grow}
      />
      {ending && (
        <Dialog
          title={t(ending.short ? "recording.shortTitle" : "recording.endTitle")}
          body={t(ending.short ? "recording.shortBody" : "recording.endBody")}
          onClose={closeThen()}
        >
          <PillButton
            label={t(ending.short ? "recording.keep" : "recording.endConfirm")}
            onPress={closeThen(() => end.run(ending.at))}
          />
          {ending.short && (
            <PillButton
              kind="danger"
              label={t("common.discard")}
              onPress={closeThen(discard.run)}
            />
          )}
        </Dialog>
      )}
    </Row>
  );
}
