import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoThumb } from "@/components/photos/PhotoThumb";
import { useStopWords } from "@/components/photos/useStopWords";
import { Badge } from "@/components/ui/Badge";
import { Chip } from "@/components/ui/Chip";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { useFormat } from "@/hooks/useFormat";
import { usePhotoStatus } from "@/hooks/usePhotoStatus";
import { dotted } from "@/i18n/format";
import type { Stop } from "@/outing/timeline";
import { corner, palette, space } from "@/theme/tokens";

type Props = {
  stop: Stop;
  selected: boolean;
  onSelect: (photoId: string) => void;
  onPlace: (photoId: string) => void;
  onOptions: (photoId: string) => void;
};

function StopRowBody({ stop, selected, onSelect, onPlace, onOptions }: Props) {
  const { photo, pin, fromPreviousM } = stop;
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, timeOf } = useStopWords();
  const status = usePhotoStatus(photo, false);
  const caution = dotted(
    stop.isFar && t("photo.far"),
    !pin && photo.placeName && t("photo.noLocation"),
    (status === "unavailable" || status === "notDownloaded") && t(`photo.${status}`),
  );
  return (
    <Row
      testID={`stop-${photo.fileName}`}
      gap="hair"
      style={[styles.row, selected && styles.selected]}
    >
      <Tappable onPress={() => (pin ? onSelect : onPlace)(photo.id)} style={styles.main}>
        {pin ? <Badge number={pin.number} /> : <View style={styles.unplaced} />}
        <PhotoThumb compact photo={photo} style={styles.thumb} />
        <Fill>
          <Copy as="strong" numberOfLines={2}>
            {nameOf(stop)}
          </Copy>
          <Copy as="figure" tone="quiet">
            {dotted(
              timeOf(stop),
              fromPreviousM !== null && fromPreviousM >= 1 && format.step(fromPreviousM),
            )}
          </Copy>
          {caution !== "" && (
            <Copy as="small" tone="accent">
              {caution}
            </Copy>
          )}
        </Fill>
      </Tappable>
      {!pin && <Chip accent label={t("review.place")} onPress={() => onPlace(photo.id)} />}
      <IconButton
        icon="more"
        tone="quiet"
        label={t("review.options", { name: nameOf(stop) })}
        onPress={() => onOptions(photo.id)}
      />
    </Row>
  );
}

// Every name that arrives rebuilds the timeline, but changes only one row.
export const StopRow = memo(StopRowBody, (a, b) => JSON.stringify(a) === JSON.stringify(b));

const styles = StyleSheet.create({
  row: { marginHorizontal: space.snug, paddingLeft: space.near, borderRadius: corner.field },
  selected: { backgroundColor: palette.accentWash },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 7 },
  thumb: { width: 52 },
  unplaced: {
    width: 24,
    height: 24,
    borderRadius: corner.round,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.quiet,
  },
});
