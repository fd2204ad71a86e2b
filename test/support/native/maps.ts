import { Component, createElement } from "react";
import { NativeModules } from "react-native";

import { disk } from "./disk";
import { geocoder } from "./location";
import { freshEachTest, isIos, nativeError } from "./modules";
import { phone } from "./system";

export const nativeMaps = freshEachTest(() => ({
  /** False plays a phone without Google Play services. */
  getsReady: true,
  snapshotDelayMs: 0,
  /** Camera commands, as [name, argument, duration]. */
  commands: [],
  snapshots: [],
}));

/** The host views' names, for `screen.UNSAFE_getAllByType`. */
export const MAP_VIEWS = {
  map: "RNMapsMapView",
  marker: "RNMapsMarker",
  line: isIos ? "AIRMapPolyline" : "RNMapsPolyline",
};

class NativeMapView extends Component {
  componentDidMount() {
    if (!nativeMaps.getsReady) return;
    this.timer = setTimeout(() => {
      this.props.onMapReady();
      if (!isIos && phone.online) this.props.onMapLoaded?.({ nativeEvent: {} });
    });
  }
  componentWillUnmount() {
    clearTimeout(this.timer);
  }
  render() {
    return createElement(MAP_VIEWS.map, this.props);
  }
}

const command = (name) => (_, json, duration) =>
  nativeMaps.commands.push([name, JSON.parse(json), duration]);

jest.doMock("react-native-maps/src/specs/NativeComponentMapView", () => ({
  __esModule: true,
  default: NativeMapView,
  Commands: {
    animateToRegion: command("animateToRegion"),
    animateCamera: command("animateCamera"),
    setCamera: command("setCamera"),
  },
}));

NativeModules.RNMapsAirModule = {
  async takeSnapshot(_, json) {
    const options = JSON.parse(json);
    const name = `${nativeMaps.snapshots.push(options)}.${options.format}`;
    await new Promise((resolve) => setTimeout(resolve, nativeMaps.snapshotDelayMs));
    if (!isIos) return disk.write(`${disk.cache}AirMapSnapshot${name}`);
    if (!phone.online) throw nativeError("snapshotterError", "failed");
    return disk.write(`${disk.documents}snapshot-${name}`).replace("file://", "");
  },
  async getAddressFromCoordinates() {
    const [address] = await geocoder.ask();
    if (!address) throw nativeError("EUNSPECIFIED", "Can not get address location");
    return {
      name: address.name,
      subThoroughfare: address.streetNumber,
      thoroughfare: address.street,
      subLocality: address.district,
      locality: address.city,
      subAdministrativeArea: address.subregion,
      administrativeArea: address.region,
      postalCode: address.postalCode,
    };
  },
};
