import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Copy } from "./Copy";
import { Arrive } from "./motion/Arrive";
import { singleTap } from "./motion/singleTap";
import { PillButton } from "./PillButton";
import { corner, palette, space } from "@/theme/tokens";

type Props = {
  title: string;
  body?: string;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
};

/** A question or a short form over the screen. It is open for as long as it is mounted. */
export function Dialog({ title, body, closeLabel, onClose, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + space.near, marginBottom: Math.max(bottom, space.near) };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={singleTap(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <Arrive style={[styles.sheet, margins]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <Copy as="title" role="heading" centred>
              {title}
            </Copy>
            {body && (
              <Copy tone="quiet" centred style={styles.body}>
                {body}
              </Copy>
            )}
            {children}
            <PillButton kind="outline" label={closeLabel ?? t("common.cancel")} onPress={onClose} />
          </ScrollView>
        </Arrive>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    marginHorizontal: space.near,
    borderRadius: corner.panel + space.snug,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
    overflow: "hidden",
  },
  content: { gap: space.near, padding: space.edge },
  body: { marginBottom: space.tight },
});
