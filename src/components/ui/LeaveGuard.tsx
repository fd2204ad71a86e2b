import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";
import { PillButton } from "./PillButton";

type Props = {
  unsaved: boolean;
  /** The screen cannot be left while a save is under way. */
  saving?: boolean;
  /** Once true, the guard lifts and `onSaved` may navigate. */
  saved?: boolean;
  onSaved?: () => void;
};

/** Asks before a screen with unsaved changes is left, by any button or gesture. */
export function LeaveGuard({ unsaved, saving = false, saved = false, onSaved }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove((unsaved || saving) && !saved, ({ data }) =>
    setHeld(saving ? null : data.action),
  );

  const leave = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  if (!held) return null;
  const discard = () => {
    setHeld(null);
    navigation.dispatch(held);
  };
  return (
    <Dialog
      title={t("common.unsavedTitle")}
      body={t("common.unsavedBody")}
      closeLabel={t("common.keepEditing")}
      onClose={() => setHeld(null)}
    >
      <PillButton kind="danger" label={t("common.discard")} onPress={discard} />
    </Dialog>
  );
}
