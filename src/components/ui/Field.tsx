import { useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { Copy } from "./Copy";
import { ErrorLine } from "./ErrorLine";
import { Row } from "./layout";
import { corner, palette, space, typeface } from "@/theme/tokens";
import { textLength } from "@/utils/text";

type Props = TextInputProps & {
  label: string;
  value: string;
  /** Text past it is kept and marked, never cut: the form refuses to save until it is shortened. */
  limit?: number;
  /** A bottom sheet needs its own kind of input, to stay above the keyboard. */
  input?: ComponentType<TextInputProps>;
};

export function Field({ label, limit, input: Input = TextInput, onFocus, ...rest }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const length = textLength(rest.value);
  const over = limit !== undefined && length > limit;
  return (
    <View style={styles.field}>
      <Row style={styles.heading}>
        <Copy as="eyebrow" tone="quiet" style={styles.label}>
          {label}
        </Copy>
        {limit !== undefined && (
          <Copy as="figure" tone={over ? "danger" : "quiet"}>{`${length}/${limit}`}</Copy>
        )}
      </Row>
      <Input
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.quiet}
        selectionColor={palette.accent}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          rest.multiline && styles.tall,
          focused && styles.focused,
          over && styles.over,
        ]}
      />
      {over && <ErrorLine message={t("common.tooLong", { limit })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { justifyContent: "space-between" },
  label: { flexShrink: 1 },
  input: {
    minHeight: 48,
    paddingHorizontal: space.near,
    paddingVertical: space.near,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    color: palette.text,
    fontFamily: typeface.text,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  tall: { minHeight: 96, maxHeight: 160, textAlignVertical: "top" },
  focused: { borderColor: palette.accent },
  over: { borderColor: palette.danger },
});
