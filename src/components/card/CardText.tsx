import { Platform, Text, type TextProps } from "react-native";

import { useCardUnits } from "./units";
import { typeface } from "@/theme/tokens";

type Props = TextProps & {
  face: keyof typeof typeface;
  /** In card pixels. */
  size: number;
  colour: string;
  leading?: number;
  capitals?: boolean;
};

// The display face has no Chinese or Japanese, whose fallback would be a thin sans-serif.
const CJK = /[\u3040-\u30ff\u3400-\u9fff]/;
const SYSTEM_SERIF = {
  fontFamily: Platform.OS === "ios" ? "ui-serif" : "serif",
  fontWeight: "700",
} as const;

/** Text on a card, which ignores the system's text size. */
export function CardText({ face, size, colour, leading = 1.36, capitals, style, ...rest }: Props) {
  const { px } = useCardUnits();
  const type = {
    ...(face === "display" && CJK.test(String(rest.children))
      ? SYSTEM_SERIF
      : { fontFamily: typeface[face] }),
    fontSize: px(size),
    lineHeight: px(Math.round(size * leading)),
    color: colour,
  };
  const spaced = { textTransform: "uppercase", letterSpacing: px(size / 12) } as const;
  return <Text {...rest} allowFontScaling={false} style={[type, capitals && spaced, style]} />;
}
