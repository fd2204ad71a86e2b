import { router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTabBarHeight } from "@/components/shell/TabsLayout";
import { Copy } from "@/components/ui/Copy";
import { Dialog } from "@/components/ui/Dialog";
import { Panel, Section } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/toast";
import { useApp } from "@/context/AppContext";
import { useAction } from "@/hooks/useAction";
import { useIsPro } from "@/hooks/useDiary";
import { useStoreAction } from "@/hooks/useStoreAction";
import { LANGUAGES, type Language } from "@/i18n/languages";
import { clearAllData } from "@/services/clearData";

function DataSection() {
  const { t } = useTranslation();
  const app = useApp();
  const [asking, setAsking] = useState(false);
  const clear = useAction(() => clearAllData(app), {
    onDone: () => showToast(t("settings.cleared")),
  });
  // Its Retry asks no question, so it must not wait here while the diary moves on.
  const { forget } = clear;
  useFocusEffect(useCallback(() => forget, [forget]));
  const confirm = () => {
    setAsking(false);
    clear.run();
  };
  return (
    <Section title={t("settings.data")}>
      {clear.failed && (
        <Notice
          warns
          message={t("settings.clearFailed")}
          action={{ label: t("common.retry"), onPress: clear.run }}
        />
      )}
      <Panel>
        <ListRow
          danger
          label={t("settings.clear")}
          busy={clear.busy}
          onPress={() => setAsking(true)}
        />
      </Panel>
      <Copy as="small" tone="quiet">
        {t("settings.privacy")}
      </Copy>
      {asking && (
        <Dialog
          title={t("settings.clearTitle")}
          body={t("settings.clearBody")}
          onClose={() => setAsking(false)}
        >
          <PillButton kind="danger" label={t("settings.clearConfirm")} onPress={confirm} />
        </Dialog>
      )}
    </Section>
  );
}

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const { system } = useApp();
  const isPro = useIsPro();
  const restore = useStoreAction("restore");
  return (
    <Screen>
      <ScreenBody covered={useTabBarHeight()}>
        <Copy as="banner" role="heading">
          {t("settings.title")}
        </Copy>
        <Section title={t("settings.purchases")}>
          <Panel>
            <ListRow
              label={t("pro.name")}
              value={
                isPro === undefined
                  ? undefined
                  : t(isPro ? "settings.proActive" : "settings.proInactive")
              }
              onPress={() => router.navigate("/pro")}
            />
            <ListRow label={t("settings.restore")} busy={restore.busy} onPress={restore.run} />
          </Panel>
        </Section>
        <Section title={t("settings.general")}>
          <Panel>
            <ListRow
              label={t("settings.language")}
              hint={t("settings.languageHint")}
              value={LANGUAGES[i18n.language as Language].name}
              onPress={() => void system.openSettings()}
            />
            <ListRow label={t("settings.version")} value={system.appVersion} />
          </Panel>
        </Section>
        <DataSection />
      </ScreenBody>
    </Screen>
  );
}
