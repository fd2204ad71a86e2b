import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/card/model";
import { needsPro } from "@/card/plan";
import { Dialog } from "@/components/ui/Dialog";
import { PillButton } from "@/components/ui/PillButton";
import { useIsPro } from "@/hooks/useDiary";
import { useGoBack } from "@/hooks/useGoBack";

/** Says, before a Pro card is edited without Pro, that its options will be reset. */
export function ResetWarning({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const goBack = useGoBack();
  const [accepted, setAccepted] = useState(false);
  if (isPro !== false || accepted || !needsPro(entry)) return null;
  return (
    <Dialog title={t("editor.resetTitle")} body={t("editor.resetBody")} onClose={goBack}>
      <PillButton label={t("editor.resetConfirm")} onPress={() => setAccepted(true)} />
    </Dialog>
  );
}
