import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";

import { useOnline } from "./useOnline";
import { useApp } from "@/context/AppContext";
import type { LibraryPhoto } from "@/outing/model";
import type { App } from "@/services/app";
import { whereIs } from "@/services/photoReader";

const whereaboutsQuery = (app: App, photo: LibraryPhoto) =>
  queryOptions({
    queryKey: ["library", "photo", photo.assetId, photo.fileName],
    queryFn: () => whereIs(app, photo),
    gcTime: 10_000,
  });

/** Whether a photo can be shown. A cloud original is fetched only while it is `wanted`. */
export function usePhotoStatus(photo: LibraryPhoto, wanted: boolean) {
  const app = useApp();
  const online = useOnline();
  const whereabouts = useQuery(whereaboutsQuery(app, photo));
  const inCloud = whereabouts.data === "cloud";
  const download = useQuery({
    queryKey: ["download", photo.assetId],
    enabled: wanted && inCloud && online,
    queryFn: async () => {
      await app.photoLibrary.download(photo.assetId);
      return (await whereabouts.refetch()).status;
    },
    gcTime: 0,
  });

  if (whereabouts.data === "gone") return "unavailable";
  if (!inCloud) return "ready";
  if (download.isFetching) return "downloading";
  return online && !download.isError ? "inCloud" : "notDownloaded";
}

/** Those of these photos that were deleted, are no longer shared, or have become other pictures. */
export function useGonePhotos<Photo extends LibraryPhoto>(photos: readonly Photo[]): Photo[] {
  const app = useApp();
  const answers = useQueries({ queries: photos.map((photo) => whereaboutsQuery(app, photo)) });
  return photos.filter((_, index) => answers[index]?.data === "gone");
}
