import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardMap } from "./CardMap";
import { CardText } from "./CardText";
import { useCardUnits } from "./units";
import { sizeOf } from "@/card/collage";
import type { CardContent } from "@/card/content";
import type { Box, Collage } from "@/card/layout";
import { mapTileOf } from "@/card/mapTile";
import type { OutingPhoto } from "@/outing/model";
import { corner, paper } from "@/theme/tokens";

type Props = {
  content: CardContent;
  collage: Collage;
  drawPhoto: (photo: OutingPhoto, frame: Box, index: number) => ReactNode;
  snapshot: string | null;
};

const NUMBER_SIZE = 38;
const NUMBER_INSET = 12;

export function CardCollage({
  content: { photos, places, material },
  collage,
  drawPhoto,
  snapshot,
}: Props) {
  const { px, place } = useCardUnits();
  const numbered = photos.length > 1 && (collage.map !== null || places.length > 0);
  const tile = [styles.tile, { borderRadius: px(material === "none" ? 6 : 22) }];
  return (
    <>
      {photos.map((photo, index) => {
        const frame = collage.frames[index];
        if (!frame) return null;
        const y = frame.h - NUMBER_INSET - NUMBER_SIZE;
        return (
          <View key={photo.id} style={[tile, place(frame)]}>
            {drawPhoto(photo, frame, index)}
            {numbered && (
              <View
                style={[
                  styles.number,
                  place({ x: NUMBER_INSET, y, w: NUMBER_SIZE, h: NUMBER_SIZE }),
                ]}
              >
                <CardText face="strong" size={20} colour={paper.ink}>
                  {index + 1}
                </CardText>
              </View>
            )}
          </View>
        );
      })}
      {collage.map && (
        <View testID="card-map" style={[tile, place(collage.map)]}>
          <CardMap tile={mapTileOf(photos, sizeOf(collage.map))} snapshot={snapshot} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: "hidden", backgroundColor: paper.map },
  number: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    backgroundColor: paper.sheet,
  },
});
