import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { momentOf } from "@/outing/model";
import type { Stop } from "@/outing/timeline";

/** What a stop is called, and when it was. */
export function useStopWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    nameOf: ({ photo, pin }: Stop) =>
      photo.placeName ?? (pin ? t("photo.unnamed", { number: pin.number }) : t("photo.noLocation")),
    timeOf({ photo }: Stop) {
      const moment = momentOf(photo);
      return moment ? format.time(moment) : t("photo.noDate");
    },
  };
}
