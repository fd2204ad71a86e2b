import { StyleSheet, View } from "react-native";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Fill } from "./layout";
import { Tappable } from "./motion/Tappable";
import { Spinner } from "./Spinner";
import { palette, space } from "@/theme/tokens";

type Props = {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  danger?: boolean;
  busy?: boolean;
  onPress?: () => void;
};

/** One line of a grouped list. Rows go straight inside a Panel, which hides the first one's rule. */
export function ListRow({ label, hint, value, icon, danger, busy, onPress }: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={danger ? "danger" : "quiet"} />}
      <Fill>
        <Copy as="strong" tone={danger ? "danger" : "text"}>
          {label}
        </Copy>
        {hint && (
          <Copy as="small" tone="quiet">
            {hint}
          </Copy>
        )}
      </Fill>
      {value && (
        <Copy tone="quiet" maxFontSizeMultiplier={1.4} style={styles.value}>
          {value}
        </Copy>
      )}
      {busy ? (
        <Spinner size={22} />
      ) : (
        onPress && value && <Icon name="right" size={18} tone="quiet" />
      )}
    </>
  );
  return onPress ? (
    <Tappable disabled={busy} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    marginTop: -1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.near,
    paddingHorizontal: space.item,
    paddingVertical: space.near,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  value: { maxWidth: "45%", textAlign: "right" },
});
