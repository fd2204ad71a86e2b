import {
  bitmaps,
  disk,
  imagePicker,
  isIos,
  phone,
  photos,
  shareSheet,
  viewShot,
} from "../support/native";

import { cutOut } from "@/services/cutOut";
import { capture } from "@/services/device/capture";
import { coverPicker } from "@/services/device/coverPicker";
import { files } from "@/services/device/files";
import { photoLibrary } from "@/services/device/photoLibrary";
import { sharing } from "@/services/device/sharing";

const temporary = (content) => disk.write(`${disk.cache}ImageManipulator/${content}.jpg`, content);

describe("files", () => {
  test("a kept file moves in under its name, until it is removed", async () => {
    expect(await files.list()).toEqual([]);
    await files.keep(temporary("first"), "card.jpg");
    expect(await files.list()).toEqual(["card.jpg"]);
    expect(disk.all()).toEqual([await files.uriOf("card.jpg")]);

    await files.remove("card.jpg");
    expect(await files.uriOf("card.jpg")).toBeNull();
  });

  test("a kept file is never overwritten", async () => {
    await files.keep(temporary("first"), "card.jpg");
    await expect(files.keep(temporary("second"), "card.jpg")).rejects.toThrow();
    expect(disk.read(await files.uriOf("card.jpg"))).toBe("first");
  });

  test("deleting what is gone is no error", async () => {
    await expect(files.remove("gone.jpg")).resolves.toBeUndefined();
    await expect(files.discard(`${disk.cache}gone.jpg`)).resolves.toBeUndefined();
  });

  test("clearing takes every temporary image, and nothing else", async () => {
    await files.keep(temporary("card"), "card.jpg");
    disk.write(`${disk.documents}SQLite/amblet.db`);
    disk.write(`${disk.cache}ExponentAsset-font.ttf`);
    const lasting = disk.all();

    temporary("crop");
    await coverPicker.pick();
    await capture.captureView({}, { width: 1080, height: 1440 });
    disk.write(`${disk.documents}snapshot-1800000000.1.png`);
    disk.write(`${disk.cache}AirMapSnapshot1.png`);
    disk.write(`${disk.cache}ReactNative-snapshot-image1.jpg`);
    await files.clearTemporary();
    expect(disk.all()).toEqual(lasting);
  });
});

test("a capture is a JPEG file of the pixel size asked for", async () => {
  const uri = await capture.captureView({}, { width: 1080, height: 1440 });
  expect(capture.pixelRatio).toBe(2);
  const size = isIos ? { width: 540, height: 720 } : { width: 1080, height: 1440 };
  expect(viewShot.captures).toMatchObject([{ ...size, format: "jpg" }]);
  expect(uri).toMatch(/^file:.*\.jpg$/);
  expect(disk.all()).toEqual([uri]);
});

test("a library photo can be cut out and kept, with no bitmap left open", async () => {
  photos.allow("all");
  const size = { width: 3024, height: 4032 };
  const source = photoLibrary.uriOf(photos.add(size), "full");
  const cut = await cutOut(
    { files, capture },
    source,
    { ...size, crop: { x: 0, y: 0.5, w: 1, h: 0.5 } },
    { width: 600, height: 400 },
  );
  await files.keep(cut, "cut.jpg");
  expect(disk.all().map(disk.read)).toEqual(["600 × 400"]);
  expect(bitmaps.open).toBe(0);
});

describe("the cover picker", () => {
  test("gives a copy, with an id only where the library would know it", async () => {
    const picked = await coverPicker.pick();
    expect(picked).toEqual({ uri: disk.all()[0], assetId: isIos ? "ph://ASSET-1/L0/001" : null });
    expect(phone.prompts).toEqual([]);
  });

  test("gives null when cancelled, or when no pick is pending", async () => {
    imagePicker.cancels = true;
    expect(await coverPicker.pick()).toBeNull();
    expect(await coverPicker.pendingPick()).toBeNull();
  });

  if (!isIos) {
    test("a pick that outlived the app survives the clearing at launch", async () => {
      imagePicker.hasPendingPick = true;
      await files.clearTemporary();
      expect(disk.has((await coverPicker.pendingPick()).uri)).toBe(true);
    });
  }
});

describe("sharing", () => {
  test("the sheet gets the file, its type and where to point", async () => {
    const [uri, anchor] = [temporary("card"), { x: 20, y: 700, width: 160, height: 48 }];
    await sharing.share(uri, anchor);
    expect(shareSheet.shared).toEqual([{ uri, anchor, mimeType: "image/jpeg" }]);
  });

  test.each(
    isIos
      ? [{ prompts: ["addPhotos"] }]
      : [
          { androidApi: 29, prompts: ["WRITE_EXTERNAL_STORAGE"] },
          { androidApi: 30, prompts: [] },
        ],
  )("saving asks only for $prompts", async ({ androidApi, prompts }) => {
    phone.androidApi = androidApi;
    const uri = temporary("card");
    expect(await sharing.saveToPhotos(uri)).toBe("saved");
    expect(photos.saved).toEqual([uri]);
    expect(phone.prompts).toEqual(prompts);
  });

  test("a refused save is no error", async () => {
    photos.allowsAdding = false;
    phone.androidApi = 29;
    phone.refuses.add("WRITE_EXTERNAL_STORAGE");
    expect(await sharing.saveToPhotos(temporary("card"))).toBe("refused");
  });
});
