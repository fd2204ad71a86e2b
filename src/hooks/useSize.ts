import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/outing/mapFrame";

/** A view's size once laid out. It is kept while the view is hidden behind another screen. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((known) =>
      known?.width === width && known.height === height ? known : { width, height },
    );
  };
  return [size, onLayout] as const;
}
