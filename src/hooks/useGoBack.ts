import { router, useNavigation } from "expo-router";

/** Leaves this screen once, however often it is tapped, and for Home if a link led straight here. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  };
}
