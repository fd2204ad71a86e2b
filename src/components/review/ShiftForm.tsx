import { milliseconds } from "date-fns/milliseconds";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { NumberFields } from "./NumberFields";
import { PhotoThumb } from "@/components/photos/PhotoThumb";
import { Copy } from "@/components/ui/Copy";
import { ErrorLine } from "@/components/ui/ErrorLine";
import { Section } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { PillButton } from "@/components/ui/PillButton";
import { Segments } from "@/components/ui/Segments";
import { TextButton } from "@/components/ui/TextButton";
import { usePhotoFlow, useSelected } from "@/context/PhotoFlowContext";
import { useFormat } from "@/hooks/useFormat";
import { momentOf, type OutingPhoto } from "@/outing/model";
import { shiftedBy } from "@/outing/photoEdits";
import { space } from "@/theme/tokens";

type Props = { photo: OutingPhoto; onDone: () => void };

const THUMB = 60;
const DIRECTIONS = ["earlier", "later"] as const;

export function ShiftForm({ photo: first, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { selection } = usePhotoFlow();
  const dated = useSelected(({ photos }) => photos).filter(momentOf);
  const strip = useRef<ScrollView>(null);
  const [ids, setIds] = useState([first.id]);
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>("later");
  const [fields, setFields] = useState({ days: "", hours: "", minutes: "" });

  const valid = Object.values(fields).every((text) => /^\d*$/.test(text));
  const size = milliseconds({ days: +fields.days, hours: +fields.hours, minutes: +fields.minutes });
  const ms = valid ? size * (direction === "later" ? 1 : -1) : 0;
  const chosen = dated.filter(({ id }) => ids.includes(id));
  const all = chosen.length === dated.length;

  function showFirst() {
    const before = dated.findIndex(({ id }) => id === first.id) - 1;
    strip.current?.scrollTo({ x: Math.max(before, 0) * (THUMB + space.snug), animated: false });
  }

  function apply() {
    selection.correct(chosen, (photo) => shiftedBy(photo, ms));
    onDone();
  }

  return (
    <>
      <Section
        title={t("outing.photos")}
        action={
          <TextButton
            label={t(all ? "picker.deselect" : "picker.selectAll")}
            onPress={() => setIds(all ? [] : dated.map(({ id }) => id))}
          />
        }
      >
        <ScrollView
          ref={strip}
          horizontal
          onLayout={showFirst}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
        >
          {dated.map((photo) => {
            const included = chosen.includes(photo);
            const moment = momentOf(included ? shiftedBy(photo, ms) : photo);
            return (
              <Tappable
                key={photo.id}
                testID={`shift-${photo.fileName}`}
                role="checkbox"
                aria-checked={included}
                onPress={() =>
                  setIds(included ? ids.filter((id) => id !== photo.id) : [...ids, photo.id])
                }
              >
                <PhotoThumb compact photo={photo} ringed={included} style={styles.thumb} />
                <Copy as="figure" tone={included ? "accent" : "quiet"} centred>
                  {moment && format.time(moment)}
                </Copy>
              </Tappable>
            );
          })}
        </ScrollView>
      </Section>
      <Segments
        label={t("time.direction")}
        options={DIRECTIONS}
        value={direction}
        nameOf={(id) => t(`time.${id}`)}
        onChange={setDirection}
      />
      <NumberFields
        names={["days", "hours", "minutes"]}
        values={fields}
        onChange={(name, value) => setFields({ ...fields, [name]: value })}
      />
      {!valid && <ErrorLine message={t("time.digitsOnly")} />}
      <PillButton
        label={t("time.shift", { count: chosen.length })}
        disabled={ms === 0 || chosen.length === 0}
        onPress={apply}
      />
    </>
  );
}

const styles = StyleSheet.create({ strip: { gap: space.snug }, thumb: { width: THUMB } });
