import { memo } from "react";
import { View } from "react-native";
import { Marker, Polyline, type MapMarkerProps } from "react-native-maps";

import type { Datum } from "./datum";
import type { Position } from "@/outing/geo";
import { splitAtMeridian } from "@/outing/mapFrame";

const DATE_LINE = 180;
const MIDDLE = { x: 0.5, y: 0.5 };

export const piecesOf = (line: readonly Position[]) => splitAtMeridian(line, DATE_LINE);

type LineProps = { line: readonly Position[]; datum: Datum; color: string; width: number };

export const MapLine = memo(function MapLine({ line, datum, color, width }: LineProps) {
  return piecesOf(line).map((piece, index) => (
    <Polyline
      key={index}
      coordinates={piece.map(datum.toMap)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
    />
  ));
});

/** A view centred on its coordinate. Apple Maps centres it unasked; Google needs the anchor. */
export function CentredMarker({ style, children, ...marker }: MapMarkerProps) {
  return (
    <Marker {...marker} anchor={MIDDLE}>
      {/* A marker takes its size from its first native child. */}
      <View collapsable={false} style={style}>
        {children}
      </View>
    </Marker>
  );
}
