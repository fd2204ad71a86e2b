import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useEndWalk } from "./useEndWalk";
import { WalkControls } from "./WalkControls";
import { WalkSummary } from "./WalkFigures";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Fill, Panel, Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { useRecording } from "@/hooks/useRecording";
import { corner, palette, space, TOUCH } from "@/theme/tokens";

const openRecording = () => router.navigate("/record");

/** Takes the place of Start on Home while there is a recording. */
export function RunningOuting() {
  const { t } = useTranslation();
  const exits = useEndWalk();
  const phase = useRecording((state) => state.phase);
  const problem = useRecording((state) => state.problem);
  const interrupted = phase === "interrupted";
  const trouble = interrupted ? phase : problem;
  return (
    <Panel style={styles.panel}>
      <Tappable onPress={openRecording}>
        <Row style={styles.summary}>
          {trouble ? <Icon name="warning" tone="accent" /> : <View style={styles.lamp} />}
          <Fill>
            <Copy as="strong">
              {trouble
                ? t(`recording.${trouble}Title`)
                : t(phase === "starting" ? "recording.finding" : "recording.running")}
            </Copy>
            <WalkSummary />
          </Fill>
          <Icon name="right" tone="quiet" />
        </Row>
      </Tappable>
      {interrupted && <WalkControls exits={exits} onResume={openRecording} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: "100%",
    gap: space.near,
    paddingHorizontal: space.item,
    paddingVertical: space.near,
    borderColor: palette.accentDim,
  },
  summary: { minHeight: TOUCH },
  lamp: { width: 12, height: 12, borderRadius: corner.round, backgroundColor: palette.accent },
});
