import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Arrow, RouteEnd, StopPin } from "./marks";
import { useMapView } from "./useMapView";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Panel } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import { useApp } from "@/context/AppContext";
import { useOnline } from "@/hooks/useOnline";
import { useSize } from "@/hooks/useSize";
import { dotted } from "@/i18n/format";
import type { Position } from "@/outing/geo";
import type { Size } from "@/outing/mapFrame";
import { arrowsAlong, groupPins } from "@/outing/mapMarks";
import { pathOf } from "@/outing/order";
import type { Stop } from "@/outing/timeline";
import { MAP_MODES, type LiveMapProps, type MapMarker } from "@/services/contracts/maps";
import { chooseMapMode, usePreferences } from "@/stores/preferences";
import { corner, palette, space } from "@/theme/tokens";

type Props = {
  stops?: readonly Stop[];
  /** A recorded route, drawn instead of the line between the stops. */
  route?: readonly Position[];
  /** The route is still being walked. */
  live?: boolean;
  /** Framed instead of the stops and the route. */
  around?: readonly Position[];
  selectedId?: string | null;
  onSelect?: (photoId: string) => void;
  pin?: LiveMapProps["pin"];
  style?: StyleProp<ViewStyle>;
};

function SizedMap({
  size,
  stops = [],
  route = [],
  live = false,
  ...props
}: Props & { size: Size }) {
  const { selectedId, onSelect } = props;
  const { t } = useTranslation();
  const { maps } = useApp();
  const online = useOnline();
  const mode = usePreferences(({ mapMode }) => mapMode);
  const spots = stops.flatMap(({ pin }) => pin?.position ?? []);
  const positions = props.around ?? [...spots, ...route];
  const chosen = stops.find(({ photo }) => photo.id === selectedId)?.pin;
  const { frame, view, onUserMove, showWhole } = useMapView({
    size,
    positions,
    pins: spots,
    focus: chosen?.position,
    live,
  });

  const path = route.length > 0 ? [] : pathOf(stops.map(({ photo }) => photo));
  const line = route.length > 0 ? route : path;
  const routeEnds = (
    [
      ["start", route[0]],
      [live ? "here" : "end", route.at(-1)],
    ] as const
  ).flatMap(([kind, position]) =>
    position ? { key: kind, position, view: <RouteEnd kind={kind} /> } : [],
  );
  const pins = groupPins(stops, view).map(({ number, position, photoIds }): MapMarker => {
    const holds = (id: string | null | undefined) => !!id && photoIds.includes(id);
    const look = {
      number: chosen && holds(selectedId) ? chosen.number : number,
      count: photoIds.length,
      starts: path.length > 1 && holds(path[0]?.photoId),
      ends: path.length > 1 && holds(path.at(-1)?.photoId),
      selected: holds(selectedId),
    };
    const label = dotted(
      t("map.pin", look),
      look.starts && t("map.start"),
      look.ends && t("map.end"),
    );
    // Each tap on a shared pin moves on to its next photo.
    const next = photoIds[(photoIds.indexOf(selectedId ?? "") + 1) % photoIds.length];
    const action = onSelect && next ? { label, onPress: () => onSelect(next) } : undefined;
    return { key: JSON.stringify(look), position, view: <StopPin {...look} />, action };
  });
  const taken = [...routeEnds, ...pins].map(({ position }) => position);
  const arrows = (live ? [] : arrowsAlong(line, taken, view)).map(
    ({ position, heading }, index) => ({
      key: `arrow ${index} ${heading}`,
      position,
      view: <Arrow heading={heading} />,
    }),
  );
  const remark = !online
    ? t("map.offline")
    : !props.pin && positions.length === 0 && t("map.noPins");

  return (
    <>
      <maps.LiveMap
        frame={frame}
        mode={mode}
        line={line}
        markers={[...arrows, ...routeEnds, ...pins]}
        pin={props.pin}
        onUserMove={onUserMove}
      />
      {remark ? (
        <Copy
          as="small"
          tone="quiet"
          maxFontSizeMultiplier={1.3}
          style={[styles.over, styles.remark]}
        >
          {remark}
        </Copy>
      ) : (
        <Segments
          label={t("map.modes")}
          options={MAP_MODES}
          value={mode}
          nameOf={(id) => t(`map.${id}`)}
          onChange={chooseMapMode}
          style={styles.over}
        />
      )}
      {showWhole && (
        <View style={styles.recentre}>
          <IconButton raised icon="frame" label={t("map.recentre")} onPress={showWhole} />
        </View>
      )}
    </>
  );
}

/** The map on every screen: numbered stops, the line with its direction, and the mode switch. */
export function PathMap({ style, ...props }: Props) {
  const [size, onLayout] = useSize();
  return (
    <Panel testID="path-map" style={style}>
      <Fill onLayout={onLayout}>{size && <SizedMap size={size} {...props} />}</Fill>
    </Panel>
  );
}

// Controls keep to the top, since the provider's logo and legal link are at the foot.
const styles = StyleSheet.create({
  over: {
    position: "absolute",
    top: space.snug,
    right: space.snug,
    paddingHorizontal: space.tight,
    borderRadius: corner.round,
    backgroundColor: palette.bar,
    overflow: "hidden",
  },
  remark: { paddingHorizontal: space.near, paddingVertical: space.snug },
  recentre: { position: "absolute", top: space.snug, left: space.snug },
});
