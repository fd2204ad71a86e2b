import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "./Copy";
import { TextButton } from "./TextButton";
import { useGoBack } from "@/hooks/useGoBack";
import { space } from "@/theme/tokens";

type Props = {
  title: string;
  leaveLabel: string;
  /** By default it goes back. */
  onLeave?: () => void;
  action?: ReactNode;
};

export function TopBar({ title, leaveLabel, onLeave, action }: Props) {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <TextButton kind="quiet" label={leaveLabel} onPress={onLeave ?? goBack} />
      </View>
      <Copy as="title" role="heading" centred maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Copy>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.item,
  },
  side: { flex: 1, minWidth: 82, flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
