import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/ui/Copy";
import { Panel } from "@/components/ui/layout";
import { useOutingCount } from "@/hooks/useDiary";
import { palette, space } from "@/theme/tokens";

type Props = { title: string; imageUri: string | null; onImageError?: () => void };

export function CoverBanner({ title, imageUri, onImageError }: Props) {
  const { t } = useTranslation();
  const count = useOutingCount();
  return (
    <Panel style={styles.banner}>
      <LinearGradient
        colors={palette.cover}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {imageUri && (
        <Image
          source={{ uri: imageUri }}
          accessibilityLabel=""
          cachePolicy="memory"
          onError={onImageError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* The shade grows with the title, so that its words are legible over any photo. */}
      {imageUri && <LinearGradient colors={palette.coverShade} style={styles.fade} />}
      <View style={[styles.words, imageUri !== null && styles.shaded]}>
        <Copy as="eyebrow" tone={imageUri ? "text" : "quiet"}>
          {count > 0 ? t("home.outings", { count }) : t("common.appName")}
        </Copy>
        <Copy as="banner" maxFontSizeMultiplier={1.4}>
          {title.trim() || t("home.defaultTitle")}
        </Copy>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 150, justifyContent: "flex-end" },
  fade: { height: 56 },
  words: { paddingHorizontal: space.edge, paddingVertical: space.item },
  shaded: { paddingTop: 0, backgroundColor: palette.coverShade[1] },
});
