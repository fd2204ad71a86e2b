import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/motion/Tappable";
import { space, TOUCH } from "@/theme/tokens";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  active?: boolean;
  locked?: boolean;
  disabled?: boolean;
  repeats?: boolean;
};

export function ToolButton({ icon, label, active, locked, ...rest }: Props) {
  const { t } = useTranslation();
  const tone = active ? "accent" : "text";
  return (
    <Tappable
      aria-label={locked ? t("common.locked", { name: label }) : label}
      {...rest}
      style={styles.button}
    >
      <View style={[styles.face, rest.disabled && styles.disabled]}>
        <Icon name={locked ? "lock" : icon} size={22} tone={locked ? "accent" : tone} />
        <Copy as="badge" tone={tone} maxFontSizeMultiplier={2}>
          {label}
        </Copy>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: TOUCH, minHeight: TOUCH, justifyContent: "center" },
  face: { alignItems: "center", gap: space.hair, paddingHorizontal: space.hair },
  disabled: { opacity: 0.35 },
});
