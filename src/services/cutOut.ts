import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
import pLimit from "p-limit";
import pTimeout from "p-timeout";

import type { Services } from "./contracts";
import type { FileStore } from "./contracts/files";
import { cropPixels, fitCrop, isUncropped } from "@/card/crop";
import type { Size } from "@/outing/mapFrame";
import { aspectOf, type Crop } from "@/outing/model";
import { quietly } from "@/utils/quietly";

const DECODE_LIMIT_MS = 20_000;

// A full-size photo can take 200 MB, so only one is open at a time.
const queue = pLimit(1);

async function withRendered<T>(
  context: ImageManipulatorContext,
  read: (i: ImageRef) => Promise<T>,
) {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await read(image);
  } finally {
    // In a browser the image also holds a blob, which `release` leaves behind.
    if (image && "uri" in image) URL.revokeObjectURL(String(image.uri));
    image?.release();
    context.release();
  }
}

const toJpeg = async (image: ImageRef) =>
  (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri;

/** Gives up on a temporary file after a time limit, and discards it should it still arrive. */
export function fileWithin(files: FileStore, milliseconds: number, making: Promise<string>) {
  return pTimeout(making, { milliseconds }).catch((error: unknown) => {
    void quietly(making.then((uri) => files.discard(uri)));
    throw error;
  });
}

type Tools = Pick<Services, "files" | "capture">;

function decode({ files, capture }: Tools, uri: string, width: number, finish: typeof toJpeg) {
  async function shrink() {
    const source = await capture.sourceFor(uri, width);
    try {
      return await withRendered(ImageManipulator.manipulate(source).resize({ width }), finish);
    } finally {
      if (typeof source !== "string") source.release();
    }
  }
  return queue(() => fileWithin(files, DECODE_LIMIT_MS, shrink()));
}

/** A temporary upright JPEG of the whole image at this width, with no metadata. */
export const reducedCopy = (tools: Tools, uri: string, width: number) =>
  decode(tools, uri, width, toJpeg);

/** A temporary JPEG of a photo that, centred to cover a frame, shows its crop. */
export function cutOut(tools: Tools, uri: string, photo: Size & { crop: Crop }, frame: Size) {
  const partOf = (image: Size) =>
    fitCrop(photo.crop, { photo: aspectOf(image), frame: aspectOf(frame) });
  const width = Math.min(Math.ceil(frame.width / partOf(photo).w), photo.width);
  // Whatever overhangs the frame of an uncropped photo is hidden evenly, with no second pass.
  if (isUncropped(photo)) return reducedCopy(tools, uri, width);
  // The pixels come from the decoded image, which is upright whatever the library said of it.
  return decode(tools, uri, width, (image) =>
    withRendered(ImageManipulator.manipulate(image).crop(cropPixels(partOf(image), image)), toJpeg),
  );
}
