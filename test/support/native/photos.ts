import { load } from "exifreader";

import { disk } from "./disk";
import { expoModule, freshEachTest, isIos, nativeError, never, permissionReply } from "./modules";
import { phone } from "./system";

const readPermission = () =>
  phone.androidApi >= 33 ? "READ_MEDIA_IMAGES" : "READ_EXTERNAL_STORAGE";
const showsPositions = () =>
  isIos || phone.androidApi < 29 || phone.granted.has("ACCESS_MEDIA_LOCATION");

/** What the system's indexer makes of a file. With no offset tag it guesses the phone's zone. */
function index(bytes) {
  const { exif = {}, gps, file, pngFile } = load(bytes, { expanded: true });
  const header = { ...file, ...pngFile };
  const size = [
    (header["Image Width"] ?? exif.PixelXDimension)?.value,
    (header["Image Height"] ?? exif.PixelYDimension)?.value,
  ];
  const [width, height] = exif.Orientation?.value > 4 ? size.reverse() : size;
  const clock = exif.DateTimeOriginal?.description.replace(/:(..):(..) /, "-$1-$2T");
  const offset = exif.OffsetTimeOriginal?.description ?? photos.guessedOffset;
  return {
    width,
    height,
    exif,
    creationTime: Date.parse(`${clock}${offset}`) || null,
    location:
      gps?.Latitude === undefined ? null : { latitude: gps.Latitude, longitude: gps.Longitude },
  };
}

export const photos = freshEachTest(
  () => ({
    items: [],
    added: 0,
    /** "all", "limited", "none", or null before the first prompt. Set it through `allow`. */
    access: null,
    /** What the user chooses at the prompts for reading, and on iOS for adding. */
    answer: "all",
    allowsAdding: true,
    guessedOffset: "-05:00",
    downloadStalls: false,
    downloads: [],
    saved: [],
  }),
  {
    allow(access) {
      photos.access = access;
      if (access === "none") return;
      if (access === "all") phone.granted.add(readPermission());
      if (phone.androidApi >= 34) phone.granted.add("READ_MEDIA_VISUAL_USER_SELECTED");
      if (!phone.refuses.has("ACCESS_MEDIA_LOCATION")) phone.granted.add("ACCESS_MEDIA_LOCATION");
    },
    /** Indexes `bytes` if given; other fields (inCloud, shared, location…) override. Gives the id. */
    add({ bytes, ...fields } = {}) {
      const number = ++photos.added;
      const item = {
        id: isIos
          ? `ph://ASSET-${number}/L0/001`
          : `content://media/external/images/media/${number}`,
        uri: disk.write(`file:///storage/DCIM/${number}`, bytes),
        filename: `IMG_${number}.JPG`,
        ...{ width: 4000, height: 3000, creationTime: null, location: null, exif: {} },
        ...(bytes && index(bytes)),
        ...fields,
      };
      photos.items.push(item);
      native.emit("mediaLibraryDidChange", { hasIncrementalChanges: false });
      return item.id;
    },
    remove(id) {
      photos.items = photos.items.filter((item) => item.id !== id);
      native.emit("mediaLibraryDidChange", { hasIncrementalChanges: false });
    },
  },
);

function visible() {
  // iOS prompts by itself at the first touch of the library.
  if (isIos && !photos.access) phone.prompts.push("photos");
  return photos.items.filter(
    ({ shared }) => photos.access === "all" || (photos.access === "limited" && shared),
  );
}

function itemOf(id) {
  const item = visible().find((other) => other.id === id);
  if (!item) throw nativeError("ERR_ASSET_NOT_FOUND");
  return item;
}

export async function originalOf(id) {
  const item = itemOf(id);
  if (!item.inCloud) return item;
  photos.downloads.push(id);
  if (photos.downloadStalls || !phone.online) await never();
  return Object.assign(item, { inCloud: false });
}

/** Android's list is flat, and has no offset or altitude. Absent tags have no key. */
function exifReply({ DateTimeOriginal, SubSecTimeOriginal, OffsetTimeOriginal, ...exif }) {
  const [time, subSecond] = [DateTimeOriginal?.description, SubSecTimeOriginal?.description];
  const apple = {
    ColorModel: "RGB",
    "{Exif}": time && {
      DateTimeOriginal: time,
      SubsecTimeOriginal: subSecond,
      OffsetTimeOriginal: OffsetTimeOriginal?.description,
    },
    "{GPS}": exif.GPSAltitude && {
      Altitude: exif.GPSAltitude.value[0] / exif.GPSAltitude.value[1],
      AltitudeRef: exif.GPSAltitudeRef?.value,
    },
  };
  const android = { Orientation: 0, DateTimeOriginal: time, SubSecTimeOriginal: subSecond };
  return JSON.parse(JSON.stringify(isIos ? apple : android));
}

