import { useTranslation } from "react-i18next";

import { useAction } from "./useAction";
import { showToast } from "@/components/ui/toast";
import { useApp } from "@/context/AppContext";
import { proOf } from "@/services/pro";

/** Buys or restores Pro, and says how it went. Cancelling is not an error. */
export function useStoreAction(kind: "buy" | "restore") {
  const { t } = useTranslation();
  const pro = proOf(useApp());
  return useAction(async () => pro[kind](), {
    failure: t("pro.failed"),
    onDone: (outcome) =>
      outcome !== "cancelled" && outcome !== "pending" && showToast(t(`pro.${outcome}`)),
  });
}
