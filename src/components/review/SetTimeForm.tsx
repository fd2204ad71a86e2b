import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NumberFields } from "./NumberFields";
import { ErrorLine } from "@/components/ui/ErrorLine";
import { PillButton } from "@/components/ui/PillButton";
import { useApp } from "@/context/AppContext";
import { usePhotoFlow } from "@/context/PhotoFlowContext";
import { readWallClock } from "@/outing/captureTime";
import { wallClockOf } from "@/outing/localTime";
import { momentOf, type OutingPhoto } from "@/outing/model";
import { timedAt } from "@/outing/photoEdits";
import { onPhone } from "@/services/systemClock";

type Props = { photo: OutingPhoto; onDone: () => void };

export function SetTimeForm({ photo, onDone }: Props) {
  const { t } = useTranslation();
  const { clock } = useApp();
  const { selection } = usePhotoFlow();
  const [initial] = useState(() => {
    const latest = selection.store.getState().photos.map(momentOf).findLast(Boolean);
    const start = wallClockOf(momentOf(photo) ?? latest ?? onPhone(clock));
    const part = (pattern: string) => format(start, pattern);
    return {
      year: part("y"),
      month: part("M"),
      day: part("d"),
      hour: part("HH"),
      minute: part("mm"),
    };
  });
  const [fields, setFields] = useState(initial);
  const { year, month, day, hour, minute } = fields;
  const wellFormed = [month, day, hour, minute].every((text) => /^\d\d?$/.test(text));
  const wallClock = wellFormed ? readWallClock(`${year}:${month}:${day} ${hour}:${minute}`) : null;
  const onChange = (name: keyof typeof fields, value: string) =>
    setFields({ ...fields, [name]: value });

  function save() {
    if (wallClock !== null && (fields !== initial || photo.captureAt === null)) {
      selection.correct([photo], (latest) =>
        timedAt(latest, wallClock, (at) => clock.offsetMinAt(at)),
      );
    }
    onDone();
  }

  return (
    <>
      <NumberFields names={["year", "month", "day"]} values={fields} onChange={onChange} />
      <NumberFields names={["hour", "minute"]} values={fields} onChange={onChange} />
      {wallClock === null && <ErrorLine message={t("time.invalid")} />}
      <PillButton label={t("common.save")} disabled={wallClock === null} onPress={save} />
    </>
  );
}
