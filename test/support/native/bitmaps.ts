import { createElement, useEffect, useEffectEvent } from "react";

import { disk } from "./disk";
import { expoModule, expoView, freshEachTest, nativeError } from "./modules";
import { originalOf } from "./photos";

export const bitmaps = freshEachTest(() => ({
  /** Manipulator contexts and images not yet released. */
  open: 0,
  saved: 0,
  clearedCaches: [],
}));

async function decode(source) {
  if (typeof source !== "string") return source;
  if (!source.startsWith("file:")) return originalOf(source);
  // A file that the manipulator saved holds its own size.
  const [width = 4000, height = 3000] = disk.read(source).match(/\d+/g)?.map(Number) ?? [];
  return { width, height };
}

function held(members) {
  bitmaps.open++;
  return { ...members, release: () => void bitmaps.open-- };
}

const resized = (size, { width, height }) => ({
  width: Math.round(width ?? (size.width * height) / size.height),
  height: Math.round(height ?? (size.height * width) / size.width),
});

function cropped(size, { originX, originY, width, height }) {
  const overhangs = originX + width > size.width || originY + height > size.height;
  if (originX < 0 || originY < 0 || overhangs) throw nativeError("ERR_IMAGE_INVALID_CROP");
  return { width, height };
}

expoModule("ExpoImageManipulator", {
  manipulate(source) {
    const steps = [];
    const step = (apply) => (options) => steps.push((size) => apply(size, options)) && context;
    const context = held({
      resize: step(resized),
      crop: step(cropped),
      async renderAsync() {
        const { width, height } = steps.reduce((size, next) => next(size), await decode(source));
        async function saveAsync() {
          const uri = `${disk.cache}ImageManipulator/${++bitmaps.saved}.jpg`;
          return { uri: disk.write(uri, `${width} × ${height}`), width, height };
        }
        return held({ width, height, saveAsync });
      },
    });
    return context;
  },
});

expoModule("ExpoImage", {
  Image: class {},
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const size = await decode(uri);
    const scale = Math.min(1, maxWidth / size.width, maxHeight / size.height);
    return held(resized(size, { width: size.width * scale }));
  },
  clearDiskCache: async () => bitmaps.clearedCaches.push("disk") > 0,
  clearMemoryCache: async () => bitmaps.clearedCaches.push("memory") > 0,
});

expoView("ExpoImage", function NativeImage(props) {
  const uri = props.source?.[0]?.uri;
  const shown = useEffectEvent(() => props.onDisplay?.());
  const failed = useEffectEvent(({ message }) =>
    props.onError({ nativeEvent: { error: message } }),
  );
  useEffect(() => {
    if (uri)
      decode(uri).then(
        () => shown(),
        (error) => failed(error),
      );
  }, [uri]);
  return createElement("ExpoImage", props);
});
