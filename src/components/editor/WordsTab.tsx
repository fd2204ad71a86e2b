import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import type { Draft } from "./useDraft";
import { withCard, withOuting, withPhoto } from "@/card/edits";
import { MAX_TITLE_LENGTH } from "@/card/model";
import { PhotoThumb } from "@/components/photos/PhotoThumb";
import { Field } from "@/components/ui/Field";
import { Fill, Row } from "@/components/ui/layout";
import { useFormat } from "@/hooks/useFormat";
import { MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH } from "@/outing/model";

// The sheet's input only lifts it over a phone's keyboard, and throws on blur in a browser.
const input = Platform.select({ native: BottomSheetTextInput });

type Props = { draft: Draft };

export function WordsTab({ draft: { entry, content, propose } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Field
        input={input}
        label={t("editor.cardTitle")}
        value={entry.card.title ?? ""}
        limit={MAX_TITLE_LENGTH}
        placeholder={content.autoTitle ?? format.dateRange(content.firstDay, content.lastDay)}
        returnKeyType="done"
        onChangeText={(title) => propose(withCard(entry, { title }))}
      />
      <Field
        input={input}
        multiline
        label={t("outing.note")}
        value={entry.outing.note}
        limit={MAX_NOTE_LENGTH}
        placeholder={t("editor.notePlaceholder")}
        onChangeText={(note) => propose(withOuting(entry, { note }))}
      />
      {content.photos.map((photo, index) => (
        <Row key={photo.id} style={styles.place}>
          <PhotoThumb compact photo={photo} style={styles.thumb} />
          <Fill>
            <Field
              input={input}
              label={t("editor.placeName", { number: index + 1 })}
              value={photo.placeName ?? ""}
              limit={MAX_PLACE_NAME_LENGTH}
              returnKeyType="done"
              onChangeText={(placeName) =>
                propose(withPhoto(entry, photo.id, { placeName, placeNameEdited: true }))
              }
            />
          </Fill>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: "flex-start" },
  thumb: { width: 48, marginTop: 24 },
});
