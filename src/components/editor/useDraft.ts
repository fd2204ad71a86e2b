import { router } from "expo-router";
import { useState } from "react";

import { contentOf } from "@/card/content";
import { tidied, withDraft } from "@/card/edits";
import type { Entry } from "@/card/model";
import { asFree, needsPro } from "@/card/plan";

/** The card being edited. A change is tried on the entry, and the plan says whether it may stay. */
export function useDraft(stored: Entry, isPro: boolean) {
  const [edited, setEdited] = useState(stored);
  // Applied on the way out, so that buying Pro from here brings the card's own options back.
  const withinPlan = (entry: Entry) => (isPro ? entry : asFree(entry));
  const entry = withinPlan(withDraft(stored, edited));
  const isLocked = (next: Entry) => !isPro && needsPro(next);

  return {
    entry,
    content: contentOf(entry),
    isPro,
    isLocked,
    /** Takes the change, or opens the Pro screen if it needs Pro. */
    propose: (next: Entry) => (isLocked(next) ? router.navigate("/pro") : setEdited(next)),
    unsaved: JSON.stringify(tidied(entry)) !== JSON.stringify(tidied(withinPlan(stored))),
  };
}

export type Draft = ReturnType<typeof useDraft>;
