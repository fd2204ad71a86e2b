import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useEntryTitle } from "./useEntryTitle";
import { WithEntry } from "./WithEntry";
import { isBehind } from "@/card/content";
import { CARD_SIZE, type Entry } from "@/card/model";
import { SavedCard, useCardImage } from "@/components/card/SavedCard";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenFoot } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/toast";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { useAction } from "@/hooks/useAction";
import { useSize } from "@/hooks/useSize";
import { positionOf } from "@/outing/geo";
import { aspectOf } from "@/outing/model";
import type { ShareAnchor } from "@/services/contracts/sharing";
import { completeOuting } from "@/services/outings";
import { space } from "@/theme/tokens";

function Share({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const app = useApp();
  const { sharing, system } = app;
  const { id } = entry.outing;
  const naming = useQuery({
    queryKey: ["naming", id],
    queryFn: () => completeOuting(app, id).then(() => null),
    gcTime: 0,
  });
  const unnamed = entry.photos.some((photo) => positionOf(photo) && photo.city === null);
  const title = useEntryTitle(entry);
  const image = useCardImage(entry.card);
  const { uri } = image;
  const [room, onLayout] = useSize();
  const button = useRef<View>(null);
  const anchor = useRef<ShareAnchor>(undefined);

  const openSettings = {
    label: t("common.openSettings"),
    onPress: () => void system.openSettings(),
  };
  const share = useAction((file: string) => sharing.share(file, anchor.current), {
    failure: t("share.failed"),
  });
  const save = useAction((file: string) => sharing.saveToPhotos(file), {
    failure: t("share.saveFailed"),
    onDone: (outcome) =>
      showToast(
        t(`share.${outcome}`),
        outcome === "refused" ? { warns: true, action: openSettings } : {},
      ),
  });
  const measureButton = () =>
    button.current?.measureInWindow(
      (x, y, width, height) => (anchor.current = { x, y, width, height }),
    );

  return (
    <Screen modal>
      <TopBar title={t("share.title")} leaveLabel={t("common.close")} />
      <View onLayout={onLayout} style={styles.stage}>
        {room && (
          <View
            style={{
              position: "absolute",
              width: Math.min(room.width, room.height * aspectOf(CARD_SIZE)),
            }}
          >
            <SavedCard image={image} title={title} />
          </View>
        )}
      </View>
      <ScreenFoot>
        {naming.isPending && (unnamed || isBehind(entry)) && <Notice message={t("share.naming")} />}
        <View ref={button} collapsable={false} onTouchStart={measureButton}>
          <PillButton
            label={t("outing.share")}
            disabled={!uri}
            busy={share.busy}
            onPress={() => uri && share.run(uri)}
          />
        </View>
        <PillButton
          kind="outline"
          label={t("share.saveToPhotos")}
          disabled={!uri}
          busy={save.busy}
          onPress={() => uri && save.run(uri)}
        />
      </ScreenFoot>
    </Screen>
  );
}

export function ShareScreen() {
  return <WithEntry>{(entry) => <Share entry={entry} />}</WithEntry>;
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: space.edge,
    marginTop: space.snug,
  },
});
