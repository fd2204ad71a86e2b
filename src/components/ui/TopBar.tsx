import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "./Copy";
import { TextButton } from "./TextButton";
import { useGoBack } from "@/hooks/useGoBack";
import { useSize } from "@/hooks/useSize";
import { space, TOUCH } from "@/theme/tokens";

type Props = {
  title: string;
  leaveLabel: string;
  /** By default it goes back. */
  onLeave?: () => void;
  action?: ReactNode;
};

export function TopBar({ title, leaveLabel, onLeave, action }: Props) {
  const goBack = useGoBack();
  const [left, onLeftLayout] = useSize();
  const [right, onRightLayout] = useSize();
  // Both sides take the wider one's width, which centres the title in any language and text size.
  const side = [styles.side, { minWidth: Math.max(left?.width ?? TOUCH, right?.width ?? 0) }];
  return (
    <View style={styles.bar}>
      <View style={side}>
        <View onLayout={onLeftLayout}>
          <TextButton kind="quiet" label={leaveLabel} onPress={onLeave ?? goBack} />
        </View>
      </View>
      <Copy as="title" role="heading" centred maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Copy>
      <View style={[side, styles.end]}>
        <View onLayout={onRightLayout}>{action}</View>
      </View>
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
  side: { flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  title: { flex: 1 },
});
