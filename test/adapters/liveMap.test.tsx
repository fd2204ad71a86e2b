import { isIos, MAP_VIEWS, nativeMaps } from "../support/native";

import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { PlainMap } from "@/components/map/PlainMap";
import { distanceM } from "@/outing/geo";
import { fitFrame } from "@/outing/mapFrame";
import { maps } from "@/services/device/maps";
import { inMainlandChina } from "@/services/device/maps/mainlandChina";

jest.mock("@/components/map/PlainMap", () => ({ PlainMap: () => null }));

const TOKYO = { lat: 35.68, lon: 139.76 };
const SHANGHAI = { lat: 31.24, lon: 121.49 };
const HONG_KONG = { lat: 22.28, lon: 114.16 };
const FIJI = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }));

const frameAround = (...positions) => fitFrame(positions, { width: 360, height: 300 }, 30);
const positionAt = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
const pass = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));
const drawn = (kind) => screen.UNSAFE_queryAllByType(MAP_VIEWS[kind]).map(({ props }) => props);
const send = (kind, event, nativeEvent = {}) => act(() => drawn(kind)[0][event]({ nativeEvent }));
const lastPitch = () => nativeMaps.commands.at(-1)[1].pitch ?? 0;

async function show(props = {}) {
  let all = { frame: frameAround(TOKYO), mode: "default", line: [], markers: [], ...props };
  render(<maps.LiveMap {...all} />);
  await pass();
  return (changes) => screen.rerender(<maps.LiveMap {...(all = { ...all, ...changes })} />);
}

/** The middle of what the map was last told to show, and its width in degrees. */
function lastView() {
  const [, view] = nativeMaps.commands.findLast(([, { center, latitude }]) => center ?? latitude);
  return isIos
    ? { ...positionAt(view), degrees: view.longitudeDelta }
    : { ...positionAt(view.center), degrees: (360 * 360) / (256 * 2 ** view.zoom) };
}

beforeEach(() => void jest.useFakeTimers());

test("the camera moves for a new frame, and for nothing else", async () => {
  const update = await show();
  expect(lastView()).toMatchObject({ lat: expect.closeTo(35.68), lon: expect.closeTo(139.76) });
  update({ line: [TOKYO, HONG_KONG] });
  expect(nativeMaps.commands).toHaveLength(1);
  update({ frame: frameAround(HONG_KONG) });
  expect(lastView().lon).toBeCloseTo(114.16);
});

test("3D stays tilted on a new frame, and satellite is flat", async () => {
  const update = await show();
  update({ mode: "tilted" });
  expect(drawn("map")).toMatchObject([{ mapType: "standard", pitchEnabled: true }]);
  expect(lastPitch()).toBe(55);
  update({ frame: frameAround(HONG_KONG) });
  expect(lastPitch()).toBe(55);
  update({ mode: "satellite" });
  expect(drawn("map")).toMatchObject([{ mapType: "satellite", rotateEnabled: false }]);
  expect(lastPitch()).toBe(0);
});

test("P5: a path over the date line is framed tightly and cut at the line", async () => {
  await show({ frame: frameAround(...FIJI), line: FIJI });
  expect(Math.abs(lastView().lon)).toBeCloseTo(180);
  expect(lastView().degrees).toBeCloseTo(0.024, 3);
  const sides = drawn("line").map(({ coordinates }) =>
    coordinates.map(({ longitude }) => Math.round(longitude)),
  );
  expect(sides.map(String)).toEqual(["180,180", "-180,-180"]);
});

test("the user's moves are reported and never interrupted; the app's own are not", async () => {
  const onUserMove = jest.fn();
  const update = await show({ onUserMove });
  const longitudeDelta = isIos ? 0.5 : -359.5;
  const region = { latitude: -16.8, longitude: 179.9, latitudeDelta: 0.4, longitudeDelta };
  send("map", "onTouchStart");
  update({ frame: frameAround(...FIJI) });
  send("map", "onRegionChangeStart", { region, isGesture: false });
  send("map", "onRegionChangeComplete", { region, isGesture: false });
  expect(onUserMove).not.toHaveBeenCalled();

  if (isIos) send("map", "onTouchStart");
  send("map", "onRegionChangeStart", { region, isGesture: !isIos });
  update({ frame: frameAround(HONG_KONG) });
  send("map", "onRegionChangeComplete", { region, isGesture: !isIos });
  expect(lastView().lat).toBeCloseTo(-16.8);
  expect(onUserMove.mock.calls).toEqual([
    [{ width: 360, height: 300, center: { lat: -16.8, lon: 179.9 }, worldWidth: 259_200 }],
  ]);
});

