import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { photoLimit } from "@/card/plan";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Fill, Panel, Row } from "@/components/ui/layout";
import { Arrive } from "@/components/ui/motion/Arrive";
import { Notice } from "@/components/ui/Notice";
import { PillButton } from "@/components/ui/PillButton";
import { Ornament, Screen, ScreenBody, ScreenFoot } from "@/components/ui/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { TextButton } from "@/components/ui/TextButton";
import { TopBar } from "@/components/ui/TopBar";
import { Trail } from "@/components/ui/Trail";
import { useApp } from "@/context/AppContext";
import { useIsPro } from "@/hooks/useDiary";
import { useGoBack } from "@/hooks/useGoBack";
import { useOnline } from "@/hooks/useOnline";
import { useStoreAction } from "@/hooks/useStoreAction";
import { proOf } from "@/services/pro";
import { space } from "@/theme/tokens";

const UNLOCKS = ["photos", "styles", "materials", "looks", "layouts", "cells"] as const;

function Offer() {
  const { t } = useTranslation();
  const product = useQuery({
    queryKey: ["product", useOnline()],
    queryFn: proOf(useApp()).product,
    gcTime: 0,
  });
  const buy = useStoreAction("buy");
  const restore = useStoreAction("restore");
  const retry = { label: t("common.retry"), onPress: () => void product.refetch() };
  return (
    <>
      {buy.result === "pending" ? (
        <Notice message={t("pro.pending")} />
      ) : product.isError ? (
        <Notice warns message={t("pro.noPrice")} action={retry} />
      ) : (
        <View style={styles.centred}>
          {product.data ? (
            <Copy as="title" centred>
              {t("pro.price", { price: product.data.displayPrice })}
            </Copy>
          ) : (
            <Spinner size={25} />
          )}
        </View>
      )}
      <PillButton label={t("pro.buy")} busy={buy.busy} disabled={restore.busy} onPress={buy.run} />
      <TextButton label={t("pro.restore")} busy={restore.busy} onPress={restore.run} />
    </>
  );
}

export function ProScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const goBack = useGoBack();
  return (
    <Screen modal>
      <TopBar title={t("pro.name")} leaveLabel={t("common.close")} />
      <ScreenBody covered={0}>
        <View style={[styles.centred, styles.pitch]}>
          <Ornament>
            <Trail width={190} />
          </Ornament>
          <Copy as="title" centred>
            {t(isPro ? "pro.active" : "pro.headline")}
          </Copy>
          <Copy tone="quiet" centred>
            {t("pro.pitch")}
          </Copy>
        </View>
        <Panel style={styles.unlocks}>
          {UNLOCKS.map((unlock, turn) => (
            <Arrive key={unlock} turn={turn}>
              <Row>
                <Icon name="check" size={20} tone="accent" />
                <Fill>
                  <Copy>{t(`pro.${unlock}`, { limit: photoLimit(true) })}</Copy>
                </Fill>
              </Row>
            </Arrive>
          ))}
        </Panel>
      </ScreenBody>
      <ScreenFoot>
        {isPro && <PillButton label={t("common.done")} onPress={goBack} />}
        {isPro === false && <Offer />}
      </ScreenFoot>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
  pitch: { flexGrow: 1, justifyContent: "center", gap: space.snug },
  unlocks: { gap: space.near, padding: space.edge },
});
