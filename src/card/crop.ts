import type { Crop } from "@/outing/model";
import { clamp } from "@/utils/numbers";

const MAX_ZOOM = 4;

/** The shapes, as width over height, of a photo and of the frame that it fills. */
export type Fit = { photo: number; frame: number };

export const isUncropped = ({ crop }: { crop: Crop }) => crop.w === 1 && crop.h === 1;

// At zoom 1 a crop spans the photo one way, so its longer share gives the zoom in any frame.
export const zoomOf = ({ w, h }: Crop) => 1 / Math.max(w, h);

/** The part that fills the frame, with the crop's centre and zoom, kept inside the photo. */
export function fitCrop(crop: Crop, fit: Fit, zoom = zoomOf(crop)): Crop {
  const held = clamp(zoom, 1, MAX_ZOOM);
  const w = Math.min(fit.frame / fit.photo, 1) / held;
  const h = Math.min(fit.photo / fit.frame, 1) / held;
  return {
    x: clamp(crop.x + (crop.w - w) / 2, 0, 1 - w),
    y: clamp(crop.y + (crop.h - h) / 2, 0, 1 - h),
    w,
    h,
  };
}

/** Drags the photo by shares of its frame's width and height. */
export function dragCrop(crop: Crop, fit: Fit, dx: number, dy: number): Crop {
  const shown = fitCrop(crop, fit);
  return fitCrop({ ...shown, x: shown.x - dx * shown.w, y: shown.y - dy * shown.h }, fit);
}

/** Whole pixels that never overhang the image, which Android would refuse. */
export function cropPixels(crop: Crop, image: { width: number; height: number }) {
  const width = clamp(Math.round(crop.w * image.width), 1, image.width);
  const height = clamp(Math.round(crop.h * image.height), 1, image.height);
  return {
    originX: clamp(Math.round(crop.x * image.width), 0, image.width - width),
    originY: clamp(Math.round(crop.y * image.height), 0, image.height - height),
    width,
    height,
  };
}

/** The share of a photo that its frame cuts off. */
export const cropLoss = ({ photo, frame }: Fit) => 1 - Math.min(photo / frame, frame / photo);
