import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry } from "@/card/model";
import { Copy } from "@/components/ui/Copy";
import { Panel } from "@/components/ui/layout";
import { useFormat } from "@/hooks/useFormat";
import { STAT_IDS, statsOf } from "@/outing/stats";
import { space } from "@/theme/tokens";

/** Every stat that the outing has data for. */
export function StatsPanel({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stats = statsOf(entry);
  return (
    <Panel style={styles.panel}>
      {STAT_IDS.filter((id) => stats[id]).map((id) => (
        <View key={id} accessible style={styles.stat}>
          <Copy as="eyebrow" tone="quiet" maxFontSizeMultiplier={1.5}>
            {t(id === "photos" ? "outing.onCard" : `stats.${id}`)}
          </Copy>
          <Copy as="title" testID={`stat-${id}`} maxFontSizeMultiplier={1.5}>
            {format.stat(stats[id])}
          </Copy>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexWrap: "wrap", rowGap: space.item, padding: space.item },
  stat: {
    width: "50%",
    gap: space.hair,
    paddingRight: space.item,
    justifyContent: "space-between",
  },
});
