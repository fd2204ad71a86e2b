import { contentOf } from "@/card/content";
import type { Entry } from "@/card/model";
import { useFormat } from "@/hooks/useFormat";

export function useEntryTitle(entry: Entry): string {
  const format = useFormat();
  const { title, firstDay, lastDay } = contentOf(entry);
  return title ?? format.dateRange(firstDay, lastDay);
}
