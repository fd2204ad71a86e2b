import type { ComponentType, ReactNode } from "react";

import type { MapTile } from "@/card/mapTile";
import type { Position } from "@/outing/geo";
import type { MapFrame } from "@/outing/mapFrame";

export const MAP_MODES = ["default", "tilted", "satellite"] as const;
export type MapMode = (typeof MAP_MODES)[number];

/** The side of the square that a marker's view is centred in. */
export const MARKER_BOX = 48;
export const ROUTE_WIDTH = 4;

export type MapMarker = {
  /** Changes whenever the view's look does, since Android draws a marker only once. */
  key: string;
  position: Position;
  view: ReactNode;
  /** Without it the marker is decoration. */
  action?: { label: string; onPress: () => void };
};

export type LiveMapProps = {
  /** Has the view's own size. Shown at first, and again each time it is a new object. */
  frame: MapFrame;
  mode: MapMode;
  line: readonly Position[];
  /** Later ones lie on top. */
  markers: readonly MapMarker[];
  /** A pin that the user drags, or moves by tapping the map. */
  pin?: { position: Position; label: string; onMove: (position: Position) => void };
  /** The user has finished a pan or a zoom. */
  onUserMove?: (frame: MapFrame) => void;
};

export interface Maps {
  /** Fills its parent, north up. */
  LiveMap: ComponentType<LiveMapProps>;
  /** A temporary image of the tile with its pins and line. Rejects if offline or slow. */
  snapshot(tile: MapTile): Promise<string>;
  /** Hosts the map that snapshots are taken from. The root mounts it behind the screens. */
  Backstage: ComponentType;
  /** The provider's name, printed on each snapshot. */
  readonly credit: string;
}
