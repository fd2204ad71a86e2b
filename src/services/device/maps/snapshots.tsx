import pLimit from "p-limit";
import { useRef } from "react";
import { Dimensions, Platform, StyleSheet, View } from "react-native";
import MapView from "react-native-maps";
import { create } from "zustand";

import { fileWithin } from "../../cutOut";
import { adoptTemporary, files } from "../files";
import { datumOf } from "./datum";
import { CentredMarker, MapLine } from "./overlays";
import { openingAt, regionOf, zoomOf } from "./viewpoint";
import { TILE_LINE_WIDTH, type MapTile } from "@/card/mapTile";
import { CardPin } from "@/components/card/CardPin";
import { paper } from "@/theme/tokens";

const SNAPSHOT_LIMIT_MS = 5000;
/** Markers mount only once the map is ready, and no event tells when they have been drawn. */
const MARKER_DRAW_MS = 300;
/** Points per card pixel. At this size street names and the provider's logo suit a small tile. */
const BEST_SCALE = 0.5;
/** Phone maps stop zooming out about here, which would leave pins outside the tile. */
const WIDEST_ZOOM = 3;

/** A tile with its frame in points, `scale` of them to a card pixel. */
type Scene = MapTile & { scale: number };
type Sitting = Scene & { id: number; onDrawn(map: MapView): void };

const useSitting = create<Sitting | null>(() => null);
const oneAtATime = pLimit(1);
const datum = datumOf("default");
let sittings = 0;

function sceneOf(tile: MapTile): Scene {
  const { width, height, worldWidth, center } = tile.frame;
  // Markers outside the window might never be drawn.
  const window = Dimensions.get("window");
  const scale = Math.min(BEST_SCALE, window.width / width, window.height / height);
  const size = { width: width * scale, height: height * scale };
  return { ...tile, scale, frame: { ...size, center, worldWidth: worldWidth * scale } };
}

async function photograph(scene: Scene) {
  const map = await new Promise<MapView>((onDrawn) =>
    useSitting.setState({ ...scene, id: ++sittings, onDrawn }),
  );
  await new Promise((resolve) => setTimeout(resolve, MARKER_DRAW_MS));
  const { width, height } = scene.frame;
  // iOS draws `region` afresh; Android ignores it and copies the mounted map.
  const region = regionOf(scene.frame, datum);
  return adoptTemporary(await map.takeSnapshot({ width, height, region, format: "png" }));
}

export const snapshot = (tile: MapTile) =>
  oneAtATime(async () => {
    const scene = sceneOf(tile);
    if (zoomOf(scene.frame) < WIDEST_ZOOM) throw new Error("The map cannot zoom out this far");
    return fileWithin(files, SNAPSHOT_LIMIT_MS, photograph(scene)).finally(() =>
      useSitting.setState(null),
    );
  });

export function Backstage() {
  const sitting = useSitting();
  const map = useRef<MapView>(null);
  if (!sitting) return null;

  const { id, frame, scale, line, pins, onDrawn } = sitting;
  const announce = () => map.current && onDrawn(map.current);
  return (
    <View key={id} aria-hidden style={styles.stage}>
      <MapView
        {...openingAt(frame, datum)}
        ref={map}
        style={{ width: frame.width, height: frame.height }}
        userInterfaceStyle="light"
        // Apple Maps never reports its tiles as loaded, but its snapshot fetches its own.
        onMapReady={Platform.OS === "ios" ? announce : undefined}
        onMapLoaded={announce}
      >
        <MapLine line={line} datum={datum} color={paper.path} width={TILE_LINE_WIDTH * scale} />
        {pins.map(({ position, label }) => (
          <CentredMarker key={label} coordinate={datum.toMap(position)}>
            <CardPin label={label} scale={scale} />
          </CentredMarker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
