import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Copy } from "@/components/ui/Copy";
import { Dialog } from "@/components/ui/Dialog";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/layout";
import { useApp } from "@/context/AppContext";
import { useFormat } from "@/hooks/useFormat";
import { localMonthOf, monthStart } from "@/outing/localTime";
import { onPhone } from "@/services/systemClock";

type Props = { month: number | null; onChoose: (month: number) => void; onClose: () => void };

const yearOf = (month: number) => Math.floor(month / 12);

export function MonthDialog({ month: current, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { photoLibrary, clock } = useApp();
  const format = useFormat();
  const monthAt = (at?: number | null) => localMonthOf(onPhone(clock, at ?? undefined));
  const { data: [first, last] = [monthAt(), monthAt()] } = useQuery({
    queryKey: ["library", "months"],
    queryFn: async () => {
      const [newest] = await photoLibrary.listPage({ offset: 0, limit: 1 });
      return [monthAt(await photoLibrary.oldestTime()), monthAt(newest?.libraryTime)] as const;
    },
    gcTime: 0,
  });
  const [turnedTo, turnTo] = useState<number | null>(null);
  const year = turnedTo ?? yearOf(current ?? last);

  return (
    <Dialog title={t("picker.jump")} onClose={onClose}>
      <Row>
        <IconButton
          raised
          icon="left"
          label={t("picker.earlierYear")}
          disabled={year <= yearOf(first)}
          onPress={() => turnTo(year - 1)}
        />
        <Fill>
          <Copy as="strong" centred>
            {format.date(monthStart(year * 12), "year")}
          </Copy>
        </Fill>
        <IconButton
          raised
          icon="right"
          label={t("picker.laterYear")}
          disabled={year >= yearOf(last)}
          onPress={() => turnTo(year + 1)}
        />
      </Row>
      <Row wrap gap="snug">
        {Array.from({ length: 12 }, (_, index) => year * 12 + index).map((month) => (
          <View key={month} style={styles.month}>
            <Chip
              label={format.date(monthStart(month), "monthName")}
              accent={month === current}
              disabled={month < first || month > last}
              onPress={() => onChoose(month)}
            />
          </View>
        ))}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ month: { flexGrow: 1, flexBasis: "30%" } });
