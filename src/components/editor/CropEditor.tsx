import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { CropStage } from "./CropStage";
import { dragCrop, fitCrop, zoomOf } from "@/card/crop";
import type { Box } from "@/card/layout";
import { Chip } from "@/components/ui/Chip";
import { Copy } from "@/components/ui/Copy";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/layout";
import { Screen, ScreenFoot } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { aspectOf, WHOLE_PHOTO, type Crop, type OutingPhoto } from "@/outing/model";

type Props = { photo: OutingPhoto; frame: Box; onDone: (crop: Crop) => void; onCancel: () => void };

const ZOOM_STEP = 0.25;
const NUDGE = 0.08;
const NUDGES = [
  ["left", -NUDGE, 0],
  ["up", 0, -NUDGE],
  ["down", 0, NUDGE],
  ["right", NUDGE, 0],
] as const;

export function CropEditor({ photo, frame, onDone, onCancel }: Props) {
  const { t } = useTranslation();
  const uri = useApp().photoLibrary.uriOf(photo.assetId, "full");
  const [crop, setCrop] = useState(photo.crop);
  const fit = { photo: aspectOf(photo), frame: frame.w / frame.h };
  const shown = fitCrop(crop, fit);
  const zoom = zoomOf(shown);

  /** A button for whoever cannot drag or pinch; off where the photo can go no further. */
  const step = (icon: IconName, label: string, next: Crop) => (
    <IconButton
      key={icon}
      raised
      icon={icon}
      label={label}
      disabled={Math.hypot(next.x - shown.x, next.y - shown.y, next.w - shown.w) < 1e-4}
      onPress={() => setCrop(next)}
    />
  );

  return (
    <Modal
      // Or iOS takes the card stage out of the window, where a redraw may be under way.
      presentationStyle="overFullScreen"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("editor.crop")}
      onRequestClose={onCancel}
    >
      <GestureHandlerRootView>
        <Screen>
          <TopBar
            title={t("editor.crop")}
            leaveLabel={t("common.cancel")}
            onLeave={onCancel}
            action={
              <TextButton kind="strong" label={t("common.done")} onPress={() => onDone(crop)} />
            }
          />
          <CropStage uri={uri} crop={crop} fit={fit} onChange={setCrop} />
          <ScreenFoot raised>
            <Copy as="small" tone="quiet" centred>
              {t("editor.cropHint")}
            </Copy>
            <Row>
              {step("minus", t("editor.zoomOut"), fitCrop(shown, fit, zoom - ZOOM_STEP))}
              <Fill aria-live="polite">
                <Copy as="strong" centred>
                  {t("editor.zoom", { percent: Math.round(zoom * 100) })}
                </Copy>
              </Fill>
              {step("plus", t("editor.zoomIn"), fitCrop(shown, fit, zoom + ZOOM_STEP))}
            </Row>
            <Row wrap gap="tight" style={styles.nudges}>
              {NUDGES.map(([way, dx, dy]) =>
                step(way, t(`editor.${way}`), dragCrop(crop, fit, dx, dy)),
              )}
              <Chip label={t("editor.reset")} onPress={() => setCrop(WHOLE_PHOTO)} />
            </Row>
          </ScreenFoot>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ nudges: { justifyContent: "space-between" } });
