import { StyleSheet } from "react-native";

import { Copy } from "./Copy";
import { Tappable } from "./motion/Tappable";
import { corner, palette, space, TOUCH } from "@/theme/tokens";

type Props = {
  label: string;
  onPress: () => void;
  accent?: boolean;
  disabled?: boolean;
};

/** A small outlined action. */
export function Chip({ label, onPress, accent, disabled }: Props) {
  const tone = disabled ? "quiet" : accent ? "accent" : "text";
  return (
    <Tappable
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, disabled && styles.disabled]}
    >
      <Copy as="control" tone={tone}>
        {label}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.near + space.hair,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  disabled: { borderColor: palette.hairline },
});
