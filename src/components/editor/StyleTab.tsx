import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Choice } from "./Choice";
import type { Draft } from "./useDraft";
import { LOOK_IDS, LOOKS, MATERIAL_IDS, MATERIALS, STYLE_IDS, STYLES } from "@/card/catalogue";
import type { Card } from "@/card/model";
import { CardImage } from "@/components/card/CardImage";
import { useApp } from "@/context/AppContext";
import { useTemporaryImage } from "@/hooks/useTemporaryImage";
import { reducedCopy } from "@/services/cutOut";
import { palette, space } from "@/theme/tokens";

type MiniatureProps = Pick<Card, "style" | "material"> & { uri: string | null };

const SAMPLE_WIDTH = 240;

function Miniature({ style, material: materialId, uri }: MiniatureProps) {
  const { ground, masthead, airmail, inks: styleInks } = STYLES[style];
  const material = MATERIALS[materialId];
  const inks = material?.inks ?? styleInks;
  return (
    <View style={[styles.card, { backgroundColor: ground[1] }, masthead && styles.headed]}>
      {material && uri && <CardImage uri={uri} blur={material.blur / 4} />}
      {material && <View style={[styles.pane, { backgroundColor: material.tint }]} />}
      {airmail && <View style={[styles.edge, { borderColor: airmail[0] }]} />}
      <View style={styles.photo}>{uri && <CardImage uri={uri} />}</View>
      <View style={[styles.title, { backgroundColor: inks.ink }]} />
    </View>
  );
}

export function StyleTab({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const app = useApp();
  const { main, style } = draft.content;
  const thumbnail = main && app.photoLibrary.uriOf(main.assetId, "thumbnail");
  const copy = useTemporaryImage(
    thumbnail,
    async () => thumbnail && reducedCopy(app, thumbnail, SAMPLE_WIDTH),
  );
  const nameOf = (id: Card["style" | "material" | "look"]) => t(`catalogue.${id}`);

  return (
    <>
      <Choice
        draft={draft}
        setting="style"
        title={t("editor.style")}
        options={STYLE_IDS}
        nameOf={nameOf}
        sample={(id) => <Miniature style={id} material="none" uri={thumbnail} />}
      />
      {main && (
        <Choice
          draft={draft}
          setting="material"
          title={t("editor.material")}
          options={MATERIAL_IDS}
          nameOf={nameOf}
          sample={(id) => <Miniature style={style} material={id} uri={thumbnail} />}
        />
      )}
      {main && (
        <Choice
          draft={draft}
          setting="look"
          title={t("editor.look")}
          options={LOOK_IDS}
          nameOf={nameOf}
          sample={(id) => (
            <View style={styles.look}>{copy && <CardImage uri={copy} look={LOOKS[id]} />}</View>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: 78, height: 84, padding: 11, gap: 6 },
  headed: { flexDirection: "column-reverse" },
  pane: { position: "absolute", inset: 5, borderRadius: 7 },
  edge: { position: "absolute", inset: 0, borderWidth: 3, borderStyle: "dashed", borderRadius: 10 },
  photo: { flex: 1, backgroundColor: palette.quiet },
  title: { width: "70%", height: 6, borderRadius: space.hair },
  look: { width: 54, height: 54 },
});
