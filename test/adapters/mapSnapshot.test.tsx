import { disk, isIos, MAP_VIEWS, nativeMaps, phone } from "../support/native";

import { act, render, screen } from "@testing-library/react-native";

import { CardPin } from "@/components/card/CardPin";
import { fitFrame } from "@/outing/mapFrame";
import { files } from "@/services/device/files";
import { maps } from "@/services/device/maps";

jest.mock("@/components/map/PlainMap", () => ({ PlainMap: "PlainMap" }));

function tileTo(end = { lat: 35.69, lon: 139.77 }) {
  const line = [{ lat: 35.68, lon: 139.76 }, end];
  const pins = line.map((position, index) => ({ position, label: String(index + 1) }));
  return { frame: fitFrame(line, { width: 400, height: 600 }, 52), line, pins };
}

const mounted = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const ask = (tile = tileTo()) => maps.snapshot(tile).catch(() => "failed");

/** In steps, so that React renders between timers as it would on a phone. */
async function pass(ms) {
  for (let left = ms; left > 0; left -= 100) await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<maps.Backstage />);
});

test("a light map draws the line and pins, is photographed, and goes", async () => {
  expect(screen.toJSON()).toBeNull();
  const picture = ask();
  await pass(200);
  const size = { width: 200, height: 300 };
  expect(mounted(MAP_VIEWS.map)).toMatchObject([{ userInterfaceStyle: "light", style: size }]);
  expect(mounted(MAP_VIEWS.line)).toMatchObject([{ strokeWidth: 2.5 }]);
  expect(mounted(CardPin)).toEqual(["1", "2"].map((label) => ({ label, scale: 0.5 })));

  await pass(500);
  const region = { latitude: expect.closeTo(35.685, 3), longitudeDelta: expect.closeTo(0.0135, 3) };
  expect(nativeMaps.snapshots).toMatchObject([{ ...size, region }]);
  expect(screen.toJSON()).toBeNull();
  expect(disk.all()).toEqual([await picture]);
  await files.discard(await picture);
  expect(disk.all()).toEqual([]);
});

test("snapshots take turns", async () => {
  const pictures = Promise.all([ask(), ask(tileTo({ lat: 35.7, lon: 139.8 }))]);
  await pass(2000);
  expect(await pictures).toEqual(disk.all());
  const middles = nativeMaps.snapshots.map(({ region }) => region.longitude.toFixed(3));
  expect(middles).toEqual(["139.765", "139.780"]);
});

test.each([
  ["offline", () => phone.setOnline(false)],
  ["the map never gets ready", () => (nativeMaps.getsReady = false)],
  ["the picture comes too late", () => (nativeMaps.snapshotDelayMs = 6000)],
])("a snapshot fails and leaves nothing behind when %s", async (_, arrange) => {
  arrange();
  const picture = ask();
  await pass(7000);
  expect(await picture).toBe("failed");
  expect(screen.toJSON()).toBeNull();
  expect(disk.all()).toEqual([]);
});

test("a tile wider than a map can zoom out is refused, not cropped", async () => {
  await expect(maps.snapshot(tileTo({ lat: 21.3, lon: -157.86 }))).rejects.toThrow("zoom out");
});

test("without a Google key, only Android goes without its map", async () => {
  require("expo-constants").default.expoConfig.extra.hasGoogleMapsKey = false;
  let keyless;
  jest.isolateModules(() => (keyless = require("@/services/device/maps").maps));
  expect(keyless.LiveMap === "PlainMap").toBe(!isIos);
  if (!isIos) await expect(keyless.snapshot(tileTo())).rejects.toThrow("no Maps key");
});
