import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui/Dialog";
import { PillButton } from "@/components/ui/PillButton";
import { useApp } from "@/context/AppContext";
import { useAction } from "@/hooks/useAction";
import { deleteOuting } from "@/services/outings";

export function DeleteButton({ outingId }: { outingId: string }) {
  const { t } = useTranslation();
  const app = useApp();
  const [asking, setAsking] = useState(false);
  const remove = useAction(() => deleteOuting(app, outingId), {
    failure: t("outing.deleteFailed"),
    onDone: () => router.dismissTo("/"),
  });
  const confirm = () => {
    setAsking(false);
    remove.run();
  };
  return (
    <>
      <PillButton
        kind="danger"
        label={t("outing.delete")}
        busy={remove.busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t("outing.deleteTitle")}
          body={t("outing.deleteBody")}
          onClose={() => setAsking(false)}
        >
          <PillButton kind="danger" label={t("outing.delete")} onPress={confirm} />
        </Dialog>
      )}
    </>
  );
}
