import { isIos, phone, photos } from "../support/native";

import sharp from "sharp";

import { photoLibrary } from "@/services/device/photoLibrary";

const NOON = Date.UTC(2026, 2, 1, 12);
const list = (page = {}) => photoLibrary.listPage({ offset: 0, limit: 50, ...page });
const names = async (page) => (await list(page)).map(({ fileName }) => fileName);
const factsOfNewest = async () => photoLibrary.readFacts((await list())[0]);

const taggedPhoto = (gpsTags = {}) =>
  sharp({ create: { width: 80, height: 60, channels: 3, background: "tan" } })
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD0: { DateTime: "2026:09:09 09:09:09" },
      IFD2: {
        DateTimeOriginal: "2026:03:01 14:00:00",
        SubSecTimeOriginal: "075",
        OffsetTimeOriginal: "+02:00",
      },
      IFD3: {
        ...{ GPSLatitudeRef: "N", GPSLatitude: "31/1 30/1 0/1" },
        ...{ GPSLongitudeRef: "E", GPSLongitude: "35/1 15/1 0/1" },
        ...{ GPSAltitude: "861/2", ...gpsTags },
      },
    })
    .jpeg()
    .toBuffer();

async function deadSeaPhoto() {
  const bytes = await taggedPhoto({ GPSAltitudeRef: "0" });
  // sharp writes this tag only as 0, so its value is set by hand: tag 5, one byte.
  const entry = Buffer.from("0500010001000000", "hex");
  bytes[bytes.indexOf(entry) + entry.length] = 1;
  return bytes;
}

afterEach(() => jest.useRealTimers());

describe("access", () => {
  test("nothing prompts before access is asked for", async () => {
    const id = photos.add();
    photoLibrary.onChange(() => {})();
    expect(await photoLibrary.currentAccess()).toBe("refused");
    expect(await photoLibrary.find(id)).toBeNull();
    expect(phone.prompts).toEqual([]);
  });

  test.each([
    ["all", "full"],
    ["limited", "limited"],
  ])("a grant of %s photos is asked for once", async (answer, access) => {
    photos.answer = answer;
    expect(await photoLibrary.requestAccess()).toBe(access);
    expect(await photoLibrary.requestAccess()).toBe(access);
    expect(phone.prompts).toEqual(["photos"]);
    expect(await photoLibrary.hidesPositions()).toBe(false);
  });

  test("a refusal is reported", async () => {
    photos.answer = "none";
    expect(await photoLibrary.requestAccess()).toBe("refused");
  });

  test("limited access shows only shared photos, and alone has a selection to manage", async () => {
    photos.allow("limited");
    photos.add({ filename: "shared", shared: true });
    const withheld = photos.add();
    expect(await names()).toEqual(["shared"]);
    expect(await photoLibrary.find(withheld)).toBeNull();

    await photoLibrary.manageSelection();
    photos.allow("all");
    await photoLibrary.manageSelection();
    expect(phone.prompts).toEqual(["photoSelection"]);
  });

  test("a change is told on an event and after Manage", async () => {
    photos.allow("limited");
    const listener = jest.fn();
    const unsubscribe = photoLibrary.onChange(listener);
    await photoLibrary.manageSelection();
    photos.add();
    unsubscribe();
    photos.add();
    expect(listener).toHaveBeenCalledTimes(2);
  });

  if (!isIos) {
    test.each([29, 33, 35])("P3: on API %i, hidden positions leave access full", async (api) => {
      phone.androidApi = api;
      phone.refuses.add("ACCESS_MEDIA_LOCATION");
      expect(await photoLibrary.requestAccess()).toBe("full");
      expect(await photoLibrary.hidesPositions()).toBe(true);
    });

    test("Android 9 has no permission that could hide positions", async () => {
      phone.androidApi = 28;
      expect(await photoLibrary.hidesPositions()).toBe(false);
    });
  }
});

