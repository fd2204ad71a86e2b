import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PathMap } from "@/components/map/PathMap";
import { PhotoThumb } from "@/components/photos/PhotoThumb";
import { Copy } from "@/components/ui/Copy";
import { Fill, grow, Row } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenFoot } from "@/components/ui/Screen";
import { Awaiting } from "@/components/ui/StatusView";
import { TopBar } from "@/components/ui/TopBar";
import { usePhotoFlow, useSelected } from "@/context/PhotoFlowContext";
import { readLastPosition } from "@/db/outingList";
import { readPointsAround } from "@/db/track";
import { useDiaryRead } from "@/hooks/useDiary";
import { useFormat } from "@/hooks/useFormat";
import { useGoBack } from "@/hooks/useGoBack";
import { dotted } from "@/i18n/format";
import { positionOf, type Position } from "@/outing/geo";
import { WORLD_CENTRE } from "@/outing/mapFrame";
import { momentOf, type OutingPhoto } from "@/outing/model";
import { placedAt } from "@/outing/photoEdits";
import { guessPosition } from "@/outing/placeGuess";
import { timelineOf } from "@/outing/timeline";
import { space } from "@/theme/tokens";

type Props = { photo: OutingPhoto; guess: Position | null; remaining: number; onNext: () => void };

function PinChooser({ photo, guess, remaining, onNext }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { outing, selection } = usePhotoFlow();
  const photos = useSelected((state) => state.photos);
  const [position, setPosition] = useState(guess);
  const moment = momentOf(photo);

  // The line runs through the pin as it moves, which stands in for this photo's own marker.
  const stops = timelineOf(
    photos.map((other) => (other === photo ? { ...other, ...position } : other)),
  ).map((stop) => (stop.photo.id === photo.id ? { ...stop, pin: null } : stop));
  const index = photos.indexOf(photo);
  const positions = photos.map(positionOf);
  const neighbours = [
    positions.slice(0, index).findLast(Boolean),
    positions.slice(index + 1).find(Boolean),
  ];

  function save() {
    const unmoved = position?.lat === photo.lat && position.lon === photo.lon;
    if (position && !unmoved) selection.correct([photo], (latest) => placedAt(latest, position));
    onNext();
  }

  return (
    <>
      <PathMap
        stops={stops}
        route={outing?.route}
        around={[guess, ...neighbours].flatMap((spot) => spot ?? [])}
        pin={{ position: position ?? WORLD_CENTRE, label: t("place.pin"), onMove: setPosition }}
        style={styles.map}
      />
      <ScreenFoot>
        <Row>
          <PhotoThumb photo={photo} style={styles.thumb} />
          <Fill>
            <Copy as="strong" maxFontSizeMultiplier={1.4}>
              {moment
                ? dotted(format.date(moment, "date"), format.time(moment))
                : t("photo.noDate")}
            </Copy>
            <Copy as="small" tone="quiet" maxFontSizeMultiplier={1.4}>
              {t("place.hint")}
            </Copy>
            {remaining > 0 && (
              <Copy as="small" tone="accent" maxFontSizeMultiplier={1.4}>
                {t("place.remaining", { count: remaining })}
              </Copy>
            )}
          </Fill>
        </Row>
        <Row wrap>
          <PillButton kind="outline" label={t("common.skip")} onPress={onNext} style={grow} />
          <PillButton label={t("common.save")} disabled={!position} onPress={save} style={grow} />
        </Row>
      </ScreenFoot>
    </>
  );
}

function GuessedPin(props: Omit<Props, "guess">) {
  const { photo } = props;
  const { target, selection } = usePhotoFlow();
  const guess = useDiaryRead(["outing", target], `guess ${photo.id}`, async (sql) => {
    const { photos } = selection.store.getState();
    const track = await readPointsAround(sql, target, photo.captureAt ?? 0);
    const lastOuting = await readLastPosition(sql);
    // A pin far from the others is probably wrong, so it starts at the guess too.
    const isFar = timelineOf(photos).some((stop) => stop.isFar && stop.photo.id === photo.id);
    return (
      (isFar ? null : positionOf(photo)) ?? guessPosition(photo, { photos, track, lastOuting })
    );
  });
  return guess.data === undefined ? (
    <Awaiting query={guess} />
  ) : (
    <PinChooser {...props} guess={guess.data} />
  );
}

/** Moves one pin, or places the unplaced photos one after another from the one that was tapped. */
export function PlaceScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { target } = usePhotoFlow();
  const { photo: firstId } = useLocalSearchParams<{ photo: string }>();
  const photos = useSelected((state) => state.photos);
  const [queue, setQueue] = useState(() => {
    const unplaced = photos.filter((photo) => !positionOf(photo)).map(({ id }) => id);
    const start = unplaced.indexOf(firstId);
    return start < 0 ? [firstId] : [...unplaced.slice(start), ...unplaced.slice(0, start)];
  });

  const photo = photos.find(({ id }) => id === queue[0]);
  if (!photo) return <Redirect href={`/photos/${target}/choose`} />;
  const onNext = queue.length > 1 ? () => setQueue(queue.slice(1)) : goBack;
  return (
    <Screen>
      <TopBar title={t("place.title")} leaveLabel={t("common.back")} />
      <GuessedPin key={photo.id} photo={photo} remaining={queue.length - 1} onNext={onNext} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: space.edge, marginTop: space.tight },
  thumb: { width: 96 },
});
