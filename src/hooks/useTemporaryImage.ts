import { useEffect, useEffectEvent, useState } from "react";

import { useApp } from "@/context/AppContext";
import { quietly } from "@/utils/quietly";

/**
 * A temporary file made for `key`, and discarded when the key changes or the screen closes.
 * Null until it is ready, if it cannot be made, and for a null key.
 */
export function useTemporaryImage(
  key: string | null,
  make: () => Promise<string | null>,
  delayMs = 0,
) {
  const { files } = useApp();
  const [made, setMade] = useState<{ key: string; uri: string | null } | null>(null);
  const start = useEffectEvent(make);

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    let making: Promise<string | null> | undefined;
    const timer = setTimeout(() => {
      making = quietly(start());
      void making.then((uri) => wanted && setMade({ key, uri }));
    }, delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
      setMade(null);
      void making?.then((uri) => uri && void quietly(files.discard(uri)));
    };
  }, [key, delayMs, files]);

  return made?.key === key ? made.uri : null;
}
