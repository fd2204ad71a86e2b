import { BlurView } from "expo-blur";
import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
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

export function TabsLayout() {
  const { t } = useTranslation();
  const height = useTabBarHeight();
  return (
    <Tabs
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
    backgroundColor: blurs ? palette.scrim : palette.bar,
  },
});