test("markers are centred, stacked in order and can be pressed", async () => {
  const action = { label: "Stop 1", onPress: jest.fn() };
  const marker = (key) => ({ key, position: TOKYO, view: <Text>{key}</Text> });
  await show({ markers: [{ ...marker("1"), action }, marker("2")] });
  const anchor = { x: 0.5, y: 0.5 };
  expect(drawn("marker")).toMatchObject([0, 1].map((zIndex) => ({ zIndex, anchor })));
  send("marker", "onPress");
  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ["Shanghai", "default", SHANGHAI, true],
  ["Shanghai", "satellite", SHANGHAI, isIos],
  ["Hong Kong", "default", HONG_KONG, false],
])("P6: a pin in %s on the %s map is stored where it is", async (_, mode, position, shifted) => {
  const pin = { position, label: "Pin", onMove: jest.fn() };
  await show({ frame: frameAround(position), mode, pin, line: [position, TOKYO] });
  const [{ coordinate }] = drawn("marker");
  expect(distanceM(positionAt(coordinate), position)).toBeCloseTo(shifted ? 480 : 0, -2);
  expect(distanceM(positionAt(coordinate), lastView())).toBeLessThan(1);
  expect(drawn("line")[0].coordinates[0]).toEqual(coordinate);

  send("marker", "onDragEnd", { coordinate });
  send("map", "onPress", { coordinate });
  expect(pin.onMove).toHaveBeenCalledTimes(2);
  for (const [stored] of pin.onMove.mock.calls) expect(distanceM(stored, position)).toBeLessThan(2);
});

// prettier-ignore
test.each([
  [true, {
    Beijing: [39.9, 116.4], Kashgar: [39.47, 75.99], Lhasa: [29.65, 91.1], Sanya: [18.25, 109.5],
    Futian: [22.54, 114.06], Luohu: [22.545, 114.12], Shekou: [22.485, 113.915],
    Gongbei: [22.225, 113.55], Hengqin: [22.12, 113.52], Xiamen: [24.48, 118.18],
    Dandong: [40.125, 124.385], Heihe: [50.245, 127.49], Hekou: [22.52, 103.96],
  }],
  [false, {
    "Sheung Shui": [22.5, 114.128], "Tai O": [22.254, 113.862], "Senado Square": [22.194, 113.54],
    Coloane: [22.117, 113.552], Kinmen: [24.43, 118.32], Lieyu: [24.43, 118.24],
    Matsu: [26.155, 119.93], Taipei: [25.03, 121.56], Sinuiju: [40.1, 124.4], Seoul: [37.57, 126.98],
    Fukuoka: [33.59, 130.4], Ulaanbaatar: [47.92, 106.92], Blagoveshchensk: [50.28, 127.53],
    "Lao Cai": [22.48, 103.97], Delhi: [28.61, 77.21], Namche: [27.8, 86.71],
  }],
])("mainland China is told from its neighbours (inside: %s)", (inside, places) => {
  const wrong = Object.entries(places).filter(([, [lat, lon]]) => inMainlandChina({ lat, lon }) !== inside);
  expect(wrong).toEqual([]);
});

test("a plain map stands in for as long as the platform's is overdue", async () => {
  nativeMaps.getsReady = false;
  await show({ line: FIJI });
  expect(screen.UNSAFE_queryByType(PlainMap)).toBeNull();
  await pass(4000);
  expect(screen.UNSAFE_getByType(PlainMap).props.line).toBe(FIJI);
  expect(nativeMaps.commands).toEqual([]);
  send("map", "onMapReady");
  expect(screen.UNSAFE_queryByType(PlainMap)).toBeNull();
});

if (isIos) {
  test("a view wider than the world is a region that fits the globe", async () => {
    await show({ frame: { ...frameAround(TOKYO), worldWidth: 200 } });
    const [[, { latitude, latitudeDelta, longitudeDelta }]] = nativeMaps.commands;
    expect(latitude + latitudeDelta / 2).toBeLessThanOrEqual(90);
    expect(longitudeDelta).toBeLessThanOrEqual(360);
  });
}
