import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { Postmark, POSTMARK_SIZE } from "./Airmail";
import { CardCollage } from "./CardCollage";
import { CardGround } from "./CardGround";
import { CardHeading, CardStory, CardStrip } from "./CardWords";
import { useCardUnits } from "./units";
import { LOOKS, MATERIALS, STYLES } from "@/card/catalogue";
import { collageOf } from "@/card/collage";
import type { CardContent } from "@/card/content";
import type { Box } from "@/card/layout";
import { CARD_MARGIN, CARD_SIZE, COLLAGE_WIDTH } from "@/card/model";
import { Trail } from "@/components/ui/Trail";
import type { OutingPhoto } from "@/outing/model";

type Props = {
  content: CardContent;
  /** The height that the words leave for the collage, as last reported by `onRoom`. */
  room: number | null;
  onRoom: (height: number) => void;
  drawPhoto: (photo: OutingPhoto, frame: Box, index: number) => ReactNode;
  backdrop: string | null;
  snapshot: string | null;
  ref?: Ref<View>;
};

const GAP = 22;

/** The one drawing of a card, for the preview and the saved image alike. */
export function CardFace({ content, room, onRoom, drawPhoto, backdrop, snapshot, ref }: Props) {
  const { px, scale } = useCardUnits();
  const style = STYLES[content.style];
  const material = MATERIALS[content.material];
  const inks = material?.inks ?? style.inks;
  const wordsOnly = content.photos.length === 0;
  const collage = room === null || wordsOnly ? null : collageOf(content, room);
  // Height that the collage gives up is shared out around the words.
  const slack = collage && room ? room - collage.height : 0;
  const width = COLLAGE_WIDTH - (style.airmail ? POSTMARK_SIZE + GAP : 0);
  const heading = (
    <CardHeading content={content} inks={inks} width={width} large={style.masthead || wordsOnly} />
  );
  const sheet = {
    width: px(CARD_SIZE.width),
    height: px(CARD_SIZE.height),
    backgroundColor: style.ground[1],
  };

  return (
    <View ref={ref} collapsable={false} style={[styles.card, sheet]}>
      <CardGround content={content} look={LOOKS[content.look]} backdrop={backdrop} />
      <View
        style={[
          styles.fill,
          { margin: px(CARD_MARGIN), marginBottom: px(CARD_MARGIN - 8), gap: px(GAP) },
        ]}
      >
        {style.masthead && <View style={{ top: px(slack / 4) }}>{heading}</View>}
        <View
          testID="card-room"
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) onRoom(Math.round(layout.height / scale));
          }}
          style={[styles.fill, { minHeight: px(240) }, wordsOnly && styles.centred]}
        >
          {wordsOnly && <Trail width={px(720)} colour={inks.accent} ringColour={inks.ink} />}
          {collage && (
            <View style={{ top: px(style.masthead ? slack / 3 : 0), height: px(collage.height) }}>
              <CardCollage
                content={content}
                collage={collage}
                drawPhoto={drawPhoto}
                snapshot={snapshot}
              />
            </View>
          )}
        </View>
        <View style={[styles.words, { top: px(-slack / 2), gap: px(GAP) }]}>
          <View style={styles.fill}>
            {!style.masthead && heading}
            <CardStory content={content} inks={inks} width={width} />
          </View>
          {style.airmail && (
            <Postmark day={content.firstDay} colour={material ? inks.quiet : style.airmail[1]} />
          )}
        </View>
        <CardStrip content={content} inks={inks} width={COLLAGE_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  fill: { flex: 1 },
  centred: { alignItems: "center", justifyContent: "center" },
  words: { flexDirection: "row", alignItems: "center" },
});
