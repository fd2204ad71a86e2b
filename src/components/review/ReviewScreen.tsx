import { router } from "expo-router";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { StopMenu } from "./StopMenu";
import { StopRow } from "./StopRow";
import { useSelectionNames } from "./useSelectionNames";
import { PathMap } from "@/components/map/PathMap";
import { WithheldNotice } from "@/components/photos/WithheldNotice";
import { Copy } from "@/components/ui/Copy";
import { Fill } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenFoot } from "@/components/ui/Screen";
import { StatusView } from "@/components/ui/StatusView";
import { hideToast } from "@/components/ui/toast";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { usePhotoFlow, useSelected } from "@/context/PhotoFlowContext";
import { useFormat } from "@/hooks/useFormat";
import { useWithheld } from "@/hooks/useLibrary";
import { useTopFirst } from "@/hooks/useTopFirst";
import { dotted } from "@/i18n/format";
import { momentOf } from "@/outing/model";
import { pathLengthOf, spanOf } from "@/outing/stats";
import { timelineOf, type Stop } from "@/outing/timeline";
import { onPhone } from "@/services/systemClock";
import { space } from "@/theme/tokens";
import { sum } from "@/utils/numbers";

function Cautions() {
  const { t } = useTranslation();
  const { picked, photos } = useSelected((state) => state);
  const { selection } = usePhotoFlow();
  const withheld = useWithheld();
  const hidden = withheld === "positions";
  const wasHidden = useRef(false);
  useEffect(() => {
    if (wasHidden.current && !hidden) void selection.findPositions();
    wasHidden.current = hidden;
  }, [hidden, selection]);

  const unreadable = picked.filter(
    ({ assetId }) => !photos.some((photo) => photo.assetId === assetId),
  );
  const names = unreadable.map(({ fileName }) => fileName).join(", ");
  return (
    <>
      <WithheldNotice style={styles.above} />
      {unreadable.length > 0 && (
        <Notice
          warns
          message={t("review.unreadable", { count: unreadable.length, names })}
          style={styles.above}
        />
      )}
    </>
  );
}

function Summary() {
  const { t } = useTranslation();
  const format = useFormat();
  const photos = useSelected((state) => state.photos);
  // A recorded walk has its own distance and time.
  const ofPath =
    usePhotoFlow().outing?.kind === "recorded" ? [] : [pathLengthOf(photos), spanOf(photos)];
  const figures = ofPath.map((value) => value && format.stat(value));
  return (
    <Copy as="control" testID="path-summary" maxFontSizeMultiplier={1.4} style={styles.summary}>
      {dotted(t("review.photos", { count: photos.length }), ...figures)}
    </Copy>
  );
}

function StopHeading({ stop: { photo, startsDay, showsZone } }: { stop: Stop }) {
  const { t } = useTranslation();
  const { clock } = useApp();
  const format = useFormat();
  const moment = momentOf(photo);
  if (!startsDay && !showsZone) return null;
  return (
    <Copy as="eyebrow" tone="quiet" role="heading" style={styles.above}>
      {dotted(
        startsDay && (moment ? format.day(moment, onPhone(clock)) : t("review.undated")),
        showsZone && format.zone(photo.utcOffsetMin),
      )}
    </Copy>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { target, outing, finish } = usePhotoFlow();
  const photos = useSelected((state) => state.photos);
  const stops = useMemo(() => timelineOf(photos), [photos]);
  const rows = useTopFirst(stops);
  const list = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const [selectedId, select] = useState<string | null>(null);
  const [menuId, setMenuId] = useState<string | null>(null);
  const animated = !useReducedMotion();
  useSelectionNames();
  // An Undo must not outlive the selection that it would change.
  useEffect(() => hideToast, []);

  const menuStop = stops.find(({ photo }) => photo.id === menuId);
  const place = useCallback(
    (photoId: string) => router.navigate(`/photos/${target}/place?photo=${photoId}`),
    [target],
  );

  function findRow(photoId: string) {
    select(photoId);
    const index = stops.findIndex(({ photo }) => photo.id === photoId);
    const y = sum(stops.slice(0, index).map(({ photo }) => heights.current.get(photo.id) ?? 0));
    list.current?.scrollTo({ y, animated });
  }

  return (
    <Screen>
      <TopBar title={t("review.title")} leaveLabel={t("common.back")} />
      {stops.length === 0 ? (
        <>
          <Cautions />
          <StatusView title={t("review.emptyTitle")} body={t("review.emptyBody")} />
        </>
      ) : (
        <Fill>
          <PathMap
            stops={stops}
            route={outing?.route}
            selectedId={selectedId}
            onSelect={findRow}
            style={styles.map}
          />
          <Summary />
          <ScrollView ref={list}>
            {rows.map((stop, index) => (
              <View
                key={stop.photo.id}
                onLayout={({ nativeEvent }) =>
                  heights.current.set(stop.photo.id, nativeEvent.layout.height)
                }
              >
                {index === 0 && <Cautions />}
                <StopHeading stop={stop} />
                <StopRow
                  stop={stop}
                  selected={stop.photo.id === selectedId}
                  onSelect={select}
                  onPlace={place}
                  onOptions={setMenuId}
                />
              </View>
            ))}
          </ScrollView>
        </Fill>
      )}
      <ScreenFoot>
        <PillButton
          label={t("review.continue")}
          // A recorded walk may do without photos; a photo outing is made of them.
          disabled={stops.length === 0 && outing?.kind !== "recorded"}
          busy={finish.busy}
          onPress={finish.run}
        />
      </ScreenFoot>
      {menuStop && (
        <StopMenu
          stop={menuStop}
          onPlace={() => place(menuStop.photo.id)}
          onClose={() => setMenuId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: "40%", marginHorizontal: space.edge, marginTop: space.tight },
  summary: { marginHorizontal: space.edge, marginTop: space.near, marginBottom: space.tight },
  above: { marginHorizontal: space.edge, marginTop: space.snug, marginBottom: space.hair },
});