describe("listing", () => {
  beforeEach(() => {
    photos.allow("all");
    photos.add({ filename: "undated", creationTime: isIos ? null : 0 });
    photos.add({ filename: "video", mediaType: "video", creationTime: NOON - 5 });
    // iOS holds finer times than the whole milliseconds that it reports.
    const [under, over] = isIos ? [-0.4, 0.4] : [0, 0];
    for (const [filename, ms] of Object.entries({ b: 1 + under, d: 3, a: 0, c: 2 + over })) {
      photos.add({ filename, creationTime: NOON + ms });
    }
  });

  test("pages run newest first, with undated photos last and no file date", async () => {
    expect(await names({ limit: 3 })).toEqual(["d", "c", "b"]);
    expect(await list({ offset: 3, limit: 3 })).toMatchObject([
      { fileName: "a", libraryTime: NOON, width: 4000, height: 3000 },
      { fileName: "undated", libraryTime: null },
    ]);
  });

  test("bounds are inclusive, and either one leaves undated photos out", async () => {
    expect(await names({ from: NOON + 1, to: NOON + 2 })).toEqual(["c", "b"]);
    expect(await names({ to: NOON + 1.5 })).toEqual(["b", "a"]);
    expect(await names({ from: -1 })).toEqual(["d", "c", "b", "a"]);
  });

  test("the oldest time is a dated photo's", async () => {
    expect(await photoLibrary.oldestTime()).toBe(NOON);
    photos.items.length = 1;
    expect(await photoLibrary.oldestTime()).toBeNull();
  });

  test("an id is found as it was listed, until its photo is deleted", async () => {
    const id = photos.add({ filename: null, creationTime: NOON + 9 });
    const [listed] = await list();
    expect(await photoLibrary.find(id)).toEqual(listed);
    photos.remove(id);
    expect(await photoLibrary.find(id)).toBeNull();
    await expect(photoLibrary.readFacts(listed)).rejects.toThrow();
  });
});

describe("facts", () => {
  beforeEach(() => photos.allow("all"));

  test("hold the original time, its offset, the position and the upright size", async () => {
    photos.add({ bytes: await deadSeaPhoto() });
    expect(await factsOfNewest()).toMatchObject({
      ...{ wallClock: "2026:03:01 14:00:00", subSecondTag: "075", offsetTag: "+02:00" },
      ...{ libraryTime: NOON, lat: 31.5, lon: 35.25, altitudeM: -430.5, width: 60, height: 80 },
    });
  });

  test("an altitude with no reference tag is above sea level", async () => {
    photos.add({ bytes: await taggedPhoto() });
    expect((await factsOfNewest()).altitudeM).toBe(430.5);
  });

  test("a file that cannot be parsed keeps what the library knows", async () => {
    photos.add({
      location: { latitude: 51.48, longitude: 0 },
      exif: { DateTimeOriginal: { description: "2026:12:26 10:00:00" } },
    });
    expect(await factsOfNewest()).toMatchObject({
      ...{ wallClock: "2026:12:26 10:00:00", subSecondTag: null, offsetTag: null },
      ...{ lat: 51.48, lon: 0, altitudeM: null },
    });
  });

  test("a photo listed without a size is measured", async () => {
    photos.add({ unmeasured: true });
    expect(await list()).toMatchObject([{ width: 0, height: 0 }]);
    expect(await factsOfNewest()).toMatchObject({ width: 4000, height: 3000 });
  });

  test("a photo that has no size is unreadable", async () => {
    photos.add({ width: 0, height: 0 });
    await expect(factsOfNewest()).rejects.toThrow("not a readable image");
  });
});

describe("the cloud", () => {
  beforeEach(() => photos.allow("all"));

  test("a photo on the phone needs no download, even offline", async () => {
    const id = photos.add();
    phone.setOnline(false);
    expect(await photoLibrary.isInCloud(id)).toBe(false);
    await expect(photoLibrary.download(id)).resolves.toBeUndefined();
  });

  if (isIos) {
    test("only `download` fetches a cloud photo", async () => {
      const id = photos.add({ bytes: await deadSeaPhoto(), inCloud: true });
      expect(await factsOfNewest()).toMatchObject({
        libraryTime: NOON,
        lat: 31.5,
        wallClock: null,
      });
      expect(await photoLibrary.find(id)).not.toBeNull();
      expect(await photoLibrary.isInCloud(id)).toBe(true);
      expect(photos.downloads).toEqual([]);

      await photoLibrary.download(id);
      expect(await photoLibrary.isInCloud(id)).toBe(false);
    });

    test("a download fails at once offline, and in time when it stalls", async () => {
      const id = photos.add({ inCloud: true });
      phone.setOnline(false);
      await expect(photoLibrary.download(id)).rejects.toThrow("offline");

      jest.useFakeTimers();
      phone.setOnline(true);
      photos.downloadStalls = true;
      const failed = expect(photoLibrary.download(id)).rejects.toThrow("timed out");
      await jest.advanceTimersByTimeAsync(60_000);
      await failed;
    });

    test("a position removed in Photos is not read back from the file", async () => {
      photos.add({ bytes: await deadSeaPhoto(), location: null });
      expect(await factsOfNewest()).toMatchObject({ lat: null, lon: null });
    });
  }
});
