import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { Postmark, POSTMARK_SIZE } from "./Airmail";
import { CardCollage } from "./CardCollage";
import { CardGround } from "./CardGround";
import { CardHeading, CardStory, CardStrip } from "./CardWords";
import { useCardUnits } from "./units";
import { WordsOnly } from "./WordsOnly";
import { LOOKS, MATERIALS, STYLES } from "@/card/catalogue";
import { collageOf } from "@/card/collage";
import type { CardContent } from "@/card/content";
import type { Box } from "@/card/layout";
import { CARD_MARGIN, CARD_SIZE, COLLAGE_WIDTH } from "@/card/model";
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

const GAP = 24;

/** The one drawing of a card, for the preview and the saved image alike. */
export function CardFace({ content, room, onRoom, drawPhoto, backdrop, snapshot, ref }: Props) {
  const { px, scale } = useCardUnits();
  const { masthead, airmail, ground, inks: paperInks } = STYLES[content.style];
  const material = MATERIALS[content.material];
  const inks = material?.inks ?? paperInks;
  const collage = room === null ? null : collageOf(content, room);
  // Height that the collage gives up is shared out around the words.
  const slack = collage && room ? room - collage.height : 0;
  const width = COLLAGE_WIDTH - (airmail ? POSTMARK_SIZE + GAP : 0);
  // A collage with no map is often short, which leaves room for a larger title.
  const heading = (
    <CardHeading content={content} inks={inks} width={width} large={masthead || !content.withMap} />
  );
  const sheet = {
    width: px(CARD_SIZE.width),
    height: px(CARD_SIZE.height),
    backgroundColor: ground[1],
  };

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) onRoom(Math.round(layout.height / scale));
  }

  const withPhotos = (
    <View style={[styles.fill, { gap: px(GAP) }]}>
      {masthead && <View style={{ top: px(slack / 4) }}>{heading}</View>}
      <View onLayout={measure} style={[styles.fill, { minHeight: px(240) }]}>
        {collage && (
          <View style={{ top: px(masthead ? slack / 3 : 0), height: px(collage.height) }}>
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
          {!masthead && heading}
          <CardStory content={content} inks={inks} width={width} />
        </View>
        {airmail && <Postmark day={content.firstDay} colour={material ? inks.quiet : airmail[1]} />}
      </View>
      <CardStrip content={content} inks={inks} width={COLLAGE_WIDTH} />
    </View>
  );

  return (
    <View ref={ref} collapsable={false} style={[styles.card, sheet]}>
      <CardGround content={content} look={LOOKS[content.look]} backdrop={backdrop} />
      <View style={[styles.fill, { margin: px(CARD_MARGIN) }]}>
        {content.photos.length > 0 ? (
          withPhotos
        ) : (
          <WordsOnly
            content={content}
            inks={inks}
            spacer={<View onLayout={measure} style={[styles.fill, { minHeight: px(GAP) }]} />}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  fill: { flex: 1 },
  words: { flexDirection: "row", alignItems: "center" },
});
