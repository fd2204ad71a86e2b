import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./motion/Tappable";
import { corner, palette, space, TOUCH } from "@/theme/tokens";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accent?: boolean;
  locked?: boolean;
  disabled?: boolean;
};

/** A small outlined action. */
export function Chip({ label, onPress, icon, accent, locked, disabled }: Props) {
  const { t } = useTranslation();
  const tone = disabled ? "quiet" : accent ? "accent" : "text";
  return (
    <Tappable
      aria-label={locked ? t("common.locked", { name: label }) : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, disabled && styles.disabled]}
    >
      {locked ? (
        <Icon name="lock" size={16} tone="accent" />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Copy as="control" tone={tone} style={styles.label}>
        {label}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.near + space.hair,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  disabled: { borderColor: palette.hairline },
  label: { flexShrink: 1 },
});
