import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GRID_COLUMNS, type PhotoGroup } from "./gridRows";
import { PhotoThumb, thumbCorner } from "@/components/photos/PhotoThumb";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { Fill, Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { TextButton } from "@/components/ui/TextButton";
import { showToast } from "@/components/ui/toast";
import { useApp } from "@/context/AppContext";
import { usePhotoFlow, useSelected } from "@/context/PhotoFlowContext";
import { useFormat } from "@/hooks/useFormat";
import { dotted } from "@/i18n/format";
import { MAX_OUTING_PHOTOS } from "@/outing/model";
import type { DatedPhoto } from "@/services/libraryPages";
import { onPhone } from "@/services/systemClock";
import { space } from "@/theme/tokens";

const Tile = memo(function Tile({ photo }: { photo: DatedPhoto }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { selection } = usePhotoFlow();
  const number = useSelected(
    ({ picked }) => picked.findIndex(({ assetId }) => assetId === photo.assetId) + 1,
  );

  function toggle() {
    if (number > 0) selection.remove([photo]);
    else if (selection.add([photo]).taken === 0) {
      showToast(t("picker.full", { limit: MAX_OUTING_PHOTOS }));
    }
  }

  return (
    <Tappable
      testID={`photo-${photo.fileName}`}
      role="checkbox"
      aria-checked={number > 0}
      aria-label={dotted(photo.moment && format.time(photo.moment), photo.fileName)}
      repeats
      onPress={toggle}
    >
      <PhotoThumb photo={photo} style={styles.square}>
        <Badge number={number || null} style={thumbCorner} />
      </PhotoThumb>
    </Tappable>
  );
});

export function TileRow({ photos }: { photos: DatedPhoto[] }) {
  return (
    <Row gap="hair" style={styles.row}>
      {Array.from({ length: GRID_COLUMNS }, (_, column) => (
        <Fill key={column}>{photos[column] && <Tile photo={photos[column]} />}</Fill>
      ))}
    </Row>
  );
}

type HeaderProps = { group: PhotoGroup; onSelect: (group: PhotoGroup) => void };

export function GroupHeader({ group, onSelect }: HeaderProps) {
  const { heading, photos } = group;
  const { t } = useTranslation();
  const { clock } = useApp();
  const format = useFormat();
  const { selection } = usePhotoFlow();
  const hasAllItCan = useSelected(({ picked }) => {
    const ids = new Set(picked.map(({ assetId }) => assetId));
    const chosen = photos.filter(({ assetId }) => ids.has(assetId)).length;
    return chosen === photos.length || (chosen > 0 && ids.size === MAX_OUTING_PHOTOS);
  });
  const isDay = typeof heading === "object";
  return (
    <Row style={styles.header}>
      <Fill>
        <Copy as="strong" role="heading">
          {isDay
            ? format.day(heading, onPhone(clock))
            : t(heading === "walk" ? "picker.duringWalk" : "photo.noDate")}
        </Copy>
      </Fill>
      {hasAllItCan ? (
        <TextButton label={t("picker.deselect")} onPress={() => selection.remove(photos)} />
      ) : (
        <TextButton
          label={t(isDay ? "picker.selectDay" : "picker.selectAll")}
          onPress={() => onSelect(group)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: 0 },
  row: { paddingBottom: space.hair },
  header: { paddingHorizontal: space.edge, paddingTop: space.snug },
});
