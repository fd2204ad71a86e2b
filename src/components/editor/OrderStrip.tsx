import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { PhotoThumb, thumbCorner, ThumbMark } from "@/components/photos/PhotoThumb";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { useSize } from "@/hooks/useSize";
import { dotted } from "@/i18n/format";
import type { OutingPhoto } from "@/outing/model";
import { space } from "@/theme/tokens";
import { clamp } from "@/utils/numbers";

type Props = {
  photos: readonly OutingPhoto[];
  mainId: string | undefined;
  selectedId: string | undefined;
  onSelect: (photoId: string) => void;
  onMove: (photoId: string, toIndex: number) => void;
};

const GAP = space.tight;
const WIDEST_STEP = 76;

/** The card's photos in order. A tap selects one; a sideways drag moves it. */
export function OrderStrip({ photos, mainId, selectedId, onSelect, onMove }: Props) {
  const { t } = useTranslation();
  const [size, onLayout] = useSize();
  const [drag, setDrag] = useState<{ from: number; dx: number } | null>(null);
  const step = Math.min(((size?.width ?? Infinity) + GAP) / photos.length, WIDEST_STEP);
  const landing = (from: number, dx: number) =>
    clamp(from + Math.round(dx / step), 0, photos.length - 1);

  /** The dragged photo follows the finger, and those that it has passed make way. */
  function shiftOf(index: number) {
    if (!drag) return 0;
    if (index === drag.from) return drag.dx;
    const passed = (index - drag.from) * (landing(drag.from, drag.dx) - index) >= 0;
    return passed ? Math.sign(drag.from - index) * step : 0;
  }

  return (
    <Row gap="tight" role="radiogroup" aria-label={t("outing.onCard")} onLayout={onLayout}>
      {photos.map((photo, index) => {
        const pan = Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-8, 8])
          .onChange(({ translationX }) => setDrag({ from: index, dx: translationX }))
          .onEnd(({ translationX }) => onMove(photo.id, landing(index, translationX)))
          .onFinalize(() => setDrag(null));
        const placed = {
          width: step - GAP,
          zIndex: drag?.from === index ? 1 : 0,
          transform: [{ translateX: shiftOf(index) }],
        };
        const isMain = photo.id === mainId;
        return (
          <GestureDetector key={photo.id} gesture={pan} touchAction="pan-y">
            <View collapsable={false} style={placed}>
              <Tappable
                testID={`order-${photo.fileName}`}
                role="radio"
                aria-checked={photo.id === selectedId}
                aria-label={dotted(
                  t("editor.photoNumber", { number: index + 1 }),
                  isMain && t("editor.main"),
                )}
                onPress={() => onSelect(photo.id)}
              >
                <PhotoThumb
                  wanted
                  compact={step < WIDEST_STEP}
                  photo={photo}
                  ringed={photo.id === selectedId}
                >
                  <Badge number={index + 1} style={thumbCorner} />
                  {isMain && <ThumbMark icon="star" />}
                </PhotoThumb>
              </Tappable>
            </View>
          </GestureDetector>
        );
      })}
    </Row>
  );
}
