import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Copy } from "./Copy";
import { Icon } from "./Icon";
import { Row } from "./layout";
import { TextButton } from "./TextButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { corner, palette, space } from "@/theme/tokens";

export type NoticeAction = { label: string; onPress: () => void };

type Props = {
  message: string;
  action?: NoticeAction;
  warns?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A banner: one thing to know, and at most one thing to do about it. */
export function Notice({ message, action, warns, style }: Props) {
  useAnnouncement(message);
  return (
    <Row role={warns ? "alert" : "status"} style={[styles.notice, style]}>
      {warns && <Icon name="warning" size={20} tone="accent" />}
      <Copy as="small" style={styles.message}>
        {message}
      </Copy>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.item,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  message: { flex: 1, paddingVertical: space.near, fontSize: 14 },
});
