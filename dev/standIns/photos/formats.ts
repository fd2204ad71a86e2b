export const PHOTO_TYPES = "image/jpeg,image/png,image/webp,.heic,.heif";

/** A copy of the file that Chromium can show, which HEIC is not. */
export async function displayable(file: File): Promise<Blob> {
  if (!/\.hei[cf]$/i.test(file.name)) {
    return new Blob([await file.arrayBuffer()], { type: file.type });
  }
  const { heicTo, isHeic } = await import("heic-to");
  return (await isHeic(file)) ? heicTo({ blob: file, type: "image/jpeg", quality: 0.9 }) : file;
}
