const temporary = new Set<string>();

/** For a blob that outlives `discardAllTemporary`: a kept file or a library photo. */
export const lastingUri = URL.createObjectURL.bind(URL);

/** An object URL plays the part of a file in the phone's cache folder. */
export function temporaryUri(blob: Blob) {
  const uri = lastingUri(blob);
  temporary.add(uri);
  return uri;
}

// expo-image-manipulator saves its JPEGs as object URLs too, and a browser cannot list those.
URL.createObjectURL = (source) =>
  source instanceof Blob && source.type === "image/jpeg"
    ? temporaryUri(source)
    : lastingUri(source);

export function discardTemporary(uri: string) {
  if (temporary.delete(uri)) URL.revokeObjectURL(uri);
}

export const discardAllTemporary = () => temporary.forEach(discardTemporary);

export const countTemporary = () => temporary.size;

export const readBlob = async (uri: string) => (await fetch(uri)).blob();
