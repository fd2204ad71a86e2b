import { Asset, AssetField, MediaType, Query, type AssetMetadata } from "expo-media-library";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

import type { PhotoLibrary } from "../contracts/photoLibrary";
import { connectivity } from "./connectivity";
import { photoAccess } from "./photoAccess";
import { readTags } from "./photoTags";
import type { LibraryPhoto, PhotoFacts } from "@/outing/model";

const DOWNLOAD_LIMIT = { milliseconds: 60_000 };
const { CREATION_TIME, MEDIA_TYPE } = AssetField;
/** Android may hold an unknown time as 0. Otherwise it is null, which no bound lets through. */
const BEFORE_ANY_PHOTO = Platform.OS === "android" ? 0 : Date.UTC(1800, 0);

const allImages = () => new Query().eq(MEDIA_TYPE, MediaType.IMAGE);

type Listing = Pick<AssetMetadata, "id" | "filename" | "width" | "height" | "creationTime">;

const photoFrom = ({ id, filename, width, height, creationTime }: Listing): LibraryPhoto => ({
  assetId: id,
  fileName: filename ?? "",
  width: width ?? 0,
  height: height ?? 0,
  libraryTime: creationTime,
});

async function describe(id: string): Promise<LibraryPhoto> {
  // Always a new Asset: on iOS an old one keeps answering for a deleted photo.
  const asset = new Asset(id);
  // Its first getter fetches the photo, with no lock against a second.
  const shape = await asset.getShape();
  const [filename, creationTime] = await Promise.all([
    // This rejects for a nameless photo, which a listing gives as null.
    asset.getFilename().catch(() => null),
    asset.getCreationTime(),
  ]);
  return photoFrom({ id, filename, creationTime, width: 0, height: 0, ...shape });
}

async function readFacts(photo: LibraryPhoto): Promise<PhotoFacts> {
  const asset = new Asset(photo.assetId);
  // Android measures the file here if its listing had no size.
  const shape = await asset.getShape();
  if (!shape) throw new Error(`${photo.fileName} is not a readable image`);
  return { ...photo, ...shape, ...(await readTags(asset)) };
}

const isInCloud = async (assetId: string) =>
  Platform.OS === "ios" && new Asset(assetId).getIsInCloud();

export const photoLibrary: PhotoLibrary = {
  ...photoAccess,

  async listPage({ offset, limit, from, to }) {
    const query = allImages().orderBy({ key: CREATION_TIME, ascending: false });
    // Exclusive bounds a millisecond out, since iOS compares finer times than it reports.
    if (from !== undefined || to !== undefined) {
      query.gt(CREATION_TIME, Math.max(Math.ceil(from ?? -Infinity) - 1, BEFORE_ANY_PHOTO));
    }
    if (to !== undefined) query.lt(CREATION_TIME, Math.floor(to) + 1);
    return (await query.offset(offset).limit(limit).exeForMetadata()).map(photoFrom);
  },

  async oldestTime() {
    const dated = allImages().gt(CREATION_TIME, BEFORE_ANY_PHOTO);
    dated.orderBy({ key: CREATION_TIME, ascending: true });
    const [oldest] = await dated.limit(1).exeForMetadata();
    return oldest?.creationTime ?? null;
  },

  readFacts,

  async find(assetId) {
    // Touching a photo before access is settled, as on a restored iPhone, would prompt for it.
    if ((await photoAccess.currentAccess()) === "refused") return null;
    return describe(assetId).catch(() => null);
  },

  isInCloud,

  async download(assetId) {
    if (!(await isInCloud(assetId))) return;
    if (!connectivity.isOnline()) throw new Error("A cloud photo cannot be fetched offline");
    // Asking for the file is what fetches it.
    await pTimeout(new Asset(assetId).getUri(), DOWNLOAD_LIMIT);
  },

  // expo-image loads a library id at the size of its view.
  uriOf: (assetId) => assetId,
};
