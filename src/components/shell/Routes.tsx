import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";

// Alone in its file, so that Fast Refresh follows changes to the routes.
export function Routes() {
  return (
    <Head.Provider>
      <ExpoRoot context={require.context("../../app")} />
    </Head.Provider>
  );
}
