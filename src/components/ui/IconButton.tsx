import { StyleSheet, View } from "react-native";

import type { Tone } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./motion/Tappable";
import { corner, palette, TOUCH } from "@/theme/tokens";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** A round key that can be tapped repeatedly. */
  raised?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, raised, disabled }: Props) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      repeats={raised}
      onPress={onPress}
      style={[styles.button, raised && styles.raised]}
    >
      <View style={disabled && styles.disabled}>
        <Icon name={icon} tone={tone} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: "center", justifyContent: "center" },
  raised: { borderRadius: corner.round, backgroundColor: palette.raised },
  disabled: { opacity: 0.35 },
});
