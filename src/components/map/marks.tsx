import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { corner, palette } from "@/theme/tokens";

type PinProps = {
  number: number;
  count: number;
  starts: boolean;
  ends: boolean;
  selected: boolean;
};

/** As in the motif, a path starts at a pale ring. A flag marks its end. */
export function StopPin({ number, count, starts, ends, selected }: PinProps) {
  return (
    <View style={[styles.centred, styles.halo, selected && styles.lit]}>
      <View style={[styles.centred, styles.pin, starts && styles.ring]}>
        <Copy as="badge" tone={starts ? "text" : "onAccent"}>
          {number}
        </Copy>
      </View>
      {ends && (
        <View style={[styles.centred, styles.tag, styles.flag]}>
          <Icon name="flag" size={11} tone="onAccent" />
        </View>
      )}
      {count > 1 && (
        <View style={[styles.centred, styles.tag, styles.count]}>
          <Copy as="badge" tone="onAccent" style={styles.tiny}>{`×${count}`}</Copy>
        </View>
      )}
    </View>
  );
}

/** Where a recorded route starts or ends, or where the walker is now. */
export function RouteEnd({ kind }: { kind: "start" | "end" | "here" }) {
  return (
    <View style={[styles.centred, styles.halo, kind === "here" && styles.glow]}>
      <View style={[styles.centred, styles.pin, styles.small, kind === "start" && styles.ring]}>
        {kind === "end" && <Icon name="flag" size={12} tone="onAccent" />}
      </View>
    </View>
  );
}

export function Arrow({ heading }: { heading: number }) {
  return (
    <Svg width={20} height={20} viewBox="-10 -10 20 20">
      <Path
        d="M-5-6.5 7 0-5 6.5-2 0Z"
        transform={`rotate(${heading})`}
        fill={palette.text}
        stroke={palette.ground}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center", borderRadius: corner.round },
  halo: { width: 42, height: 42, borderWidth: 2, borderColor: "transparent" },
  lit: { borderColor: palette.text, backgroundColor: palette.outline },
  glow: { backgroundColor: palette.accentWash },
  pin: {
    width: 28,
    height: 28,
    borderWidth: 2.5,
    borderColor: palette.ground,
    backgroundColor: palette.accent,
  },
  small: { width: 22, height: 22 },
  ring: { borderColor: palette.text, backgroundColor: palette.ground },
  tag: { position: "absolute", top: -3, height: 16, minWidth: 16, backgroundColor: palette.text },
  flag: { left: -3 },
  count: { right: -5, paddingHorizontal: 3 },
  tiny: { fontSize: 10 },
});
