import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { LOOKS, type Look } from "@/card/catalogue";
import { collageOf, sizeOf } from "@/card/collage";
import { photoBehind, type CardContent } from "@/card/content";
import { fitCrop } from "@/card/crop";
import type { Box } from "@/card/layout";
import { mapTileOf } from "@/card/mapTile";
import { CARD_SIZE } from "@/card/model";
import { CardFace } from "@/components/card/CardFace";
import { CardImage } from "@/components/card/CardImage";
import { CardText } from "@/components/card/CardText";
import { useCardUnits } from "@/components/card/units";
import { Spinner } from "@/components/ui/Spinner";
import { useApp } from "@/context/AppContext";
import { useOnline } from "@/hooks/useOnline";
import { usePhotoStatus } from "@/hooks/usePhotoStatus";
import { useSize } from "@/hooks/useSize";
import { useTemporaryImage } from "@/hooks/useTemporaryImage";
import { aspectOf, type OutingPhoto } from "@/outing/model";
import { backdropOf, snapshotOf } from "@/services/cards/renderCard";
import { reducedCopy } from "@/services/cutOut";
import { paper, space } from "@/theme/tokens";

type Props = {
  content: CardContent;
  room: number | null;
  onRoom: (height: number) => void;
  onCrop: (photoId: string) => void;
};

/** Lets the layout settle before a map is asked for. */
const SNAPSHOT_DELAY_MS = 200;

function PreviewPhoto({ photo, frame, look }: { photo: OutingPhoto; frame: Box; look: Look }) {
  const { t } = useTranslation();
  const app = useApp();
  const { px } = useCardUnits();
  const status = usePhotoStatus(photo, true);
  const original = app.photoLibrary.uriOf(photo.assetId, "full");
  // SVG filters need a small upright file; they cannot read from the library.
  const copy = useTemporaryImage(look.greyscale && status === "ready" ? original : null, () =>
    reducedCopy(app, original, Math.min(photo.width, CARD_SIZE.width)),
  );

  if (status === "ready") {
    const crop = fitCrop(photo.crop, { photo: aspectOf(photo), frame: frame.w / frame.h });
    return <CardImage uri={copy ?? original} crop={crop} look={{ ...look, greyscale: !!copy }} />;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      {status === "unavailable" || status === "notDownloaded" ? (
        <CardText face="strong" size={28} colour={paper.ink}>
          {t(`photo.${status}`)}
        </CardText>
      ) : (
        <Spinner size={px(110)} tone="onAccent" />
      )}
    </View>
  );
}

/** The card at its export size, scaled to fit, so that its words wrap exactly as they will be saved. */
export function CardPreview({ content, room, onRoom, onCrop }: Props) {
  const { t } = useTranslation();
  const app = useApp();
  const online = useOnline();
  const { px } = useCardUnits();
  const [area, onLayout] = useSize();

  const mapBox = room === null ? null : collageOf(content, room).map;
  const tile = mapBox && mapTileOf(content.photos, sizeOf(mapBox));
  const snapshot = useTemporaryImage(
    tile && online ? JSON.stringify(tile) : null,
    async () => tile && snapshotOf(app, tile),
    SNAPSHOT_DELAY_MS,
  );
  const behind = photoBehind(content);
  const backdrop = useTemporaryImage(
    behind && JSON.stringify([behind.assetId, behind.crop]),
    async () => behind && backdropOf(app, behind),
  );

  const full = { width: px(CARD_SIZE.width), height: px(CARD_SIZE.height) };
  const scale = area && Math.min(area.width / full.width, area.height / full.height);
  return (
    <View
      accessible
      role="img"
      aria-label={t("editor.preview")}
      onLayout={onLayout}
      style={[styles.area, styles.centred]}
    >
      {scale && (
        <View
          aria-hidden
          testID="card-preview"
          style={[styles.card, full, { borderRadius: px(16), transform: [{ scale }] }]}
        >
          <CardFace
            content={content}
            room={room}
            onRoom={onRoom}
            backdrop={backdrop}
            snapshot={snapshot}
            drawPhoto={(photo, frame) => (
              <Pressable
                tabIndex={-1}
                onPress={() => onCrop(photo.id)}
                style={StyleSheet.absoluteFill}
              >
                <PreviewPhoto photo={photo} frame={frame} look={LOOKS[content.look]} />
              </Pressable>
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: space.edge, marginBottom: space.near, overflow: "hidden" },
  centred: { alignItems: "center", justifyContent: "center" },
  card: { position: "absolute", overflow: "hidden" },
});
