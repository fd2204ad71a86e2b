import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { useApp } from "@/context/AppContext";
import { usePhotoStatus } from "@/hooks/usePhotoStatus";
import type { LibraryPhoto } from "@/outing/model";
import { corner, palette, space } from "@/theme/tokens";

type Props = {
  photo: LibraryPhoto;
  /** Fetch the original if it is only in the cloud. */
  wanted?: boolean;
  /** Too small for words; the row beside it says them. */
  compact?: boolean;
  ringed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function ThumbMark({ icon }: { icon: IconName }) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} />
    </View>
  );
}

/** A square thumbnail that says when its photo is in the cloud, on its way, or gone. */
export function PhotoThumb({ photo, wanted = false, compact, ringed, style, children }: Props) {
  const { t } = useTranslation();
  const uri = useApp().photoLibrary.uriOf(photo.assetId, "thumbnail");
  const status = usePhotoStatus(photo, wanted);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const shows = status !== "unavailable" && uri !== brokenUri;

  return (
    <View style={[styles.thumb, styles.centred, style]}>
      {shows ? (
        <Image
          source={{ uri }}
          recyclingKey={photo.assetId}
          accessibilityLabel=""
          cachePolicy="memory"
          draggable={false}
          onError={() => setBrokenUri(uri)}
          style={styles.layer}
        />
      ) : (
        status !== "unavailable" && <Icon name="photo" tone="quiet" />
      )}
      {status === "inCloud" && <ThumbMark icon="cloud" />}
      {status !== "ready" && status !== "inCloud" && (
        <View style={[styles.layer, styles.centred, styles.dimmed]}>
          {status === "downloading" ? (
            <Spinner size={28} label={t("photo.downloading")} />
          ) : (
            <Icon name={status === "unavailable" ? "warning" : "cloud"} size={20} />
          )}
          {status !== "downloading" && !compact && (
            <Copy as="badge" centred style={styles.words}>
              {t(`photo.${status}`)}
            </Copy>
          )}
        </View>
      )}
      {ringed && <View style={[styles.layer, styles.ring]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    aspectRatio: 1,
    borderRadius: corner.thumb,
    overflow: "hidden",
    backgroundColor: palette.raised,
  },
  centred: { alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute", inset: 0 },
  dimmed: { backgroundColor: palette.scrim },
  words: { fontSize: 10, lineHeight: 12 },
  ring: { borderWidth: 3, borderColor: palette.accent, borderRadius: corner.thumb },
  mark: {
    position: "absolute",
    left: space.tight,
    bottom: space.tight,
    padding: 3,
    borderRadius: corner.round,
    backgroundColor: palette.scrim,
  },
  badge: { position: "absolute", top: space.tight, right: space.tight },
});

/** Where a thumbnail's badge goes. */
export const thumbCorner = styles.badge;
