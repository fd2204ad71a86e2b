import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Draft } from "./useDraft";
import { withCell } from "@/card/cells";
import { withCard } from "@/card/edits";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { Segments } from "@/components/ui/Segments";
import { Badge } from "@/components/ui/Badge";
import { useFormat } from "@/hooks/useFormat";
import { dotted } from "@/i18n/format";
import { STAT_IDS, statsOf } from "@/outing/stats";
import { corner, palette, space, TOUCH } from "@/theme/tokens";

const SLOTS = ["1", "2", "3"];

export function CellsTab({ draft: { entry, content, isLocked, propose } }: { draft: Draft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [number, setNumber] = useState("1");
  const slot = SLOTS.indexOf(number);
  const stats = statsOf(entry);
  const slotName = (name: string) => t("editor.cellNumber", { number: name });

  return (
    <>
      <Segments
        label={t("editor.cells")}
        options={SLOTS}
        value={number}
        nameOf={slotName}
        onChange={setNumber}
        style={styles.slots}
      />
      <Row wrap gap="snug" role="radiogroup" aria-label={slotName(number)}>
        {STAT_IDS.map((id) => {
          const value = stats[id];
          const shownIn = content.cells.findIndex((cell) => cell.id === id);
          const chosen = shownIn === slot;
          // A cell that is only standing in swaps like any other.
          const cells = shownIn < 0 ? entry.card.cells : withCell(entry.card.cells, shownIn, id);
          const next = chosen ? entry : withCard(entry, { cells: withCell(cells, slot, id) });
          const locked = !!value && isLocked(next);
          const detail = value ? format.stat(value) : t(`needs.${id}`);
          const name = dotted(t(`stats.${id}`), detail);
          return (
            <Tappable
              key={id}
              testID={`cell-${id}`}
              role="radio"
              aria-checked={chosen}
              aria-label={locked ? t("common.locked", { name }) : name}
              disabled={!value}
              onPress={() => propose(next)}
              style={[styles.cell, value && styles.offered, chosen && styles.chosen]}
            >
              <Fill>
                <Copy as="control" tone={value ? "text" : "quiet"} maxFontSizeMultiplier={1.5}>
                  {t(`stats.${id}`)}
                </Copy>
                <Copy as="small" tone="quiet" maxFontSizeMultiplier={1.5}>
                  {detail}
                </Copy>
              </Fill>
              {locked ? (
                <Icon name="lock" size={16} tone="accent" />
              ) : (
                shownIn >= 0 && <Badge number={shownIn + 1} />
              )}
            </Tappable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  slots: {
    paddingHorizontal: space.tight,
    borderRadius: corner.round,
    backgroundColor: palette.ground,
  },
  cell: {
    minHeight: TOUCH,
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 10,
    paddingVertical: space.snug,
    borderRadius: corner.field,
    borderWidth: 1.5,
    borderColor: palette.hairline,
  },
  offered: { backgroundColor: palette.raised, borderColor: palette.raised },
  chosen: { borderColor: palette.accent },
});
