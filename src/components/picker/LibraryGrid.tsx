import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { GroupHeader, TileRow } from "./GridParts";
import { gridRows, groupByDay, type PhotoGroup } from "./gridRows";
import { Awaiting, StatusView } from "@/components/ui/StatusView";
import { showToast } from "@/components/ui/toast";
import { usePhotoFlow } from "@/context/PhotoFlowContext";
import { useLibraryPages, useWalkPhotos } from "@/hooks/useLibrary";
import { MAX_OUTING_PHOTOS } from "@/outing/model";
import type { DatedPhoto } from "@/services/libraryPages";

type Props = {
  /** The latest month to show; null for the whole library. */
  month: number | null;
};

export function LibraryGrid({ month }: Props) {
  const { t } = useTranslation();
  const { outing, selection } = usePhotoFlow();
  const walk = useWalkPhotos(month === null ? outing : null);
  const library = useLibraryPages(month);
  const groupsIn = useCallback(
    (data?: { pages: { photos: DatedPhoto[] }[] }) =>
      groupByDay(walk.data ?? [], data?.pages.flatMap(({ photos }) => photos) ?? []),
    [walk.data],
  );
  const groups = useMemo(() => groupsIn(library.data), [groupsIn, library.data]);
  const rows = useMemo(() => gridRows(groups), [groups]);
  const readOn = () => library.fetchNextPage({ cancelRefetch: false });

  async function selectGroup(group: PhotoGroup) {
    const index = groups.indexOf(group);
    let read: Awaited<ReturnType<typeof readOn>> = library;
    // The last day that has been read may run on into pages that have not.
    while (read.hasNextPage && !read.isError && index === groupsIn(read.data).length - 1) {
      read = await readOn();
    }
    const { wanted, taken } = selection.add((groupsIn(read.data)[index] ?? group).photos);
    if (taken === 0) showToast(t("picker.full", { limit: MAX_OUTING_PHOTOS }));
    else if (taken < wanted) showToast(t("picker.spread", { chosen: taken, total: wanted }));
  }

  if (!library.data || walk.isPending) return <Awaiting query={library} />;
  if (rows.length === 0)
    return <StatusView title={t("picker.emptyTitle")} body={t("picker.emptyBody")} />;
  return (
    <FlashList
      testID="library-grid"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={(row) => ("group" in row ? "header" : "tiles")}
      renderItem={({ item }) =>
        "group" in item ? (
          <GroupHeader group={item.group} onSelect={selectGroup} />
        ) : (
          <TileRow photos={item.photos} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => library.hasNextPage && void readOn()}
      onEndReachedThreshold={0.75}
    />
  );
}
