import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardText } from "./CardText";
import { CardHeading, CardStory } from "./CardWords";
import { useCardUnits } from "./units";
import type { Inks } from "@/card/catalogue";
import type { CardContent } from "@/card/content";
import { COLLAGE_WIDTH } from "@/card/model";
import { useFormat } from "@/hooks/useFormat";

type Props = { content: CardContent; inks: Inks; spacer: ReactNode };

/** The inside of a card with no photos: its words, and its three cells set large. */
export function WordsOnly({ content, inks, spacer }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { px } = useCardUnits();
  const ruled = { borderTopWidth: px(2), borderColor: inks.rule, height: px(250) };
  return (
    <>
      <CardHeading large content={content} inks={inks} width={COLLAGE_WIDTH} />
      <CardStory content={content} inks={inks} width={COLLAGE_WIDTH} />
      {spacer}
      {content.cells.map(({ id, value }) => (
        <View key={id} style={[styles.cell, ruled]}>
          <CardText face="strong" size={26} colour={inks.accent} capitals>
            {t(`stats.${id}`)}
          </CardText>
          <CardText face="display" size={96} leading={1.24} colour={inks.ink} numberOfLines={1}>
            {format.stat(value)}
          </CardText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
