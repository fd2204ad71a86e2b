import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OrderStrip } from "./OrderStrip";
import { ToolButton } from "./ToolButton";
import type { Draft } from "./useDraft";
import { withPhotoMoved, withPhotoReplaced, withPhotoToggled } from "@/card/arrangement";
import { withCard } from "@/card/edits";
import type { Entry } from "@/card/model";
import { photoLimit, withinPlan } from "@/card/plan";
import { PhotoThumb, thumbCorner } from "@/components/photos/PhotoThumb";
import { WithheldNotice } from "@/components/photos/WithheldNotice";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row, Section } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/motion/Tappable";
import { showToast } from "@/components/ui/toast";
import { useGonePhotos, usePhotoStatus } from "@/hooks/usePhotoStatus";
import { useTopFirst } from "@/hooks/useTopFirst";
import { dotted } from "@/i18n/format";
import type { OutingPhoto } from "@/outing/model";
import { corner, palette, space } from "@/theme/tokens";

type CandidateProps = { photo: OutingPhoto; number: number; locked: boolean; onPress: () => void };

function Candidate({ photo, number, locked, onPress }: CandidateProps) {
  const { t } = useTranslation();
  const status = usePhotoStatus(photo, false);
  const barred = !photo.onCard && (status === "unavailable" || status === "notDownloaded");
  const name = dotted(photo.placeName, photo.fileName, barred && t(`photo.${status}`));
  return (
    <Tappable
      testID={`pick-${photo.fileName}`}
      role="checkbox"
      aria-checked={photo.onCard}
      aria-label={locked ? t("common.locked", { name }) : name}
      onPress={barred ? () => showToast(t("editor.cannotAdd")) : onPress}
      style={styles.candidate}
    >
      <PhotoThumb photo={photo}>
        {barred ? null : locked ? (
          <View style={[thumbCorner, styles.lock]}>
            <Icon name="lock" size={14} tone="accent" />
          </View>
        ) : (
          <Badge number={number || null} style={thumbCorner} />
        )}
      </PhotoThumb>
    </Tappable>
  );
}

type Props = { draft: Draft; onCrop: (photoId: string) => void };

export function PhotosTab({ draft: { entry, content, isPro, isLocked, propose }, onCrop }: Props) {
  const { t } = useTranslation();
  const { photos, main } = content;
  const gone = useGonePhotos(photos);
  const [selectedId, select] = useState<string | null>(null);
  const [replacedId, setReplacedId] = useState<string | null>(null);
  const selected = photos.find(({ id }) => id === selectedId) ?? gone[0] ?? photos[0];
  const replaced = selected?.id === replacedId ? selected : null;
  const candidates = useTopFirst(entry.photos);
  const limit = photoLimit(isPro);

  if (entry.photos.length === 0) return <Copy tone="quiet">{t("editor.noPhotos")}</Copy>;

  function afterPicking(photo: OutingPhoto) {
    if (!replaced) return withPhotoToggled(entry, photo);
    const swapped = photo.onCard ? entry : withPhotoReplaced(entry, replaced.id, photo);
    return withinPlan(swapped, isPro);
  }

  const spare = entry.photos.find(({ onCard }) => !onCard);
  const addingIsLocked = !!spare && isLocked(afterPicking(spare));

  function pick(photo: OutingPhoto) {
    const full = isPro && !replaced && !photo.onCard && photos.length === limit;
    if (full) return showToast(t("editor.cardFull", { limit }));
    propose(afterPicking(photo));
    setReplacedId(null);
  }

  function actionsFor(photo: OutingPhoto) {
    const index = photos.indexOf(photo);
    const change = (icon: IconName, label: string, next: Entry | false, repeats = false) => (
      <ToolButton
        icon={icon}
        label={label}
        locked={next && isLocked(next)}
        disabled={!next}
        repeats={repeats}
        onPress={() => {
          select(photo.id);
          if (next) propose(next);
        }}
      />
    );
    const moved = (to: number) => to in photos && withPhotoMoved(entry, photo.id, to);
    const usable = !gone.includes(photo);
    return (
      <Row wrap style={styles.tools}>
        {usable && (
          <ToolButton icon="crop" label={t("editor.crop")} onPress={() => onCrop(photo.id)} />
        )}
        <ToolButton
          icon="shift"
          active={!!replaced}
          label={t("editor.replace")}
          onPress={() =>
            spare ? setReplacedId(replaced ? null : photo.id) : showToast(t("editor.noReplacement"))
          }
        />
        {change("close", t("common.remove"), withPhotoToggled(entry, photo))}
        {usable && photos.length > 1 && (
          <>
            {change(
              "star",
              t("editor.makeMain"),
              photo !== main && withCard(entry, { mainPhotoId: photo.id }),
            )}
            {change("left", t("editor.moveEarlier"), moved(index - 1), true)}
            {change("right", t("editor.moveLater"), moved(index + 1), true)}
          </>
        )}
      </Row>
    );
  }

  return (
    <>
      {gone.length > 0 && <WithheldNotice />}
      <Section title={t("editor.onCard", { chosen: photos.length, limit })}>
        <OrderStrip
          photos={photos}
          mainId={main?.id}
          selectedId={selected?.id}
          onSelect={select}
          onMove={(photoId, to) => propose(withPhotoMoved(entry, photoId, to))}
        />
        {selected && actionsFor(selected)}
      </Section>
      <Section title={t(replaced ? "editor.chooseReplacement" : "editor.fromOuting")}>
        <View style={styles.candidates}>
          {candidates.map((photo) => (
            <Candidate
              key={photo.id}
              photo={photo}
              number={photos.indexOf(photo) + 1}
              locked={addingIsLocked && !photo.onCard}
              onPress={() => pick(photo)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 0, marginHorizontal: -space.snug },
  candidates: { flexDirection: "row", flexWrap: "wrap", margin: -space.hair },
  candidate: { width: "25%", padding: space.hair },
  lock: { padding: 5, borderRadius: corner.round, backgroundColor: palette.scrim },
});
