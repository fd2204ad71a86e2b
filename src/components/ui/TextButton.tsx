import { StyleSheet } from "react-native";

import { Copy } from "./Copy";
import { Tappable } from "./motion/Tappable";
import { Spinner } from "./Spinner";
import { TOUCH } from "@/theme/tokens";

type Props = {
  label: string;
  onPress: () => void;
  /** "quiet" leaves a screen, "strong" completes it, "inline" acts on what is beside it. */
  kind?: "quiet" | "strong" | "inline";
  busy?: boolean;
};

const TEXT = { quiet: "text", strong: "strong", inline: "control" } as const;

export function TextButton({ label, onPress, kind = "inline", busy }: Props) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy ? (
        <Spinner size={24} />
      ) : (
        <Copy
          as={TEXT[kind]}
          tone={kind === "quiet" ? "quiet" : "accent"}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Copy>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH, minWidth: TOUCH, alignItems: "center", justifyContent: "center" },
});
