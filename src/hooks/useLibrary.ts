import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useRef } from "react";

import { useApp } from "@/context/AppContext";
import type { Outing } from "@/outing/model";
import { readLibraryPage, readPageUpTo } from "@/services/libraryPages";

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

/** The library, newest first and a page at a time, from a month backwards. */
export function useLibraryPages(month: number | null) {
  const app = useApp();
  return useInfiniteQuery({
    queryKey: ["library", "pages", month],
    initialPageParam: 0,
    queryFn: ({ pageParam }) => {
      const page = { offset: pageParam, limit: PAGE_SIZE };
      return month === null ? readLibraryPage(app, page) : readPageUpTo(app, month, page);
    },
    getNextPageParam: ({ next }) => next,
    gcTime: 0,
  });
}

/** The photos taken between a recording's start and end. */
export function useWalkPhotos(outing: Outing | null) {
  const app = useApp();
  const { startedAt: from, endedAt: to } = outing?.kind === "recorded" ? outing : {};
  return useQuery({
    queryKey: ["library", "walk", from, to],
    queryFn: async () =>
      from && to
        ? (await readLibraryPage(app, { offset: 0, limit: MOST_WALK_PHOTOS, from, to })).photos
        : [],
    gcTime: 0,
  });
}

/** What the system keeps from the app: the photos, only their positions, or nothing. */
export function useWithheld() {
  const { photoLibrary } = useApp();
  return useQuery({
    queryKey: ["library", "withheld"],
    queryFn: async () => {
      if ((await photoLibrary.currentAccess()) === "refused") return "photos";
      return (await photoLibrary.hidesPositions()) ? "positions" : null;
    },
    gcTime: 0,
  }).data;
}
