import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { CardText } from "./CardText";
import { useCardUnits } from "./units";
import { STYLES, type Inks } from "@/card/catalogue";
import type { CardContent } from "@/card/content";
import { cellSize, noteSize, PLACE_GAP, PLACE_SIZE, placeWidth, titleSize } from "@/card/words";
import { useFormat } from "@/hooks/useFormat";

type Props = { content: CardContent; inks: Inks; width: number };

const CELL_INSET = 28;

export function CardHeading({ content, inks, width, large }: Props & { large: boolean }) {
  const format = useFormat();
  const dates = format.dateRange(content.firstDay, content.lastDay);
  const title = content.title ?? dates;
  return (
    <View>
      <CardText face="mono" size={24} colour={inks.accent} capitals numberOfLines={1}>
        {content.title ? dates : format.date(content.firstDay, "weekday")}
      </CardText>
      <CardText
        face="display"
        size={titleSize(title, width, large ? 122 : 66)}
        leading={1.24}
        colour={inks.ink}
        numberOfLines={2}
      >
        {title}
      </CardText>
    </View>
  );
}

export function CardStory({ content: { places, note, style }, inks, width }: Props) {
  const { px } = useCardUnits();
  const labels = places.map(({ name, numbers }) => `${numbers.join()} ${name}`);
  const maxWidth = px(placeWidth(labels, width));
  return (
    <>
      {places.length > 0 && (
        <View style={[styles.places, { columnGap: px(PLACE_GAP), marginTop: px(4) }]}>
          {places.map(({ name, numbers }) => (
            <CardText
              key={name}
              face="strong"
              size={PLACE_SIZE}
              colour={inks.ink}
              numberOfLines={1}
              style={{ maxWidth }}
            >
              {numbers.length > 0 && (
                <Text style={{ color: inks.accent }}>{`${numbers.join()} `}</Text>
              )}
              {name}
            </CardText>
          ))}
        </View>
      )}
      {note !== "" && (
        <CardText
          testID="card-note"
          face={STYLES[style].italicNote ? "italic" : "text"}
          size={noteSize(note, width)}
          colour={inks.quiet}
          style={{ marginTop: px(10) }}
        >
          {note}
        </CardText>
      )}
    </>
  );
}

export function CardStrip({ content: { cells }, inks, width }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { px } = useCardUnits();
  const room = width / cells.length - 1.5 * CELL_INSET;
  const size = Math.min(...cells.map(({ value }) => cellSize(format.stat(value), room)));
  const divided = { borderLeftWidth: px(2), borderColor: inks.rule, paddingLeft: px(CELL_INSET) };
  return (
    <View
      style={[styles.strip, { borderTopWidth: px(2), borderColor: inks.rule, paddingTop: px(20) }]}
    >
      {cells.map(({ id, value }, slot) => (
        <View key={id} style={[styles.cell, slot > 0 && divided]}>
          <CardText face="strong" size={20} colour={inks.quiet} capitals numberOfLines={1}>
            {t(`stats.${id}`)}
          </CardText>
          <CardText
            face="display"
            size={size}
            leading={60 / size}
            colour={inks.ink}
            numberOfLines={1}
          >
            {format.stat(value)}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: "row", flexWrap: "wrap" },
  strip: { flexDirection: "row" },
  cell: { flex: 1 },
});
