import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SavedCard, useCardImage } from "@/components/card/SavedCard";
import { Copy } from "@/components/ui/Copy";
import { Fill, Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import type { ListedOuting } from "@/db/outingList";
import { useFormat } from "@/hooks/useFormat";
import { dotted } from "@/i18n/format";
import { localMonthOf } from "@/outing/localTime";
import { listedAt } from "@/outing/model";
import { space } from "@/theme/tokens";

/** Two cards side by side, under their month's name if they are its first. */
type Shelf = { left: ListedOuting; right?: ListedOuting; startsMonth: boolean };

const monthOf = (outing: ListedOuting) => localMonthOf(listedAt(outing));

export function shelve(outings: readonly ListedOuting[]): Shelf[] {
  const shelves: Shelf[] = [];
  for (const outing of outings) {
    const last = shelves.at(-1);
    const startsMonth = !last || monthOf(last.left) !== monthOf(outing);
    if (startsMonth || last.right) shelves.push({ left: outing, startsMonth });
    else last.right = outing;
  }
  return shelves;
}

function OutingTile({ outing }: { outing: ListedOuting }) {
  const title = dotted(outing.title, useFormat().date(listedAt(outing), "date"));
  const image = useCardImage(outing);
  return (
    <Tappable
      testID="outing-tile"
      aria-label={title}
      onPress={() => router.navigate(`/outing/${outing.id}`)}
    >
      <SavedCard image={image} title={title} />
    </Tappable>
  );
}

export const OutingShelf = memo(function OutingShelf({ left, right, startsMonth }: Shelf) {
  const format = useFormat();
  return (
    <View style={styles.shelf}>
      {startsMonth && (
        <Copy as="eyebrow" tone="quiet" role="heading" style={styles.month}>
          {format.date(listedAt(left), "month")}
        </Copy>
      )}
      <Row>
        <Fill>
          <OutingTile outing={left} />
        </Fill>
        <Fill>{right && <OutingTile outing={right} />}</Fill>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  shelf: { paddingHorizontal: space.edge, paddingTop: space.near, gap: space.snug },
  month: { marginTop: space.snug },
});
