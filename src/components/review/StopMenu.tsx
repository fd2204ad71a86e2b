import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SetTimeForm } from "./SetTimeForm";
import { ShiftForm } from "./ShiftForm";
import { useStopWords } from "@/components/photos/useStopWords";
import { Dialog } from "@/components/ui/Dialog";
import { Panel } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { showToast } from "@/components/ui/toast";
import { usePhotoFlow } from "@/context/PhotoFlowContext";
import { dotted } from "@/i18n/format";
import { takenOffMap } from "@/outing/photoEdits";
import type { Stop } from "@/outing/timeline";

type Props = { stop: Stop; onPlace: () => void; onClose: () => void };

/** Every correction to one photo. Its forms share one dialog, since iOS cannot swap two at once. */
export function StopMenu({ stop, onPlace, onClose }: Props) {
  const { photo, pin } = stop;
  const { t } = useTranslation();
  const { selection } = usePhotoFlow();
  const { nameOf, timeOf } = useStopWords();
  const [form, setForm] = useState<"setTime" | "shiftTimes" | null>(null);

  const closeThen = (step: () => void) => () => {
    onClose();
    step();
  };
  const offerUndo = (message: string, onPress: () => void) =>
    showToast(message, { action: { label: t("review.undo"), onPress } });

  function takeOff() {
    selection.correct([photo], takenOffMap);
    offerUndo(t("review.takenOff"), () => selection.update([photo], () => photo));
  }

  function remove() {
    selection.remove([photo]);
    offerUndo(t("review.removed"), () => selection.add([photo]));
  }

  return (
    <Dialog
      title={form ? t(`review.${form}`) : nameOf(stop)}
      body={form ? t(`time.${form}Hint`) : dotted(timeOf(stop), photo.fileName)}
      onClose={onClose}
    >
      {form === "setTime" && <SetTimeForm photo={photo} onDone={onClose} />}
      {form === "shiftTimes" && <ShiftForm photo={photo} onDone={onClose} />}
      {!form && (
        <Panel>
          <ListRow
            icon="pin"
            label={t(pin ? "review.movePin" : "review.placePin")}
            onPress={closeThen(onPlace)}
          />
          {pin && <ListRow icon="unpin" label={t("review.takeOff")} onPress={closeThen(takeOff)} />}
          <ListRow icon="clock" label={t("review.setTime")} onPress={() => setForm("setTime")} />
          {photo.captureAt !== null && (
            <ListRow
              icon="shift"
              label={t("review.shiftTimes")}
              onPress={() => setForm("shiftTimes")}
            />
          )}
          <ListRow
            danger
            icon="trash"
            label={t("review.removePhoto")}
            onPress={closeThen(remove)}
          />
        </Panel>
      )}
    </Dialog>
  );
}
