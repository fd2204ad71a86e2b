import { Text, type TextProps } from "react-native";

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

/** Text on a card, which ignores the system's text size. */
export function CardText({ face, size, colour, leading = 1.36, capitals, style, ...rest }: Props) {
  const { px } = useCardUnits();
  const type = {
    fontFamily: typeface[face],
    fontSize: px(size),
    lineHeight: px(Math.round(size * leading)),
    color: colour,
  };
  const spaced = { textTransform: "uppercase", letterSpacing: px(size / 12) } as const;
  return <Text {...rest} allowFontScaling={false} style={[type, capitals && spaced, style]} />;
}
