import { useEffect, useEffectEvent } from "react";

import { pickCardPhotos } from "@/card/arrangement";
import { photoLimit } from "@/card/plan";
import { useApp } from "@/context/AppContext";
import { usePhotoFlow, useSelected } from "@/context/PhotoFlowContext";
import { useIsPro } from "@/hooks/useDiary";
import { useOnline } from "@/hooks/useOnline";
import { lookUpNames } from "@/services/names/nameOuting";

/** Names the chosen photos while they are reviewed, starting with those likely to be on the card. */
export function useSelectionNames() {
  const app = useApp();
  const { selection } = usePhotoFlow();
  const online = useOnline();
  const isPro = useIsPro();
  const spots = useSelected(({ photos }) => photos.map(({ lat, lon }) => [lat, lon]).join());

  const ask = useEffectEvent(() => {
    if (isPro === undefined) return;
    const { photos } = selection.store.getState();
    for (const photo of new Set([...pickCardPhotos(photos, photoLimit(isPro)), ...photos])) {
      void lookUpNames(app, photo, false).then((name) => name && selection.update([photo], name));
    }
  });
  useEffect(() => ask(), [spots, online, isPro]);
}
