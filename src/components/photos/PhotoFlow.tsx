import { router, Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { idsOf } from "@/card/arrangement";
import type { Entry } from "@/card/model";
import { WithEntry } from "@/components/outing/WithEntry";
import { ResetWarning } from "@/components/pro/ResetWarning";
import { stackOptions } from "@/components/shell/stackOptions";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { useApp } from "@/context/AppContext";
import { PhotoFlowContext } from "@/context/PhotoFlowContext";
import { useAction } from "@/hooks/useAction";
import { changeOutingPhotos, createPhotoOuting } from "@/services/outings";
import { readPhotos } from "@/services/photoReader";
import { createSelection } from "@/stores/selection";

type Props = { target: string; entry: Entry | null };

function Flow({ target, entry }: Props) {
  const { t } = useTranslation();
  const app = useApp();
  const [selection] = useState(() =>
    createSelection((picked) => readPhotos(app, picked), entry?.photos ?? []),
  );
  const unsaved = useStore(
    selection.store,
    ({ corrected, photos }) =>
      corrected || (!!entry && idsOf(photos).join() !== idsOf(entry.photos).join()),
  );
  const finish = useAction(
    () => {
      const { photos } = selection.store.getState();
      return entry ? changeOutingPhotos(app, target, photos) : createPhotoOuting(app, photos);
    },
    { failure: t("common.saveFailed") },
  );
  const busy = finish.busy || finish.done;

  return (
    <PhotoFlowContext
      value={{
        target,
        outing: entry?.outing ?? null,
        selection,
        finish: { run: finish.run, busy },
      }}
    >
      <Stack screenOptions={stackOptions} />
      {entry && <ResetWarning entry={entry} />}
      <LeaveGuard
        unsaved={unsaved}
        saving={finish.busy}
        saved={finish.done}
        onSaved={() => router.dismissTo(`/outing/${finish.result}`)}
      />
    </PhotoFlowContext>
  );
}

/** Choose, review and place: one selection, for a new outing or for one that exists. */
export function PhotoFlow() {
  const { target } = useLocalSearchParams<{ target: string }>();
  if (target === "new") return <Flow target={target} entry={null} />;
  return <WithEntry id={target}>{(entry) => <Flow target={target} entry={entry} />}</WithEntry>;
}
