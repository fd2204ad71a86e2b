import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, type LatLng } from "react-native-maps";

import { MARKER_BOX, ROUTE_WIDTH, type LiveMapProps } from "../../contracts/maps";
import { datumOf } from "./datum";
import { CentredMarker, MapLine, piecesOf } from "./overlays";
import { useCamera } from "./useCamera";
import { PlainMap } from "@/components/map/PlainMap";
import { palette } from "@/theme/tokens";

const READY_LIMIT_MS = 4000;

export function PlatformMap(props: LiveMapProps) {
  const { mode, line, markers, pin } = props;
  const [ready, setReady] = useState(false);
  const [overdue, setOverdue] = useState(false);
  const camera = useCamera(props, ready);
  const datum = datumOf(mode);
  const movePin = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) =>
    pin?.onMove(datum.fromMap(nativeEvent.coordinate));

  // Android loses track of a child inserted before others, so each key holds those before it:
  // a change remounts the rest, and children are only ever added at the end.
  const keys = [piecesOf(line).length, ...markers.map(({ key }) => key), "pin"];
  const keyAt = (index: number) => keys.slice(0, index + 2).join();

  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(() => setOverdue(true), READY_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  return (
    <View style={styles.ground}>
      <MapView
        {...camera}
        style={StyleSheet.absoluteFill}
        mapType={mode === "satellite" ? "satellite" : "standard"}
        userInterfaceStyle="dark"
        showsBuildings
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // Or a tap on a shop's label would not reach the map.
        poiClickEnabled={false}
        onMapReady={() => setReady(true)}
        onPress={movePin}
      >
        <MapLine line={line} datum={datum} color={palette.accent} width={ROUTE_WIDTH} />
        {markers.map(({ position, view, action }, index) => (
          <CentredMarker
            key={keyAt(index)}
            coordinate={datum.toMap(position)}
            zIndex={index}
            style={styles.marker}
            accessibilityLabel={action?.label}
            onPress={() => action?.onPress()}
          >
            {view}
          </CentredMarker>
        ))}
        {pin && (
          <Marker
            key={keyAt(markers.length)}
            coordinate={datum.toMap(pin.position)}
            zIndex={markers.length}
            pinColor={palette.accent}
            // Screen readers on both maps read a marker's title.
            title={pin.label}
            titleVisibility="hidden"
            draggable
            stopPropagation
            onDragEnd={movePin}
          />
        )}
      </MapView>
      {/* Without Google Play services a map never gets ready. One that is only late takes over. */}
      {overdue && !ready && (
        <View style={StyleSheet.absoluteFill}>
          <PlainMap {...props} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.mapGround },
  marker: { width: MARKER_BOX, height: MARKER_BOX, alignItems: "center", justifyContent: "center" },
});
