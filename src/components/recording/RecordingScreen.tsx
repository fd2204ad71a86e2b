import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CurrentPlace } from "./CurrentPlace";
import { useEndWalk } from "./useEndWalk";
import { WalkControls } from "./WalkControls";
import { WalkFigures } from "./WalkFigures";
import { PathMap } from "@/components/map/PathMap";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenFoot } from "@/components/ui/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { StatusView } from "@/components/ui/StatusView";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { useGoBack } from "@/hooks/useGoBack";
import { useRecorder, useRecording } from "@/hooks/useRecording";
import { space } from "@/theme/tokens";

function LiveRoute() {
  return <PathMap live route={useRecording(({ route }) => route)} style={styles.map} />;
}

export function RecordingScreen() {
  const { t } = useTranslation();
  const { system } = useApp();
  const recorder = useRecorder();
  const goBack = useGoBack();
  const exits = useEndWalk();
  const phase = useRecording((state) => state.phase);
  const problem = useRecording((state) => state.problem);

  const remedy =
    problem === "noFix"
      ? { label: t("common.retry"), onPress: phase === "idle" ? recorder.start : recorder.resume }
      : { label: t("common.openSettings"), onPress: () => void system.openSettings() };

  if (phase === "idle") {
    const cause = problem ?? "ready";
    const leaving = [exits.end, exits.discard].some(({ busy, done }) => busy || done);
    const cancel = () => {
      goBack();
      recorder.dismissProblem();
    };
    return (
      <Screen>
        {!leaving && (
          <StatusView title={t(`recording.${cause}Title`)} body={t(`recording.${cause}Body`)}>
            <PillButton
              {...(problem ? remedy : { label: t("home.start"), onPress: recorder.start })}
            />
            <PillButton
              kind="outline"
              label={t("common.cancel")}
              onPress={problem === "noFix" ? cancel : goBack}
            />
          </StatusView>
        )}
      </Screen>
    );
  }
  if (phase === "starting") {
    return (
      <Screen>
        <StatusView
          title={t("recording.finding")}
          body={t("recording.findingBody")}
          art={<Spinner size={64} />}
        >
          <PillButton kind="outline" label={t("common.cancel")} onPress={exits.discard.run} />
        </StatusView>
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar
        title={t(phase === "interrupted" ? "recording.interrupted" : "recording.title")}
        leaveLabel={t("common.back")}
      />
      <LiveRoute />
      <ScreenFoot>
        {problem ? (
          <Notice warns message={t(`recording.${problem}Title`)} action={remedy} />
        ) : phase === "interrupted" ? (
          <Notice warns message={t("recording.interruptedBody")} />
        ) : (
          <CurrentPlace />
        )}
        <WalkFigures />
        <WalkControls exits={exits} />
      </ScreenFoot>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: space.edge, marginVertical: space.tight },
});
