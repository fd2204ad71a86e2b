import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LibraryGrid } from "./LibraryGrid";
import { MonthDialog } from "./MonthDialog";
import { Copy } from "@/components/ui/Copy";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenFoot } from "@/components/ui/Screen";
import { Awaiting, StatusView } from "@/components/ui/StatusView";
import { TopBar } from "@/components/ui/TopBar";
import { useApp } from "@/context/AppContext";
import { usePhotoFlow, useSelected } from "@/context/PhotoFlowContext";
import { useAction } from "@/hooks/useAction";
import { useFormat } from "@/hooks/useFormat";
import { usePhotoAccess } from "@/hooks/useLibrary";
import { localDayOf, localMonthOf, monthStart } from "@/outing/localTime";
import { MAX_OUTING_PHOTOS, momentOf, type Outing } from "@/outing/model";
import type { Clock } from "@/services/contracts/system";
import { onPhone } from "@/services/systemClock";
import { space } from "@/theme/tokens";
import { quietly } from "@/utils/quietly";

/** An older photo outing opens the picker at its own month. */
function openingMonth(outing: Outing | null, clock: Clock) {
  if (outing?.kind !== "photos" || outing.endedAt === null) return null;
  const month = localMonthOf(onPhone(clock, outing.endedAt));
  return month < localMonthOf(onPhone(clock)) ? month : null;
}

function Tally() {
  const { t } = useTranslation();
  const format = useFormat();
  const { target, selection } = usePhotoFlow();
  const { picked, photos } = useSelected((state) => state);
  const next = useAction(selection.whenRead, {
    onDone: () => router.navigate(`/photos/${target}/review`),
  });

  function describeTimes() {
    const moments = photos.flatMap((photo) => momentOf(photo) ?? []);
    const [first, last] = [moments[0], moments.at(-1)];
    if (!first || !last) return photos.length > 0 ? t("photo.noDate") : " ";
    if (localDayOf(first) < localDayOf(last)) return format.dateRange(first, last);
    return [...new Set([first, last].map(format.time))].join(" – ");
  }

  return (
    <ScreenFoot raised>
      <Row>
        <Fill aria-live="polite">
          <Copy as="strong">
            {t("picker.count", { chosen: picked.length, limit: MAX_OUTING_PHOTOS })}
          </Copy>
          <Copy
            as={picked.length > 0 ? "figure" : "small"}
            tone="quiet"
            maxFontSizeMultiplier={1.4}
          >
            {picked.length > 0 ? describeTimes() : t("picker.hint")}
          </Copy>
        </Fill>
        <PillButton
          label={t("picker.next")}
          disabled={picked.length === 0}
          busy={next.busy}
          onPress={next.run}
          style={styles.next}
        />
      </Row>
    </ScreenFoot>
  );
}

export function PickerScreen() {
  const { t } = useTranslation();
  const { photoLibrary, system, clock } = useApp();
  const format = useFormat();
  const { outing, selection } = usePhotoFlow();
  const access = usePhotoAccess();
  const [month, setMonth] = useState(() => openingMonth(outing, clock));
  const [jumping, setJumping] = useState(false);
  const [skippable] = useState(() => !!outing && selection.store.getState().picked.length === 0);
  const allowed = access.data === "full" || access.data === "limited";

  return (
    <Screen>
      <TopBar
        title={t("picker.title")}
        leaveLabel={t(skippable ? "common.skip" : "common.cancel")}
        onLeave={skippable ? () => router.dismissTo(`/outing/${outing?.id}`) : undefined}
        action={
          allowed && (
            <IconButton
              icon="calendar"
              tone="accent"
              label={t("picker.jump")}
              onPress={() => setJumping(true)}
            />
          )
        }
      />
      {!access.data && <Awaiting query={access} />}
      {access.data === "refused" && (
        <StatusView title={t("picker.refusedTitle")} body={t("picker.refusedBody")}>
          <PillButton label={t("common.openSettings")} onPress={() => void system.openSettings()} />
        </StatusView>
      )}
      {access.data === "limited" && (
        <Notice
          message={t("picker.limited")}
          action={{
            label: t("picker.manage"),
            onPress: () => void quietly(photoLibrary.manageSelection()),
          }}
          style={styles.notice}
        />
      )}
      {allowed && (
        <>
          {month !== null && (
            <Notice
              message={t("picker.jumped", { month: format.date(monthStart(month), "month") })}
              action={{ label: t("picker.latest"), onPress: () => setMonth(null) }}
              style={styles.notice}
            />
          )}
          <Fill>
            <LibraryGrid key={month} month={month} />
          </Fill>
          <Tally />
        </>
      )}
      {jumping && (
        <MonthDialog
          month={month}
          onChoose={(chosen) => {
            setMonth(chosen);
            setJumping(false);
          }}
          onClose={() => setJumping(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  next: { minWidth: "38%" },
  notice: { marginHorizontal: space.edge, marginBottom: space.tight },
});
