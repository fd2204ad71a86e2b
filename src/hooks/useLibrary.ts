import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useRef } from "react";

import { useApp } from "@/context/AppContext";
import { momentOf, type LibraryPhoto, type Outing } from "@/outing/model";
import { readPhotos } from "@/services/photoReader";

const PAGE_SIZE = 80;
const MOST_WALK_PHOTOS = 500;

/** Prompts once, when the picker opens. After that it only follows what the system says. */
export function usePhotoAccess() {
  const { photoLibrary } = useApp();
  const prompt = useRef<Promise<unknown>>(null);
  return useQuery({
    queryKey: ["library", "access"],
    queryFn: async () => {
      if (!prompt.current) return (prompt.current = photoLibrary.requestAccess());
      await Promise.allSettled([prompt.current]);
      return photoLibrary.currentAccess();
    },
    gcTime: 0,
  });
}

/** The library, newest first and a page at a time, from `to` backwards. */
export function useLibraryPages(to: number | undefined) {
  const { photoLibrary } = useApp();
  return useInfiniteQuery({
    queryKey: ["library", "pages", to],
    initialPageParam: 0,
    queryFn: ({ pageParam }) => photoLibrary.listPage({ offset: pageParam, limit: PAGE_SIZE, to }),
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    gcTime: 0,
  });
}

/** The photos taken between a recording's start and end. */
export function useWalkPhotos(outing: Outing | null) {
  const { photoLibrary } = useApp();
  const { startedAt: from, endedAt: to } = outing?.kind === "recorded" ? outing : {};
  return useQuery({
    queryKey: ["library", "walk", from, to],
    queryFn: () =>
      from && to ? photoLibrary.listPage({ offset: 0, limit: MOST_WALK_PHOTOS, from, to }) : [],
    gcTime: 0,
  });
}

/** When a listed photo was taken by the clocks of that place, once its tags have been read. */
export function useLocalMoment(photo: LibraryPhoto | undefined) {
  const app = useApp();
  return useQuery({
    queryKey: ["library", "moment", photo?.assetId],
    queryFn: async () =>
      (await readPhotos(app, photo ? [photo] : [])).photos.map(momentOf)[0] ?? null,
    gcTime: 10_000,
  }).data;
}

export function usePositionsHidden(): boolean {
  const { photoLibrary } = useApp();
  const queryFn = () => photoLibrary.hidesPositions();
  return useQuery({ queryKey: ["library", "hidesPositions"], queryFn, gcTime: 0 }).data ?? false;
}
