import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Copy } from "./Copy";
import { Tappable } from "./motion/Tappable";
import { corner, palette, TOUCH } from "@/theme/tokens";

type Props<Id> = {
  label: string;
  options: readonly Id[];
  value: Id;
  nameOf: (id: Id) => string;
  onChange: (id: Id) => void;
  style?: StyleProp<ViewStyle>;
};

export function Segments<Id extends string>({
  label,
  options,
  value,
  nameOf,
  onChange,
  style,
}: Props<Id>) {
  return (
    <View role="tablist" aria-label={label} style={[styles.row, style]}>
      {options.map((id) => (
        <Tappable
          key={id}
          role="tab"
          aria-selected={id === value}
          onPress={() => onChange(id)}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              options.length > 3 && styles.tight,
              id === value && styles.chosen,
            ]}
          >
            <Copy
              as="control"
              tone={id === value ? "onAccent" : "quiet"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {nameOf(id)}
            </Copy>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  target: { flexGrow: 1, minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
  segment: {
    minHeight: 36,
    paddingHorizontal: 9,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    overflow: "hidden",
  },
  tight: { paddingHorizontal: 5 },
  chosen: { backgroundColor: palette.text },
});
