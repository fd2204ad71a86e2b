import sharp from "sharp";

type Options = {
  /** An EXIF wall clock, "YYYY:MM:DD HH:MM:SS". */
  time?: string;
  /** Degrees north and east. */
  position?: [number, number];
  size?: [number, number];
  orientation?: number;
  /** An image to fill it with, instead of plain colour. */
  from?: string | Buffer;
};

const rational = (degrees: number) => `${Math.round(degrees * 1e6)}/1000000 0/1 0/1`;

/** A JPEG as a camera would write it, ready for a file input. */
export async function makePhoto(
  name: string,
  { time, position, size = [400, 300], orientation, from }: Options = {},
) {
  const [width, height] = size;
  const image = from
    ? sharp(from).resize(width, height)
    : sharp({ create: { width, height, channels: 3, background: "#4080c0" } });
  const gps = position && {
    GPSLatitudeRef: "N",
    GPSLatitude: rational(position[0]),
    GPSLongitudeRef: "E",
    GPSLongitude: rational(position[1]),
  };
  const tagged = image
    .withMetadata({ orientation })
    .withExif({ IFD2: time ? { DateTimeOriginal: time } : {}, IFD3: gps ?? {} });
  return { name, mimeType: "image/jpeg", buffer: await tagged.jpeg().toBuffer() };
}
