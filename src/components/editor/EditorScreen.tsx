import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { CardPreview } from "./CardPreview";
import { CellsTab } from "./CellsTab";
import { ControlSheet } from "./ControlSheet";
import { CropEditor } from "./CropEditor";
import { LayoutTab } from "./LayoutTab";
import { PhotosTab } from "./PhotosTab";
import { StyleTab } from "./StyleTab";
import { useDraft } from "./useDraft";
import { WordsTab } from "./WordsTab";
import { collageOf } from "@/card/collage";
import { hasOverlongWords, withPhoto } from "@/card/edits";
import type { Entry } from "@/card/model";
import { WithEntry } from "@/components/outing/WithEntry";
import { ResetWarning } from "@/components/pro/ResetWarning";
import { Fill } from "@/components/ui/layout";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { TextButton } from "@/components/ui/TextButton";
import { hideToast, showToast } from "@/components/ui/toast";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { useAction } from "@/hooks/useAction";
import { useIsPro } from "@/hooks/useDiary";
import { useGoBack } from "@/hooks/useGoBack";
import { useGonePhotos } from "@/hooks/usePhotoStatus";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { palette } from "@/theme/tokens";

const TABS = ["photos", "layout", "style", "words", "cells"] as const;
type Tab = (typeof TABS)[number];

function Editor({ stored, isPro }: { stored: Entry; isPro: boolean }) {
  const { t } = useTranslation();
  const cardMaker = cardMakerOf(useApp());
  const goBack = useGoBack();
  const params = useLocalSearchParams<{ tab?: string }>();
  const draft = useDraft(stored, isPro);
  const { entry, content } = draft;
  const gone = useGonePhotos(content.photos);
  const [tab, setTab] = useState(TABS.find((id) => id === params.tab) ?? "photos");
  const [room, setRoom] = useState<number | null>(null);
  const [cropId, setCropId] = useState<string | null>(null);
  const save = useAction(submit, { failure: t("editor.failed") });
  const saved = save.result === "saved";

  const cropIndex = content.photos.findIndex(
    (photo) => photo.id === cropId && !gone.includes(photo),
  );
  const cropPhoto = content.photos[cropIndex];
  const cropFrame = room === null ? null : collageOf(content, room).frames[cropIndex];

  function refuse(where: Tab, message: string) {
    setTab(where);
    showToast(message, { warns: true });
  }

  async function submit() {
    Keyboard.dismiss();
    if (hasOverlongWords(entry)) return refuse("words", t("editor.overlong"));
    if (gone.length > 0) return refuse("photos", t("editor.needsPhotos"));
    hideToast();
    await cardMaker.save(entry);
    return "saved";
  }

  return (
    <Screen>
      <TopBar
        title={t("outing.editCard")}
        leaveLabel={t("common.cancel")}
        action={
          <TextButton
            kind="strong"
            label={t("common.save")}
            busy={save.busy || saved}
            onPress={save.run}
          />
        }
      />
      <Fill>
        <ControlSheet
          page={tab}
          preview={
            <CardPreview content={content} room={room} onRoom={setRoom} onCrop={setCropId} />
          }
          header={
            <Segments
              label={t("editor.sections")}
              options={TABS}
              value={tab}
              nameOf={(id) => t(`editor.${id}`)}
              onChange={setTab}
            />
          }
        >
          {/* The preview is laid out first, so that fifty thumbnails never hold it up. */}
          {tab === "photos" && room !== null && <PhotosTab draft={draft} onCrop={setCropId} />}
          {tab === "layout" && room !== null && <LayoutTab draft={draft} room={room} />}
          {tab === "style" && <StyleTab draft={draft} />}
          {tab === "words" && <WordsTab draft={draft} />}
          {tab === "cells" && <CellsTab draft={draft} />}
        </ControlSheet>
        {/* Takes every touch during a save: a change made then would be lost as the editor closes. */}
        {save.busy && <View collapsable={false} style={styles.shield} />}
      </Fill>
      {cropPhoto && cropFrame && (
        <CropEditor
          photo={cropPhoto}
          frame={cropFrame}
          onCancel={() => setCropId(null)}
          onDone={(crop) => {
            draft.propose(withPhoto(entry, cropPhoto.id, { crop }));
            setCropId(null);
          }}
        />
      )}
      <ResetWarning entry={stored} />
      <LeaveGuard unsaved={draft.unsaved} saving={save.busy} saved={saved} onSaved={goBack} />
    </Screen>
  );
}

export function EditorScreen() {
  const isPro = useIsPro();
  return (
    <WithEntry>
      {(stored) => isPro !== undefined && <Editor stored={stored} isPro={isPro} />}
    </WithEntry>
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", inset: 0, backgroundColor: palette.veil },
});