const reportedTime = ({ creationTime }) =>
  (isIos ? Math.round(creationTime) : creationTime) || null;

class Asset {
  constructor(id) {
    this.id = id;
  }
  static async create(uri) {
    const androidAllows = phone.androidApi >= 30 || phone.granted.has("WRITE_EXTERNAL_STORAGE");
    const allowed = isIos
      ? photos.allowsAdding && phone.prompts.includes("addPhotos")
      : androidAllows;
    if (!allowed) throw nativeError("ERR_PERMISSION");
    if (!disk.has(uri) || !/\.\w+$/.test(uri)) throw nativeError("ERR_FAILED_TO_CREATE_ASSET");
    photos.saved.push(uri);
  }
  async getShape() {
    const { width, height } = itemOf(this.id);
    return width > 0 ? { width, height } : null;
  }
  async getFilename() {
    return itemOf(this.id).filename ?? Promise.reject(nativeError("ERR_ASSET_PROPERTY_NOT_FOUND"));
  }
  async getCreationTime() {
    return reportedTime(itemOf(this.id));
  }
  async getLocation() {
    return showsPositions() ? itemOf(this.id).location : null;
  }
  async getIsInCloud() {
    return Boolean(itemOf(this.id).inCloud);
  }
  async getUri() {
    return (await originalOf(this.id)).uri;
  }
  async getExif() {
    return exifReply((await originalOf(this.id)).exif);
  }
}

/** Both libraries are SQLite inside: null fails every comparison, and sorts lowest. */
class Query {
  rows = visible();
  skip = 0;
  take = Infinity;
  compare(field, bound, holds) {
    if (!Number.isInteger(bound)) throw nativeError("ERR_ARGUMENT_CAST");
    this.rows = this.rows.filter((row) => row[field] !== null && holds(row[field]));
    return this;
  }
  gt(field, bound) {
    return this.compare(field, bound, (value) => value > bound);
  }
  lt(field, bound) {
    return this.compare(field, bound, (value) => value < bound);
  }
  eq(field, value) {
    this.rows = this.rows.filter((row) => ({ mediaType: "image", ...row })[field] === value);
    return this;
  }
  orderBy({ key, ascending = true }) {
    const rank = (row) => row[key] ?? Number.MIN_SAFE_INTEGER;
    this.rows.sort((a, b) => (rank(a) - rank(b)) * (ascending ? 1 : -1));
    return this;
  }
  offset(skip) {
    return Object.assign(this, { skip });
  }
  limit(take) {
    return Object.assign(this, { take });
  }
  async exeForMetadata() {
    return this.rows.slice(this.skip, this.skip + this.take).map((row) => ({
      id: row.id,
      filename: row.filename,
      mediaType: row.mediaType ?? "image",
      width: row.unmeasured ? null : row.width,
      height: row.unmeasured ? null : row.height,
      duration: null,
      creationTime: reportedTime(row),
      modificationTime: Date.UTC(2027, 0, 11),
      isFavorite: false,
    }));
  }
}

/** Android's module calls the whole request refused if its media-location part was. */
function privileges() {
  if (isIos) return photos.access ?? "none";
  if (phone.granted.has(readPermission()) && showsPositions()) return "all";
  return phone.granted.has("READ_MEDIA_VISUAL_USER_SELECTED") ? "limited" : "none";
}

async function getPermissionsAsync() {
  const refusal = photos.access ? "denied" : "undetermined";
  const accessPrivileges = privileges();
  return {
    ...permissionReply(accessPrivileges === "none" ? refusal : "granted"),
    accessPrivileges,
  };
}

const native = expoModule("ExpoMediaLibraryNext", {
  Asset,
  Query,
  Album: class {},
  getPermissionsAsync,
  startObserving: visible,
  async requestPermissionsAsync(writeOnly) {
    phone.prompts.push(writeOnly ? "addPhotos" : "photos");
    if (writeOnly) return permissionReply(photos.allowsAdding ? "granted" : "denied");
    photos.allow(photos.answer);
    return getPermissionsAsync();
  },
  async presentPermissionsPicker(types) {
    const refused = phone.androidApi < 34 || String(types) !== "photo";
    if (!isIos && refused) throw nativeError("ERR_PERMISSION");
    phone.prompts.push("photoSelection");
  },
});
