import { StyleSheet, Text, View } from "react-native";

import { PIN_FONT_SIZE, PIN_HEIGHT, PIN_RING, pinWidth } from "@/card/mapTile";
import { paper, typeface } from "@/theme/tokens";

type Props = {
  label: string;
  /** Layout points per card pixel. */
  scale: number;
};

export function CardPin({ label, scale }: Props) {
  const shape = {
    width: pinWidth(label) * scale,
    height: PIN_HEIGHT * scale,
    borderRadius: (PIN_HEIGHT / 2) * scale,
    borderWidth: PIN_RING * scale,
  };
  return (
    <View style={[styles.pin, shape]}>
      <Text allowFontScaling={false} style={[styles.label, { fontSize: PIN_FONT_SIZE * scale }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: paper.path,
    borderColor: paper.pinRing,
  },
  label: { color: paper.pinRing, fontFamily: typeface.strong },
});
