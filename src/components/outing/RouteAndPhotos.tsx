import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Entry } from "@/card/model";
import { PathMap } from "@/components/map/PathMap";
import { PhotoThumb, thumbCorner } from "@/components/photos/PhotoThumb";
import { useStopWords } from "@/components/photos/useStopWords";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { Section } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { TextButton } from "@/components/ui/TextButton";
import { useFormat } from "@/hooks/useFormat";
import { momentOf } from "@/outing/model";
import { timelineOf, type Stop } from "@/outing/timeline";
import { space } from "@/theme/tokens";

/** The map over the photo strip. Choosing a photo in either finds it in the other. */
export function RouteAndPhotos({ entry: { outing, photos } }: { entry: Entry }) {
  const { t } = useTranslation();
  const { nameOf, timeOf } = useStopWords();
  const animated = !useReducedMotion();
  const stops = useMemo(() => timelineOf(photos), [photos]);
  const format = useFormat();
  const severalDays = stops.some(
    ({ startsDay, photo }, index) => index > 0 && startsDay && momentOf(photo),
  );
  const strip = useRef<FlashListRef<Stop>>(null);
  const [selectedId, select] = useState<string | null>(null);

  function findPhoto(photoId: string) {
    select(photoId);
    const index = stops.findIndex(({ photo }) => photo.id === photoId);
    void strip.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  }

  return (
    <Section
      title={t("outing.route")}
      action={
        <TextButton
          label={t(photos.length > 0 ? "outing.editPhotos" : "outing.addPhotos")}
          onPress={() => router.navigate(`/photos/${outing.id}/choose`)}
        />
      }
    >
      <PathMap
        stops={stops}
        route={outing.route}
        selectedId={selectedId}
        onSelect={findPhoto}
        style={styles.map}
      />
      {stops.length > 0 && (
        <FlashList
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          data={stops}
          keyExtractor={({ photo }) => photo.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: stop }) => {
            const day = severalDays && momentOf(stop.photo);
            const selected = stop.photo.id === selectedId;
            return (
              <Tappable
                testID={`strip-${stop.photo.fileName}`}
                onPress={() => select(stop.photo.id)}
                style={styles.stop}
              >
                <PhotoThumb photo={stop.photo} wanted={selected} ringed={selected}>
                  {stop.pin && <Badge number={stop.pin.number} style={thumbCorner} />}
                </PhotoThumb>
                <Copy as="small" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
                  {nameOf(stop)}
                </Copy>
                <Copy as="figure" tone="quiet" maxFontSizeMultiplier={1.3}>
                  {day && `${format.date(day, "shortDate")}\n`}
                  {timeOf(stop)}
                </Copy>
              </Tappable>
            );
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, marginTop: -space.snug },
  stop: { width: 108, paddingRight: space.snug },
  name: { marginTop: space.tight },
});
