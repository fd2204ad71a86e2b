import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DiaryGate } from "@/components/shell/DiaryGate";
import { Routes } from "@/components/shell/Routes";
import type { Services } from "@/services/contracts";

void preventAutoHideAsync();

type Props = { services: Services };

// All data is local and announces its own changes, so nothing waits for a network or goes stale.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });

/** The whole app. The phone and the browser each hand in their own services. */
export function Root({ services }: Props) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <DiaryGate services={services}>
            <Routes />
          </DiaryGate>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
