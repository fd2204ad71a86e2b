import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Copy } from "./Copy";
import { Arrive } from "./motion/Arrive";
import { PillButton } from "./PillButton";
import { Ornament } from "./Screen";
import { Spinner } from "./Spinner";
import { Trail } from "./Trail";
import { space } from "@/theme/tokens";

type Props = { title: string; body?: string; art?: ReactNode; children?: ReactNode };

/** An empty, waiting or failed state: what happened, and the buttons that lead on. */
export function StatusMessage({ title, body, art, children }: Props) {
  return (
    <View style={styles.message}>
      <Arrive style={styles.words}>
        {art ?? (
          <Ornament>
            <Trail />
          </Ornament>
        )}
        <Copy as="heading" role="heading" centred style={styles.title}>
          {title}
        </Copy>
        {body && (
          <Copy tone="quiet" centred>
            {body}
          </Copy>
        )}
      </Arrive>
      <Arrive turn={1} style={styles.actions}>
        {children}
      </Arrive>
    </View>
  );
}

/** A status message that fills a screen, and scrolls when the text is large. */
export function StatusView(props: Props) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

/** Stands in for a read that has no data yet: a spinner, or its failure with Retry. */
export function Awaiting({ query }: { query: Pick<UseQueryResult, "isError" | "refetch"> }) {
  const { t } = useTranslation();
  return query.isError ? (
    <StatusView title={t("trouble.readFailed")}>
      <PillButton label={t("common.retry")} onPress={() => void query.refetch()} />
    </StatusView>
  ) : (
    // Late, so that a quick read never flashes a spinner.
    <Arrive turn={4} style={styles.waiting}>
      <Spinner />
    </Arrive>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: space.edge },
  message: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.wide,
    paddingHorizontal: space.item,
  },
  words: { alignItems: "center", gap: space.snug },
  title: { marginTop: space.near },
  actions: { gap: space.near },
  waiting: { flex: 1, alignItems: "center", justifyContent: "center" },
});
