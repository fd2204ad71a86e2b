import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useRef } from "react";

import { useApp } from "@/context/AppContext";
import type { Outing } from "@/outing/model";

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

export function usePositionsHidden(): boolean {
  const { photoLibrary } = useApp();
  const queryFn = () => photoLibrary.hidesPositions();
  return useQuery({ queryKey: ["library", "hidesPositions"], queryFn, gcTime: 0 }).data ?? false;
}
