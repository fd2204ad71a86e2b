import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Copy } from "./Copy";
import { corner, palette, space } from "@/theme/tokens";

type Props = {
  /** Null draws the empty ring of something not chosen. */
  number: number | null;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ number, style }: Props) {
  return (
    <View style={[styles.badge, number === null ? styles.empty : styles.filled, style]}>
      {number !== null && (
        <Copy as="badge" tone="onAccent" style={styles.number}>
          {number}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: space.tight,
    borderRadius: corner.round,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: palette.accent },
  empty: { borderWidth: 1.5, borderColor: palette.text, backgroundColor: palette.veil },
  number: { fontSize: 12 },
});
