import { Stack } from "expo-router";
import { DarkTheme, ThemeProvider } from "expo-router/react-navigation";
import { StyleSheet, View } from "react-native";

import { stackOptions } from "./stackOptions";
import { CardStage } from "@/components/card/CardStage";
import { ToastHost } from "@/components/ui/toast";
import { useApp } from "@/context/AppContext";
import { palette } from "@/theme/tokens";

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.ground } };
const sideTrip = { presentation: "modal" } as const;

export function RootLayout() {
  const { maps } = useApp();
  return (
    <ThemeProvider value={theme}>
      {/* Android draws only what is in the window, so these sit behind the screens, not off them. */}
      <View aria-hidden style={styles.backstage}>
        <maps.Backstage />
        <CardStage />
      </View>
      <View style={styles.screens}>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="pro" options={sideTrip} />
          <Stack.Screen name="cover" options={sideTrip} />
          <Stack.Screen name="outing/[id]/share" options={sideTrip} />
        </Stack>
        <ToastHost />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  backstage: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  screens: { flex: 1, overflow: "hidden", backgroundColor: palette.ground },
});
