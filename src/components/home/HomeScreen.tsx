import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CoverBanner } from "./CoverBanner";
import { OutingShelf, shelve } from "./OutingShelf";
import { RunningOuting } from "@/components/recording/RunningOuting";
import { useTabBarHeight } from "@/components/shell/TabsLayout";
import { grow, Row } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Awaiting, StatusMessage } from "@/components/ui/StatusView";
import { useCover, useOutingPages } from "@/hooks/useDiary";
import { useRecorder, useRecording } from "@/hooks/useRecording";
import { useStoredImage } from "@/hooks/useStoredImage";
import { dotted } from "@/i18n/format";
import { space } from "@/theme/tokens";

function Cover() {
  const { t } = useTranslation();
  const { title = "", imagePath = null } = useCover().data ?? {};
  const image = useStoredImage("cover", [imagePath]);
  return (
    <Tappable
      aria-label={dotted(title || t("home.defaultTitle"), t("cover.edit"))}
      onPress={() => router.navigate("/cover")}
    >
      <CoverBanner title={title} imageUri={image.uri} onImageError={image.onError} />
    </Tappable>
  );
}

function WaysIn() {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const idle = useRecording(({ phase }) => phase === "idle");
  const startFailed = useRecording(({ problem }) => problem === "noFix");
  const start = () => {
    void recorder.start();
    router.navigate("/record");
  };
  return (
    <>
      {idle && startFailed && (
        <Notice
          warns
          message={t("recording.noFixTitle")}
          action={{ label: t("common.retry"), onPress: start }}
          style={styles.wide}
        />
      )}
      {idle ? (
        <PillButton label={t("home.start")} onPress={start} style={grow} />
      ) : (
        <RunningOuting />
      )}
      <PillButton
        kind="outline"
        label={t("home.create")}
        onPress={() => router.navigate("/photos/new/choose")}
        style={grow}
      />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const tabBar = useTabBarHeight();
  // Or Start would show for a moment in place of an interrupted walk.
  const walk = useQuery({ queryKey: ["walk"], queryFn: useRecorder().whenSettled });
  const idle = useRecording(({ phase }) => phase === "idle");
  const outings = useOutingPages();
  const shelves = useMemo(() => shelve(outings.data?.pages.flat() ?? []), [outings.data]);

  return (
    <Screen>
      {!outings.data || walk.isPending ? (
        <Awaiting query={outings} />
      ) : shelves.length === 0 ? (
        <ScreenBody covered={tabBar}>
          <Cover />
          <StatusMessage title={t("home.emptyTitle")} body={idle ? t("home.emptyBody") : undefined}>
            <WaysIn />
          </StatusMessage>
        </ScreenBody>
      ) : (
        <FlashList
          testID="outing-list"
          data={shelves}
          keyExtractor={({ left }) => left.id}
          renderItem={({ item }) => <OutingShelf {...item} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <Cover />
              <Row wrap gap="snug">
                <WaysIn />
              </Row>
            </View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() =>
            outings.hasNextPage && void outings.fetchNextPage({ cancelRefetch: false })
          }
          onEndReachedThreshold={2}
          contentContainerStyle={{ paddingBottom: tabBar + space.edge }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wide: { width: "100%" },
  header: { gap: space.item, paddingHorizontal: space.edge, paddingTop: space.snug },
});
