import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Field } from "@/components/ui/Field";
import { Fill, Row } from "@/components/ui/layout";

type Unit = "year" | "month" | "day" | "hour" | "minute" | "days" | "hours" | "minutes";

type Props<Name extends Unit> = {
  names: readonly Name[];
  values: Record<Name, string>;
  onChange: (name: Name, value: string) => void;
};

export function NumberFields<Name extends Unit>({ names, values, onChange }: Props<Name>) {
  const { t } = useTranslation();
  return (
    <Row gap="snug" style={styles.row}>
      {names.map((name) => (
        <Fill key={name}>
          <Field
            label={t(`time.${name as Unit}`)}
            value={values[name]}
            placeholder="0"
            inputMode="numeric"
            maxLength={4}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            // Chinese and Japanese keyboards may type full-width digits.
            onChangeText={(text) => onChange(name, text.normalize("NFKC").trim())}
          />
        </Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-end" } });
