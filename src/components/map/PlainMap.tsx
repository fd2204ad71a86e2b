import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Path } from "react-native-svg";

import { useMapGestures } from "./useMapGestures";
import { linePath, project, type MapFrame } from "@/outing/mapFrame";
import { MARKER_BOX, ROUTE_WIDTH, type LiveMapProps } from "@/services/contracts/maps";
import { palette } from "@/theme/tokens";

type Props = LiveMapProps & {
  /** Draws under the line, for the part of the world now in view. */
  backdrop?: (view: MapFrame) => ReactNode;
};

const PIN = { width: 36, height: 46 };

/** A map that needs no tiles: line, markers and pin on a blank ground. */
export function PlainMap({ backdrop, ...props }: Props) {
  const { view, pinPoint, gesture } = useMapGestures(props);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.ground}>
        {backdrop?.(view)}
        <Svg width={view.width} height={view.height} style={styles.line}>
          <Path
            d={linePath(view, props.line)}
            fill="none"
            stroke={palette.accent}
            strokeWidth={ROUTE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        {props.markers.map(({ key, position, view: content, action }) => {
          const { x, y } = project(view, position);
          if (x < 0 || y < 0 || x > view.width || y > view.height) return null;
          const box = [styles.marker, { left: x - MARKER_BOX / 2, top: y - MARKER_BOX / 2 }];
          return action ? (
            <Pressable
              key={key}
              role="button"
              aria-label={action.label}
              onPress={action.onPress}
              style={box}
            >
              {content}
            </Pressable>
          ) : (
            <View key={key} aria-hidden style={[box, styles.inert]}>
              {content}
            </View>
          );
        })}
        {pinPoint && (
          <View
            accessible
            role="img"
            aria-label={props.pin?.label}
            style={[styles.pin, { left: pinPoint.x - PIN.width / 2, top: pinPoint.y - PIN.height }]}
          >
            <Svg {...PIN}>
              <Path
                d="M18 45C12 35 2 28 2 18a16 16 0 0 1 32 0c0 10-10 17-16 27Z"
                fill={palette.text}
                stroke={palette.ground}
                strokeWidth={2}
              />
              <Circle cx={18} cy={18} r={6} fill={palette.accent} />
            </Svg>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: "hidden", backgroundColor: palette.mapGround },
  line: { position: "absolute", pointerEvents: "none" },
  marker: {
    position: "absolute",
    width: MARKER_BOX,
    height: MARKER_BOX,
    alignItems: "center",
    justifyContent: "center",
  },
  inert: { pointerEvents: "none" },
  pin: { position: "absolute", ...PIN },
});
