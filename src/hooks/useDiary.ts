import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { useApp } from "@/context/AppContext";
import { readCover } from "@/db/cover";
import type { Reader, Topic } from "@/db/database";
import { readIsPro } from "@/db/entitlement";
import { readEntry } from "@/db/entries";
import { countOutings, listOutings } from "@/db/outingList";

const PAGE_SIZE = 24;

/** A read that runs again whenever a write touches its topic. */
export function useDiaryRead<T>(topic: Topic, name: string, read: (sql: Reader) => Promise<T>) {
  const { db } = useApp();
  // Not kept once unused, so that no screen starts from what has since been changed.
  return useQuery({ queryKey: ["diary", ...topic, name], queryFn: () => db.read(read), gcTime: 0 });
}

export const useEntry = (outingId: string) =>
  useDiaryRead(["outing", outingId], "entry", (sql) => readEntry(sql, outingId));

export const useCover = () => useDiaryRead(["cover"], "cover", readCover);

export const useOutingCount = () => useDiaryRead(["list"], "count", countOutings).data ?? 0;

/** Undefined only until the first read is in. */
export const useIsPro = () => useDiaryRead(["entitlement"], "isPro", readIsPro).data;

export function useOutingPages() {
  const { db } = useApp();
  return useInfiniteQuery({
    queryKey: ["diary", "list", "pages"],
    initialPageParam: 0,
    queryFn: ({ pageParam }) => db.read((sql) => listOutings(sql, pageParam, PAGE_SIZE)),
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
  });
}
