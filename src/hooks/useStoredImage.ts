import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useApp } from "@/context/AppContext";

/** The first of these stored images that exists and decodes. `owner` tells recycled rows apart. */
export function useStoredImage(owner: string, names: readonly (string | null)[]) {
  const { files } = useApp();
  const [broken, setBroken] = useState<string[]>([]);
  const candidates = names.flatMap((name) => (name && !broken.includes(name) ? name : []));
  const query = useQuery({
    queryKey: ["image", owner, ...candidates],
    queryFn: async () => {
      for (const name of candidates) {
        const uri = await files.uriOf(name);
        if (uri) return { owner, name, uri };
      }
      return null;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const found = query.data?.owner === owner ? query.data : null;
  return {
    uri: found?.uri ?? null,
    isMissing: !found && !query.isFetching,
    onError: () => found && setBroken((known) => [...known, found.name]),
  };
}
