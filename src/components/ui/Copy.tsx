import { Text, type TextProps } from "react-native";

import { palette, textRoles } from "@/theme/tokens";

export type Tone = "text" | "quiet" | "accent" | "onAccent" | "danger";

type Props = TextProps & { as?: keyof typeof textRoles; tone?: Tone; centred?: boolean };

/** All text on screens. It follows the system's text size up to double; badges stay as they are. */
export function Copy({ as = "text", tone = "text", centred, style, ...rest }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={as === "badge" ? 1.15 : 2}
      {...rest}
      style={[textRoles[as], { color: palette[tone] }, centred && { textAlign: "center" }, style]}
    />
  );
}
