import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DeleteButton } from "./DeleteButton";
import { RouteAndPhotos } from "./RouteAndPhotos";
import { StatsPanel } from "./StatsPanel";
import { useEntryTitle } from "./useEntryTitle";
import { WithEntry } from "./WithEntry";
import { cardPhotosOf } from "@/card/arrangement";
import type { Entry } from "@/card/model";
import { SavedCard, useCardImage } from "@/components/card/SavedCard";
import { WithheldNotice } from "@/components/photos/WithheldNotice";
import { Copy } from "@/components/ui/Copy";
import { grow, Panel, Row, Section } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { useOnline } from "@/hooks/useOnline";
import { useGonePhotos } from "@/hooks/usePhotoStatus";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { completeOuting } from "@/services/outings";
import { space } from "@/theme/tokens";
import { quietly } from "@/utils/quietly";

function Outing({ entry }: { entry: Entry }) {
  const { outing, card } = entry;
  const { t } = useTranslation();
  const app = useApp();
  const online = useOnline();
  const title = useEntryTitle(entry);
  const image = useCardImage(card);
  const photoGone = useGonePhotos(cardPhotosOf(entry)).length > 0;
  useEffect(() => void completeOuting(app, outing.id), [app, outing.id, online]);

  const failed = card.renderState === "failed" || (image.isMissing && !image.isDrawing);
  const retry = {
    label: t("common.retry"),
    onPress: () => void quietly(cardMakerOf(app).retry(outing.id)),
  };

  return (
    <Screen>
      <TopBar title={t("outing.title")} leaveLabel={t("common.back")} />
      <ScreenBody>
        {failed && (
          <Notice
            warns
            message={t(image.uri ? "editor.failed" : "outing.drawFailed")}
            action={retry}
          />
        )}
        {failed && photoGone && <Notice message={t("outing.photoGone")} />}
        <SavedCard testID="card-image" image={image} title={title} />
        <Row wrap>
          <PillButton
            kind="outline"
            label={t("outing.editCard")}
            onPress={() => router.navigate(`/outing/${outing.id}/edit`)}
            style={grow}
          />
          <PillButton
            label={t("outing.share")}
            disabled={!image.uri || image.isDrawing}
            onPress={() => router.navigate(`/outing/${outing.id}/share`)}
            style={grow}
          />
        </Row>
        {entry.photos.length > 0 && !card.mainPhotoId && (
          <Notice message={t("outing.noneOnCard")} />
        )}
        {photoGone && <WithheldNotice />}
        <RouteAndPhotos entry={entry} />
        <Section title={t("outing.numbers")}>
          <StatsPanel entry={entry} />
        </Section>
        <Section title={t("outing.note")}>
          <Tappable onPress={() => router.navigate(`/outing/${outing.id}/edit?tab=words`)}>
            <Panel style={styles.note}>
              <Copy testID="outing-note" tone={outing.note ? "text" : "accent"}>
                {outing.note || t("outing.addNote")}
              </Copy>
            </Panel>
          </Tappable>
        </Section>
        <DeleteButton outingId={outing.id} />
      </ScreenBody>
    </Screen>
  );
}

export function OutingScreen() {
  return <WithEntry>{(entry) => <Outing entry={entry} />}</WithEntry>;
}

const styles = StyleSheet.create({ note: { padding: space.item } });
