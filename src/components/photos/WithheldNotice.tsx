import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useApp } from "@/context/AppContext";
import { useWithheld } from "@/hooks/useLibrary";

/** Names a refused permission as the cause of missing photos or positions, where it is. */
export function WithheldNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { system } = useApp();
  const withheld = useWithheld();
  if (!withheld) return null;
  return (
    <Notice
      warns
      message={t(withheld === "positions" ? "review.positionsHidden" : "picker.refusedTitle")}
      action={{ label: t("common.openSettings"), onPress: () => void system.openSettings() }}
      style={style}
    />
  );
}
