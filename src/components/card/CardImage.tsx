import { Image } from "expo-image";
import { createContext, useContext, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Defs,
  FeColorMatrix,
  FeGaussianBlur,
  Filter,
  G,
  Image as SvgImage,
} from "react-native-svg";

import { useCardUnits } from "./units";
import type { Look } from "@/card/catalogue";
import { WHOLE_PHOTO, type Crop } from "@/outing/model";

type Props = { uri: string; crop?: Crop; look?: Look; blur?: number };

/** Lets a capture wait for every image on its card. */
export const ImageWatch = createContext<{
  onShown: (uri: string) => void;
  onFailed: (uri: string) => void;
} | null>(null);

const GREY = [0.2126, 0.7152, 0.0722, 0, 0];
const GREYSCALE = [...GREY, ...GREY, ...GREY, 0, 0, 0, 1, 0].join(" ");

const percent = (share: number) => `${share * 100}%` as const;

/** Fills its parent with one part of an image, in a look. */
export function CardImage({ uri, crop = WHOLE_PHOTO, look, blur }: Props) {
  const watch = useContext(ImageWatch);
  const { px } = useCardUnits();
  const filterId = useId();
  const onShown = () => watch?.onShown(uri);
  const whole = {
    left: percent(-crop.x / crop.w),
    top: percent(-crop.y / crop.h),
    width: percent(1 / crop.w),
    height: percent(1 / crop.h),
  };
  return (
    <View style={styles.window}>
      {look?.greyscale ? (
        <Svg key={uri} width="100%" height="100%">
          <Defs>
            <Filter
              id={filterId}
              filterUnits="userSpaceOnUse"
              x={0}
              y={0}
              width="100%"
              height="100%"
            >
              <FeColorMatrix type="matrix" values={GREYSCALE} />
              {!!blur && <FeGaussianBlur stdDeviation={px(blur)} />}
            </Filter>
          </Defs>
          {/* The filter draws bitmaps of its own size, so it covers the frame, not the zoomed photo. */}
          <G filter={`url(#${filterId})`}>
            <SvgImage
              href={{ uri }}
              x={whole.left}
              y={whole.top}
              width={whole.width}
              height={whole.height}
              preserveAspectRatio="xMidYMid slice"
              onLoad={onShown}
            />
          </G>
        </Svg>
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy={watch ? "none" : "memory"}
          loading="eager"
          draggable={false}
          blurRadius={blur}
          onDisplay={onShown}
          onError={() => watch?.onFailed(uri)}
          style={[styles.whole, whole]}
        />
      )}
      {look?.wash && <View style={[StyleSheet.absoluteFill, { backgroundColor: look.wash }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", inset: 0, overflow: "hidden" },
  whole: { position: "absolute" },
});
