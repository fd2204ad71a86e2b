import { router } from "expo-router";
import { useState } from "react";

import { contentOf } from "@/card/content";
import { tidied, withDraft } from "@/card/edits";
import type { Entry } from "@/card/model";
import { needsPro, withinPlan } from "@/card/plan";

/** The card being edited. A change is tried on the entry, and the plan says whether it may stay. */
export function useDraft(stored: Entry, isPro: boolean) {
  const [edited, setEdited] = useState(stored);
  const entry = withinPlan(withDraft(stored, edited), isPro);
  const isLocked = (next: Entry) => !isPro && needsPro(next);

  return {
    entry,
    content: contentOf(entry),
    isPro,
    isLocked,
    /** Takes the change, or opens the Pro screen if it needs Pro. */
    propose: (next: Entry) => (isLocked(next) ? router.navigate("/pro") : setEdited(next)),
    unsaved: JSON.stringify(tidied(entry)) !== JSON.stringify(tidied(withinPlan(stored, isPro))),
  };
}

export type Draft = ReturnType<typeof useDraft>;
