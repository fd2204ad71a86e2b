import { geocoder, gps, phone } from "../support/native";

import { placeNamer } from "@/services/device/placeNamer";

const nameAndCity = (lat = 35.95, lon = 136.18) =>
  Promise.all([placeNamer.lookup(lat, lon), placeNamer.lookupCity(lat, lon)]);

afterEach(() => jest.useRealTimers());

describe.each(["precise", null])("with location access %s", (access) => {
  beforeEach(() => void (gps.access = access));

  test("one call gives the name and the city, with no prompt", async () => {
    expect(await nameAndCity()).toEqual(["Nishiyama Park", "Sabae"]);
    expect(geocoder.calls).toBe(1);
    expect(phone.prompts).toEqual([]);
  });

  test.each(["12", "221B", "12-14", "３−８", "88號", "No. 7", "2丁目", "8Q7X+2F", "G1 1XQ", ""])(
    "the name %j gives way to the district",
    async (name) => {
      geocoder.address = { name, district: "Merchant City", postalCode: "G1 1XQ" };
      expect(await nameAndCity()).toEqual(["Merchant City", null]);
    },
  );

  test.each([
    [{ name: "798艺术区", streetNumber: "2", city: "北京市" }, "798艺术区", "北京市"],
    [{ name: "Pier 39", streetNumber: "39", street: "Beach St" }, "Pier 39", null],
    [{ name: "5 High St", streetNumber: "5", street: "High St" }, "High St", null],
    [{ subregion: "Mariposa", region: "California" }, "Mariposa", "Mariposa"],
    [{ region: "Highland" }, "Highland", "Highland"],
    [null, null, null],
  ])("%j is %s in %s", async (address, ...expected) => {
    geocoder.address = address;
    expect(await nameAndCity()).toEqual(expected);
  });

  test("offline there is no name, and that is not remembered", async () => {
    phone.setOnline(false);
    expect(await nameAndCity()).toEqual([null, null]);
    phone.setOnline(true);
    expect(await nameAndCity()).toEqual(["Nishiyama Park", "Sabae"]);
  });

  test("a stalled lookup gives null, and only then the next one starts", async () => {
    jest.useFakeTimers();
    geocoder.stalls = true;
    const lookups = Promise.all([placeNamer.lookup(1, 1), placeNamer.lookup(2, 2)]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(geocoder.calls).toBe(1);
    geocoder.stalls = false;
    await jest.advanceTimersByTimeAsync(8000);
    expect(await lookups).toEqual([null, "Nishiyama Park"]);
  });

  test("an impossible position never reaches the geocoder", async () => {
    expect(await nameAndCity(91, 10)).toEqual([null, null]);
    expect(await nameAndCity(NaN, NaN)).toEqual([null, null]);
    expect(geocoder.calls).toBe(0);
  });
});
