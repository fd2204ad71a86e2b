import { Platform } from "react-native";
import type { Camera, MapViewProps, Region } from "react-native-maps";

import type { Datum } from "./datum";
import { unproject, type MapFrame, type Size } from "@/outing/mapFrame";

/** The world's width in points at Google's zoom 0. */
const WORLD_AT_ZOOM_0 = 256;

export const zoomOf = (frame: MapFrame) => Math.log2(frame.worldWidth / WORLD_AT_ZOOM_0);

/** For Google Maps, which takes a zoom exactly, and crashes on a region before it is laid out. */
export const cameraOf = (frame: MapFrame, datum: Datum, pitch: number): Camera => ({
  center: datum.toMap(frame.center),
  zoom: zoomOf(frame),
  heading: 0,
  pitch,
});

/** For Apple Maps, which has no zoom, and throws on a region larger than the globe. */
export function regionOf(frame: MapFrame, datum: Datum): Region {
  const latitudeAt = (y: number) => unproject(frame, { x: 0, y }).lat;
  const toPole = 90 - Math.abs(frame.center.lat);
  return {
    ...datum.toMap(frame.center),
    latitudeDelta: Math.min(latitudeAt(0) - latitudeAt(frame.height), 2 * toPole),
    longitudeDelta: 360 * Math.min(frame.width / frame.worldWidth, 1),
  };
}

export const openingAt = (frame: MapFrame, datum: Datum): MapViewProps =>
  Platform.OS === "android"
    ? { initialCamera: cameraOf(frame, datum, 0) }
    : { initialRegion: regionOf(frame, datum) };

export const frameOf = (region: Region, datum: Datum, { width, height }: Size): MapFrame => ({
  width,
  height,
  center: datum.fromMap(region),
  // Android reports east less west, which is negative across the date line.
  worldWidth: (width * 360) / (region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360)),
});
