import { BlurView } from "expo-blur";
import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Fill } from "@/components/ui/layout";
import { palette, textRoles } from "@/theme/tokens";

const BAR_HEIGHT = 58;
const blurs = Platform.OS === "ios";

/** The bar floats over a tab's content, which must leave this much room at its foot. */
export const useTabBarHeight = () => BAR_HEIGHT + useSafeAreaInsets().bottom;

const tab = (title: string, icon: IconName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={icon} tone={focused ? "text" : "quiet"} />
  ),
});

/** The tab behind is hidden outright, so that a keyboard's focus cannot wander into it. */
function TabPage({ children }: { children: ReactNode }) {
  return <Fill style={!useIsFocused() && styles.hidden}>{children}</Fill>;
}

export function TabsLayout() {
  const { t } = useTranslation();
  const height = useTabBarHeight();
  return (
    <Tabs
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textRoles.badge,
        tabBarStyle: [styles.bar, { height }],
        tabBarBackground: () =>
          blurs && <BlurView tint="dark" intensity={70} style={StyleSheet.absoluteFill} />,
      }}
    >
      <Tabs.Screen name="index" options={tab(t("home.tab"), "home")} />
      <Tabs.Screen name="settings" options={tab(t("settings.title"), "sliders")} />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    borderTopColor: palette.hairline,
    backgroundColor: blurs ? palette.scrim : palette.ground,
  },
  hidden: { display: "none" },
});
