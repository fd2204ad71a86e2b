import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, G, Path } from "react-native-svg";

import { CardText } from "./CardText";
import { useCardUnits } from "./units";
import { CARD_SIZE } from "@/card/model";
import { useFormat } from "@/hooks/useFormat";
import type { Moment } from "@/outing/localTime";
import { corner } from "@/theme/tokens";

const STRIPE = 60;
const AIRMAIL_EDGE = 20;
export const POSTMARK_SIZE = 168;

const { width, height } = CARD_SIZE;

/** Every fourth diagonal band across the card, from the band given. */
function bands(first: number) {
  const count = Math.ceil((width + height) / (4 * STRIPE));
  const band = (_: unknown, index: number) =>
    `M${(first + 4 * index) * STRIPE} 0h${STRIPE}l${-height} ${height}h${-STRIPE}Z`;
  return Array.from({ length: count }, band).join("");
}

type EdgeProps = { paper: string; colours: readonly [string, string] };

export function AirmailEdge({ paper, colours }: EdgeProps) {
  const { px } = useCardUnits();
  const id = useId();
  const [innerWidth, innerHeight] = [width - 2 * AIRMAIL_EDGE, height - 2 * AIRMAIL_EDGE];
  // The inner rectangle runs the other way round, which leaves it out under either fill rule.
  const rim = `M0 0h${width}v${height}H0ZM${AIRMAIL_EDGE} ${AIRMAIL_EDGE}v${innerHeight}h${innerWidth}v${-innerHeight}Z`;
  return (
    <Svg
      width={px(width)}
      height={px(height)}
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <ClipPath id={id}>
          <Path d={rim} />
        </ClipPath>
      </Defs>
      <Path d={rim} fill={paper} />
      <G clipPath={`url(#${id})`}>
        <Path d={bands(0)} fill={colours[0]} />
        <Path d={bands(2)} fill={colours[1]} />
      </G>
    </Svg>
  );
}

export function Postmark({ day, colour }: { day: Moment; colour: string }) {
  const format = useFormat();
  const { px } = useCardUnits();
  const ring = (size: number) => [
    styles.ring,
    { width: px(size), height: px(size), borderWidth: px(2), borderColor: colour },
  ];
  return (
    <View style={[ring(POSTMARK_SIZE), styles.tilted]}>
      <View style={ring(POSTMARK_SIZE - 14)}>
        {(["shortDate", "year"] as const).map((pattern) => (
          <CardText key={pattern} face="mono" size={24} leading={1.25} colour={colour} capitals>
            {format.date(day, pattern)}
          </CardText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: corner.round, alignItems: "center", justifyContent: "center" },
  tilted: { transform: [{ rotate: "-12deg" }] },
});
