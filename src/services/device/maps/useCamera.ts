import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import type { default as MapView, MapViewProps } from "react-native-maps";

import type { LiveMapProps } from "../../contracts/maps";
import { datumOf, type Datum } from "./datum";
import { cameraOf, frameOf, openingAt, regionOf } from "./viewpoint";
import type { MapFrame } from "@/outing/mapFrame";

const TILT_DEGREES = 55;
const GLIDE = { duration: 350 };

function showFrame(map: MapView, frame: MapFrame, datum: Datum, pitch: number) {
  if (Platform.OS === "android") return map.animateCamera(cameraOf(frame, datum, pitch), GLIDE);
  // Apple Maps flattens for a region, so a tilted one jumps there and then tilts again.
  map.animateToRegion(regionOf(frame, datum), pitch ? 0 : GLIDE.duration);
  if (pitch) map.setCamera({ pitch });
}

/** The map's props that keep it on `frame` and at its mode's tilt, and report the user's moves. */
export function useCamera({ frame, mode, onUserMove }: LiveMapProps, ready: boolean) {
  const ref = useRef<MapView>(null);
  const shown = useRef<{ frame: MapFrame; longitude: number }>(null);
  // Apple Maps never sets `isGesture`, so any move after a touch counts as the user's.
  const touched = useRef(false);
  const userIsMoving = useRef(false);
  const datum = datumOf(mode);
  const pitch = mode === "tilted" ? TILT_DEGREES : 0;

  useEffect(() => {
    if (!ready || !ref.current) return;
    // In China a change of layer can move the same frame.
    const { longitude } = datum.toMap(frame.center);
    const moved = shown.current?.frame !== frame || shown.current.longitude !== longitude;
    shown.current = { frame, longitude };
    // A new fix must not pull the map from under a finger.
    if (moved && userIsMoving.current) return;
    touched.current = false;
    if (moved) showFrame(ref.current, frame, datum, pitch);
    else ref.current.animateCamera({ pitch }, GLIDE);
  }, [ready, frame, datum, pitch]);

  const props: MapViewProps = {
    ...openingAt(frame, datum),
    rotateEnabled: false,
    // Apple Maps ignores a camera's pitch unless this is on.
    pitchEnabled: pitch > 0,
    onTouchStart() {
      touched.current = true;
    },
    onRegionChangeStart(_, { isGesture }) {
      userIsMoving.current ||= isGesture || touched.current;
    },
    onRegionChangeComplete(region) {
      if (!userIsMoving.current) return;
      userIsMoving.current = false;
      onUserMove?.(frameOf(region, datum, frame));
    },
  };
  return { ...props, ref };
}
