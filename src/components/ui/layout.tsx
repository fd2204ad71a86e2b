import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Copy } from "./Copy";
import { corner, palette, space } from "@/theme/tokens";

type RowProps = ViewProps & { gap?: keyof typeof space; wrap?: boolean };

export function Row({ gap = "near", wrap, style, ...rest }: RowProps) {
  return <View {...rest} style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} />;
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.fill, style]} />;
}

export function Panel({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.panel, style]} />;
}

type SectionProps = { title: string; action?: ReactNode; children: ReactNode };

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row>
        <Copy as="eyebrow" tone="quiet" role="heading" style={styles.fill}>
          {title}
        </Copy>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", alignItems: "stretch" },
  fill: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: "100%" },
  panel: {
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
    overflow: "hidden",
  },
  section: { gap: space.snug },
});

/** For items of a wrapping row that share its width. */
export const grow = styles.grow;
