import gcoord, { type CRSTypes } from "gcoord";
import { Platform } from "react-native";
import type { LatLng } from "react-native-maps";

import type { MapMode } from "../../contracts/maps";
import { inMainlandChina } from "./mainlandChina";
import { wrapLongitude, type Position } from "@/outing/geo";

/** Translates between stored positions and the coordinates that a map layer is drawn in. */
export type Datum = {
  toMap(position: Position): LatLng;
  fromMap(coordinate: LatLng): Position;
};

function convert(position: Position, from: CRSTypes, to: CRSTypes): Position {
  // gcoord's own test is a box that reaches from India to Japan.
  if (!inMainlandChina(position)) return position;
  const [lon, lat] = gcoord.transform<[number, number]>([position.lon, position.lat], from, to);
  return { lat, lon };
}

const datumWith = (inChina: CRSTypes): Datum => ({
  toMap(position) {
    const { lat, lon } = convert(position, gcoord.WGS84, inChina);
    return { latitude: lat, longitude: lon };
  },
  fromMap: ({ latitude, longitude }) =>
    convert({ lat: latitude, lon: wrapLongitude(longitude) }, inChina, gcoord.WGS84),
});

const SHIFTED = datumWith(gcoord.GCJ02);
const UNSHIFTED = datumWith(gcoord.WGS84);

/** Maps of mainland China lie hundreds of metres off GPS, all but Google's satellite layer. */
export const datumOf = (mode: MapMode) =>
  Platform.OS === "android" && mode === "satellite" ? UNSHIFTED : SHIFTED;
