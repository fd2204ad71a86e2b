import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Copy } from "@/components/ui/Copy";
import { grow, Row } from "@/components/ui/layout";
import { useFormat } from "@/hooks/useFormat";
import { useElapsedSeconds, useRecording } from "@/hooks/useRecording";

function useWalkFigures() {
  const format = useFormat();
  return {
    elapsed: format.stat({ unit: "stopwatch", amount: useElapsedSeconds() }),
    distance: format.stat({ unit: "km", amount: useRecording(({ distanceM }) => distanceM) }),
  };
}

export function WalkSummary() {
  const { elapsed, distance } = useWalkFigures();
  return <Copy as="figure" tone="quiet">{`${elapsed} · ${distance}`}</Copy>;
}

export function WalkFigures() {
  const { t } = useTranslation();
  const figures = useWalkFigures();
  const labels = { elapsed: t("recording.elapsed"), distance: t("stats.distance") };
  return (
    <Row wrap>
      {(["elapsed", "distance"] as const).map((id) => (
        <View key={id} accessible style={grow}>
          <Copy as="eyebrow" tone="quiet">
            {labels[id]}
          </Copy>
          <Copy as="timer" testID={`live-${id}`} maxFontSizeMultiplier={1.4}>
            {figures[id]}
          </Copy>
        </View>
      ))}
    </Row>
  );
}
