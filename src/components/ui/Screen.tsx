import { LinearGradient } from "expo-linear-gradient";
import { createContext, useContext, type ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastHost } from "./toast";
import { useSize } from "@/hooks/useSize";
import { palette, space } from "@/theme/tokens";

type Props = {
  children: ReactNode;
  /** A native modal covers the root's toasts, and on iOS starts below the status bar. */
  modal?: boolean;
};

const ROOMY_HEIGHT = 720;
const IsRoomy = createContext(true);

export function Screen({ children, modal }: Props) {
  const insets = useSafeAreaInsets();
  const [size, onLayout] = useSize();
  const top = modal && Platform.OS === "ios" ? 0 : insets.top;
  return (
    <LinearGradient
      colors={palette.canvas}
      onLayout={onLayout}
      style={[styles.screen, { paddingTop: top + space.snug }]}
    >
      <IsRoomy value={!size || size.height >= ROOMY_HEIGHT}>{children}</IsRoomy>
      {modal && <ToastHost top={top} />}
    </LinearGradient>
  );
}

/** A drawing that gives way on the smallest phones, to keep words and buttons in view. */
export function Ornament({ children }: { children: ReactNode }) {
  return useContext(IsRoomy) && children;
}

/** A screen's scrolling content, clear of the home bar or of whatever else covers its foot. */
export function ScreenBody({ children, covered }: { children: ReactNode; covered?: number }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.body, { paddingBottom: (covered ?? bottom) + space.edge }]}
    >
      {children}
    </ScrollView>
  );
}

/** The main actions, held at the foot of a screen. */
export function ScreenFoot({ children, raised }: { children: ReactNode; raised?: boolean }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.item);
  return <View style={[styles.foot, raised && styles.raised, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  body: { flexGrow: 1, gap: space.edge, paddingHorizontal: space.edge, paddingTop: space.snug },
  foot: { gap: space.near, paddingHorizontal: space.edge, paddingTop: space.near },
  raised: { backgroundColor: palette.panel, borderTopWidth: 1, borderTopColor: palette.hairline },
});
