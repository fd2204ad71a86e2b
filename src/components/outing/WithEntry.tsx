import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "./DeleteButton";
import type { Entry } from "@/card/model";
import { DeadEnd } from "@/components/shell/DeadEnd";
import { Screen } from "@/components/ui/Screen";
import { Awaiting } from "@/components/ui/StatusView";
import { TopBar } from "@/components/ui/TopBar";
import { DamagedEntryError } from "@/db/entries";
import { useEntry } from "@/hooks/useDiary";

type Props = {
  /** By default the route's own. */
  id?: string;
  children: (entry: Entry) => ReactNode;
};

/** Shows a screen once its outing is read, or says why there is none. */
export function WithEntry({ id, children }: Props) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const outingId = id ?? params.id;
  const entry = useEntry(outingId);

  if (entry.data) return children(entry.data);
  if (entry.data === null)
    return <DeadEnd title={t("outing.goneTitle")} body={t("outing.goneBody")} />;
  if (entry.error instanceof DamagedEntryError) {
    return (
      <DeadEnd title={t("outing.damagedTitle")} body={t("outing.damagedBody")}>
        <DeleteButton outingId={outingId} />
      </DeadEnd>
    );
  }
  return (
    <Screen>
      {entry.isError && <TopBar title={t("outing.title")} leaveLabel={t("common.back")} />}
      <Awaiting query={entry} />
    </Screen>
  );
}
