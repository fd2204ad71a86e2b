import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Draft } from "./useDraft";
import { withCard } from "@/card/edits";
import type { Card } from "@/card/model";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Row, Section } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { corner, palette, space } from "@/theme/tokens";

type Setting = "layout" | "style" | "material" | "look";

type Props<Name extends Setting> = {
  draft: Draft;
  setting: Name;
  title: string;
  options: readonly Card[Name][];
  nameOf: (id: Card[Name]) => string;
  /** A small picture of the option. */
  sample: (id: Card[Name]) => ReactNode;
};

/** One of the card's settings, as a row of pictures. Those that need Pro carry a lock. */
export function Choice<Name extends Setting>({
  draft,
  setting,
  title,
  options,
  nameOf,
  sample,
}: Props<Name>) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Row wrap gap="snug" role="radiogroup" aria-label={title}>
        {options.map((id) => {
          const next = withCard(draft.entry, { [setting]: id });
          const [chosen, locked, name] = [
            draft.entry.card[setting] === id,
            draft.isLocked(next),
            nameOf(id),
          ];
          return (
            <Tappable
              key={id}
              role="radio"
              aria-checked={chosen}
              aria-label={locked ? t("common.locked", { name }) : name}
              onPress={() => draft.propose(next)}
              style={styles.option}
            >
              <View style={[styles.ring, chosen && styles.chosen]}>
                <View style={styles.sample}>{sample(id)}</View>
              </View>
              <Row gap="hair">
                {locked && <Icon name="lock" size={14} tone="accent" />}
                <Copy as="control">{name}</Copy>
              </Row>
            </Tappable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: "center", gap: space.tight },
  ring: {
    padding: space.hair,
    borderRadius: corner.field,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: palette.accent },
  sample: { borderRadius: corner.thumb, overflow: "hidden", backgroundColor: palette.raised },
});
