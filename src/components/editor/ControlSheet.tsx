import BottomSheet, { useBottomSheet } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Fill } from "@/components/ui/layout";
import { useSize } from "@/hooks/useSize";
import { corner, palette, space } from "@/theme/tokens";
import { clamp } from "@/utils/numbers";

type Props = {
  /** Fills whatever the sheet leaves above itself. */
  preview: ReactNode;
  header: ReactNode;
  /** The controls scroll back to their top when this changes. */
  page: string;
  children: ReactNode;
};

const HANDLE_HEIGHT = 24;
const LEAST_HEIGHT = 256;

function Handle() {
  const { t } = useTranslation();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t("editor.resize")}
      hitSlop={{ top: space.edge }}
      onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </Pressable>
  );
}

/** The editor's two parts: a preview, and a sheet of controls that can be drawn further up. */
export function ControlSheet({ preview, header, page, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [area, onLayout] = useSize();
  const [raised, setRaised] = useState(false);
  const height = area?.height ?? 0;
  const high = Math.round(height * 0.72);
  const low = Math.round(clamp(height * 0.42, LEAST_HEIGHT, height * 0.6));
  const covered = raised ? high : low;

  return (
    <Fill onLayout={onLayout}>
      <Fill style={{ marginBottom: covered }}>{area && preview}</Fill>
      {area && (
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={[low, high]}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          onChange={(index) => setRaised(index > 0)}
          handleComponent={Handle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          {/* The sheet is always as tall as when raised, so at rest its foot is below the screen. */}
          <Fill style={{ maxHeight: covered - HANDLE_HEIGHT }}>
            <View style={styles.header}>{header}</View>
            <ScrollView key={page} keyboardShouldPersistTaps="handled">
              <View style={[styles.controls, { paddingBottom: bottom + space.edge }]}>
                {children}
              </View>
            </ScrollView>
          </Fill>
        </BottomSheet>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: corner.panel + space.tight,
    borderTopRightRadius: corner.panel + space.tight,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: corner.round, backgroundColor: palette.outline },
  header: { paddingHorizontal: space.near },
  controls: { gap: space.item, paddingHorizontal: space.item, paddingTop: space.snug },
});
