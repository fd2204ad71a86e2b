import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { CardImage } from "./CardImage";
import { CardPin } from "./CardPin";
import { CardText } from "./CardText";
import { useCardUnits } from "./units";
import { PIN_HEIGHT, pinWidth, TILE_LINE_WIDTH, type MapTile } from "@/card/mapTile";
import { useApp } from "@/context/AppContext";
import { linePath, project, type Size } from "@/outing/mapFrame";
import { paper } from "@/theme/tokens";

type Props = { tile: MapTile; snapshot: string | null };

const RULING = 44;

function ruledLines({ width, height }: Size) {
  const steps = (length: number) =>
    Array.from(
      { length: Math.ceil(length / RULING) },
      (_, i) => ((length / 2) % RULING) + i * RULING,
    );
  return [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ].join("");
}

/** Pins and line on plain paper, covered by the platform's snapshot of the same when there is one. */
export function CardMap({ tile: { frame, line, pins }, snapshot }: Props) {
  const { maps } = useApp();
  const { px, place, scale } = useCardUnits();
  return (
    <>
      <Svg
        width={px(frame.width)}
        height={px(frame.height)}
        viewBox={`0 0 ${frame.width} ${frame.height}`}
      >
        <Path d={ruledLines(frame)} stroke={paper.mapRule} strokeWidth={1.5} />
        <Path
          d={linePath(frame, line)}
          fill="none"
          stroke={paper.path}
          strokeWidth={TILE_LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      {pins.map(({ position, label }) => {
        const { x, y } = project(frame, position);
        const w = pinWidth(label);
        return (
          <View
            key={label}
            style={place({ x: x - w / 2, y: y - PIN_HEIGHT / 2, w, h: PIN_HEIGHT })}
          >
            <CardPin label={label} scale={scale} />
          </View>
        );
      })}
      {snapshot && (
        <>
          <CardImage uri={snapshot} />
          <View style={[styles.credit, { paddingHorizontal: px(12), borderTopLeftRadius: px(6) }]}>
            <CardText face="text" size={14} colour={paper.ink}>
              {maps.credit}
            </CardText>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { position: "absolute", right: 0, bottom: 0, backgroundColor: paper.map },
});
