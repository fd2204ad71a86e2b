import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { dragCrop, fitCrop, zoomOf, type Fit } from "@/card/crop";
import { useSize } from "@/hooks/useSize";
import type { Size } from "@/outing/mapFrame";
import type { Crop } from "@/outing/model";
import { palette, space } from "@/theme/tokens";

type Props = { uri: string; crop: Crop; fit: Fit; onChange: (step: (crop: Crop) => Crop) => void };

/** The image is decoded once, at this multiple of its size on screen, and after that only moved. */
const DETAIL = 2;

function Framed({ uri, crop, fit, onChange, area }: Props & { area: Size }) {
  const width = Math.min(area.width - 2 * space.wide, (area.height - 2 * space.wide) * fit.frame);
  const height = width / fit.frame;
  const shown = fitCrop(crop, fit);
  const imageWidth = Math.max(width, height * fit.photo) * DETAIL;
  const placed = {
    width: imageWidth,
    height: imageWidth / fit.photo,
    transform: [
      { translateX: ((0.5 - shown.x) / shown.w - 0.5) * width },
      { translateY: ((0.5 - shown.y) / shown.h - 0.5) * height },
      { scale: zoomOf(shown) / DETAIL },
    ],
  };
  const [side, end] = [(area.width - width) / 2, (area.height - height) / 2];
  const around = {
    borderLeftWidth: side,
    borderRightWidth: side,
    borderTopWidth: end,
    borderBottomWidth: end,
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onChange((last) => dragCrop(last, fit, changeX / width, changeY / height)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onChange((last) => fitCrop(last, fit, zoomOf(last) * scaleChange)),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View
        testID="crop-stage"
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.centred]}
      >
        <View style={[styles.free, placed]}>
          <Image
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.dimmed, around]} />
        <View style={[styles.frame, { width, height }]} />
      </View>
    </GestureDetector>
  );
}

/** A photo in the frame that it has on the card, with what is cut off dimmed around it. */
export function CropStage(props: Props) {
  const [area, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.stage}>
      {area && <Framed {...props} area={area} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  centred: { alignItems: "center", justifyContent: "center" },
  free: { position: "absolute" },
  dimmed: { borderColor: palette.scrim },
  frame: { borderWidth: 1.5, borderColor: palette.text },
});
