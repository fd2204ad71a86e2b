import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { AirmailEdge } from "./Airmail";
import { CardImage } from "./CardImage";
import { useCardUnits } from "./units";
import { MATERIALS, STYLES, type Look } from "@/card/catalogue";
import type { CardContent } from "@/card/content";

type Props = { content: CardContent; look: Look; backdrop: string | null };

const PANE_INSET = 26;

/** What lies under the photos and words: the style's paper, or a material over the main photo. */
export function CardGround({ content, look, backdrop }: Props) {
  const { px } = useCardUnits();
  const { ground, airmail } = STYLES[content.style];
  const material = MATERIALS[content.material];
  return (
    <>
      <LinearGradient colors={ground} style={StyleSheet.absoluteFill} />
      {material && backdrop && (
        // A blur fades at its edges, so those are pushed off the card.
        <View style={[styles.layer, { inset: px(-3 * material.blur) }]}>
          <CardImage uri={backdrop} blur={material.blur} look={look} />
        </View>
      )}
      {material && (
        <View
          style={[
            styles.layer,
            airmail ? { inset: 0 } : { inset: px(PANE_INSET), borderRadius: px(40) },
          ]}
        >
          {/* A capture may miss this live blur; the backdrop and the tint are right without it. */}
          {material.blur > 0 && (
            <BlurView tint="dark" intensity={6} style={StyleSheet.absoluteFill} />
          )}
          <View style={[StyleSheet.absoluteFill, { backgroundColor: material.tint }]} />
        </View>
      )}
      {airmail && <AirmailEdge paper={ground[1]} colours={airmail} />}
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", overflow: "hidden" } });
