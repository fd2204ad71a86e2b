import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { CoverBanner } from "./CoverBanner";
import { Field } from "@/components/ui/Field";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Awaiting } from "@/components/ui/StatusView";
import { TextButton } from "@/components/ui/TextButton";
import { showToast } from "@/components/ui/toast";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { MAX_COVER_TITLE_LENGTH as limit, type HomeCover } from "@/db/cover";
import { useAction } from "@/hooks/useAction";
import { useCover } from "@/hooks/useDiary";
import { useGoBack } from "@/hooks/useGoBack";
import { useStoredImage } from "@/hooks/useStoredImage";
import type { PickedImage } from "@/services/contracts/coverPicker";
import { saveCover } from "@/services/cover";
import { quietly } from "@/utils/quietly";
import { textLength } from "@/utils/text";

function CoverForm({ cover }: { cover: HomeCover }) {
  const { t } = useTranslation();
  const app = useApp();
  const goBack = useGoBack();
  const stored = useStoredImage("cover", [cover.imagePath]);
  const [title, setTitle] = useState(cover.title);
  const [picked, setPicked] = useState<PickedImage | null>(null);
  const pick = useAction(() => app.coverPicker.pick(), {
    failure: t("cover.pickFailed"),
    onDone: (image) => image && setPicked(image),
  });
  const save = useAction(() => saveCover(app, title, picked), { failure: t("common.saveFailed") });

  useEffect(() => {
    void quietly(app.coverPicker.pendingPick()).then((image) => image && setPicked(image));
  }, [app]);
  useEffect(() => () => void (picked && quietly(app.files.discard(picked.uri))), [app, picked]);

  const submit = () =>
    textLength(title) > limit ? showToast(t("editor.overlong"), { warns: true }) : save.run();
  const refusePick = () => {
    setPicked(null);
    showToast(t("cover.pickFailed"), { warns: true });
  };

  return (
    <>
      <TopBar
        title={t("cover.edit")}
        leaveLabel={t("common.cancel")}
        action={
          <TextButton kind="strong" label={t("common.save")} busy={save.busy} onPress={submit} />
        }
      />
      <ScreenBody>
        <CoverBanner
          title={title}
          imageUri={picked?.uri ?? stored.uri}
          onImageError={picked ? refusePick : stored.onError}
        />
        <Field
          label={t("cover.title")}
          value={title}
          limit={limit}
          placeholder={t("home.defaultTitle")}
          returnKeyType="done"
          onChangeText={setTitle}
        />
        <PillButton kind="outline" label={t("cover.choose")} onPress={pick.run} />
      </ScreenBody>
      <LeaveGuard
        unsaved={title !== cover.title || picked !== null}
        saving={save.busy}
        saved={save.done}
        onSaved={goBack}
      />
    </>
  );
}

export function CoverScreen() {
  const cover = useCover();
  return (
    <Screen modal>
      {cover.data ? <CoverForm cover={cover.data} /> : <Awaiting query={cover} />}
    </Screen>
  );
}
