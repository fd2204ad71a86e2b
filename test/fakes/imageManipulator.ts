/** Reads an image's upright size from the end of its URI, and refuses an overhang as Android does. */
function manipulate(source) {
  const [width, height] =
    typeof source === "string"
      ? source.split("?")[1].split("x").map(Number)
      : [source.width, source.height];
  let size = { width, height };
  const context = {
    resize(to) {
      size = { width: to.width, height: Math.round((to.width * height) / width) };
      return context;
    },
    crop(part) {
      if (part.originX + part.width > size.width || part.originY + part.height > size.height) {
        throw new Error("The crop overhangs the image");
      }
      size = { width: part.width, height: part.height };
      return context;
    },
    async renderAsync() {
      if (!(width > 0)) throw new Error("Could not load the image");
      const saveAsync = async () => ({ uri: `temporary/cut?${size.width}x${size.height}` });
      return { ...size, saveAsync, release() {} };
    },
    release() {},
  };
  return context;
}

export const ImageManipulator = { manipulate };
export const SaveFormat = { JPEG: "jpeg" };
