import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Copy } from "./Copy";
import { Tappable } from "./motion/Tappable";
import { Spinner } from "./Spinner";
import { corner, palette, space } from "@/theme/tokens";

type Props = {
  label: string;
  onPress: () => void;
  kind?: "filled" | "outline" | "danger";
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TONES = { filled: "onAccent", outline: "text", danger: "danger" } as const;

export function PillButton({ label, onPress, kind = "filled", disabled, busy, style }: Props) {
  const tone = disabled ? "quiet" : TONES[kind];
  const filled = kind === "filled" && !disabled;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.pill,
        filled ? styles.filled : disabled ? styles.disabled : styles.outline,
        style,
      ]}
    >
      {filled && (
        <LinearGradient
          colors={palette.accentSweep}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Copy as="strong" tone={tone} centred style={busy && styles.hidden}>
        {label}
      </Copy>
      {busy && (
        <View style={styles.spinner}>
          <Spinner size={26} tone={tone} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    paddingHorizontal: space.item,
    paddingVertical: space.snug,
    borderRadius: corner.round,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  filled: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.outline },
  disabled: { backgroundColor: palette.raised },
  hidden: { opacity: 0 },
  spinner: { position: "absolute" },
});
