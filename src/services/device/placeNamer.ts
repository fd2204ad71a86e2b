import { reverseGeocodeAsync, type LocationGeocodedAddress } from "expo-location";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { TurboModuleRegistry, type TurboModule } from "react-native";
import type { Address as MapsAddress, LatLng } from "react-native-maps";

import type { PlaceNamer } from "../contracts/placeNamer";
import { errorCode } from "./errorCode";
import { positionOf } from "@/outing/geo";

type Address = Partial<LocationGeocodedAddress>;

interface MapsModule extends TurboModule {
  getAddressFromCoordinates(mapTag: number, coordinate: LatLng): Promise<MapsAddress>;
}

const LOOKUP_LIMIT = { milliseconds: 8000 };
const NO_MAP = -1;
const HOUSE_NUMBER = /^(No\.? ?)?\d[\d\s/−–-]*([a-z]|号|號|番地?|丁目)?$/i;
const PLUS_CODE = /^[2-9CFGHJMPQRVWX]{4,8}\+/;

// On Android a lookup blocks the thread that most native calls share.
const oneAtATime = pLimit(1);
const underWay = new Map<string, Promise<Address>>();

/** The call behind react-native-maps' `addressForCoordinate`, which on Android needs no map. */
async function askThroughMaps(coordinate: LatLng): Promise<Address> {
  const maps = TurboModuleRegistry.getEnforcing<MapsModule>("RNMapsAirModule");
  const address = await maps.getAddressFromCoordinates(NO_MAP, coordinate);
  return {
    name: address.name,
    streetNumber: address.subThoroughfare,
    street: address.thoroughfare,
    district: address.subLocality,
    city: address.locality,
    subregion: address.subAdministrativeArea,
    region: address.administrativeArea,
    postalCode: address.postalCode,
  };
}

async function askGeocoder(coordinate: LatLng): Promise<Address> {
  try {
    return (await reverseGeocodeAsync(coordinate))[0] ?? {};
  } catch (error) {
    // expo-location wants location permission on Android, though the geocoder itself does not.
    if (errorCode(error) === "ERR_LOCATION_UNAUTHORIZED") return askThroughMaps(coordinate);
    throw error;
  }
}

async function addressAt(lat: number, lon: number): Promise<Address> {
  // Android's geocoder crashes the app on a position that is out of range.
  if (!positionOf({ lat, lon })) return {};
  const key = `${lat},${lon}`;
  const lookup =
    underWay.get(key) ??
    oneAtATime(() => pTimeout(askGeocoder({ latitude: lat, longitude: lon }), LOOKUP_LIMIT))
      .catch(() => ({}))
      .finally(() => underWay.delete(key));
  underWay.set(key, lookup);
  return lookup;
}

/** Where it knows no landmark, a geocoder fills `name` with a house's address or with a code. */
function landmarkIn({ name, street, streetNumber, postalCode }: Address) {
  if (!name) return null;
  const plain = name.normalize("NFKC");
  const isCode = name === postalCode || HOUSE_NUMBER.test(plain) || PLUS_CODE.test(plain);
  const isHouse = street && streetNumber && name.includes(street) && name.includes(streetNumber);
  return isCode || isHouse || name === streetNumber ? null : name;
}

const cityIn = ({ city, subregion, region }: Address) => city || subregion || region || null;

export const placeNamer: PlaceNamer = {
  async lookup(lat, lon) {
    const address = await addressAt(lat, lon);
    return landmarkIn(address) || address.district || address.street || cityIn(address);
  },
  lookupCity: (lat, lon) => addressAt(lat, lon).then(cityIn),
  // Apple allows about 50 lookups a minute.
  spacingMs: 1500,
};
