import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Notice, type NoticeAction } from "./Notice";
import { palette } from "@/theme/tokens";

type Extras = { action?: NoticeAction; warns?: boolean };

/** Clears the top bar, so that a toast never covers Back or Save. */
const BELOW_TOP_BAR = 62;

export const hideToast = () => Toast.hide();

export function showToast(message: string, extras: Extras = {}) {
  const visibilityTime = extras.action || extras.warns ? 8000 : 3500;
  Toast.show({ type: "notice", text1: message, props: extras, visibilityTime });
}

function drawToast({ text1 = "", isVisible, props: { action, warns } }: ToastConfigParams<Extras>) {
  const onPress = () => {
    hideToast();
    action?.onPress();
  };
  return (
    isVisible && (
      <Notice
        message={text1}
        warns={warns}
        action={action && { ...action, onPress }}
        style={[styles.toast, !action && styles.passive]}
      />
    )
  );
}

const config: ToastConfig = { notice: drawToast };

export function ToastHost({ top }: { top?: number }) {
  const insets = useSafeAreaInsets();
  return <Toast type="notice" config={config} topOffset={(top ?? insets.top) + BELOW_TOP_BAR} />;
}

const styles = StyleSheet.create({
  toast: { width: "90%", borderColor: palette.outline, boxShadow: `0 6px 20px ${palette.scrim}` },
  // It slides in across the top bar, where it would take a tap meant for Back or Save.
  passive: { pointerEvents: "none" },
});
