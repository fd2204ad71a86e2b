import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_SIZE, type Card } from "@/card/model";
import { Copy } from "@/components/ui/Copy";
import { Spinner } from "@/components/ui/Spinner";
import { Trail } from "@/components/ui/Trail";
import { useStoredImage } from "@/hooks/useStoredImage";
import { aspectOf } from "@/outing/model";
import { palette, space } from "@/theme/tokens";

type Stored = Pick<Card, "id" | "imagePath" | "previousImagePath" | "renderState">;

type Props = { image: ReturnType<typeof useCardImage>; title: string; testID?: string };

/** A card's image, or the one before it should that file be unreadable. */
export function useCardImage({ id, imagePath, previousImagePath, renderState }: Stored) {
  const image = useStoredImage(id, [imagePath, previousImagePath]);
  return { ...image, isDrawing: renderState === "rendering" };
}

export function SavedCard({ image, title, testID }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      {image.uri && (
        <Image
          testID={testID}
          source={{ uri: image.uri }}
          accessible
          accessibilityLabel={t("outing.card", { title })}
          cachePolicy="memory"
          loading="eager"
          onError={image.onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(image.isDrawing || image.isMissing) && (
        <View style={[styles.waiting, image.uri !== null && styles.dimmed]}>
          {image.isDrawing ? <Spinner /> : <Trail width={110} />}
          <Copy as="small" centred numberOfLines={3}>
            {image.isDrawing ? t("outing.drawing") : title}
          </Copy>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: "100%",
    aspectRatio: aspectOf(CARD_SIZE),
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: palette.raised,
  },
  waiting: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.near,
    padding: space.near,
  },
  dimmed: { backgroundColor: palette.scrim },
});
