import { arranged, cardPhotosOf, idsOf } from "./arrangement";
import { LOOK_IDS, MATERIAL_IDS, STYLE_IDS } from "./catalogue";
import { DEFAULT_CELLS } from "./cells";
import type { Card, Entry } from "./model";
import type { Outing } from "@/outing/model";
import { inCaptureOrder } from "@/outing/order";

export const photoLimit = (isPro: boolean) => (isPro ? 6 : 3);

const freeChoices = (kind: Outing["kind"]) =>
  ({
    style: STYLE_IDS[0],
    material: MATERIAL_IDS[0],
    look: LOOK_IDS[0],
    layout: "single",
    cells: DEFAULT_CELLS[kind],
  }) satisfies Partial<Card>;

export const blankCard = (id: string, kind: Outing["kind"]): Card => ({
  id,
  ...freeChoices(kind),
  mainPhotoId: null,
  title: null,
  imagePath: null,
  previousImagePath: null,
  renderState: "rendering",
  drawnKey: null,
});

/** The same card within the free plan. This alone defines what needs Pro. */
export function asFree(entry: Entry): Entry {
  const photos = inCaptureOrder(cardPhotosOf(entry).slice(0, photoLimit(false)));
  const card = { ...entry.card, ...freeChoices(entry.outing.kind) };
  return arranged({ ...entry, card }, idsOf(photos));
}

export const withinPlan = (entry: Entry, isPro: boolean) => (isPro ? entry : asFree(entry));

const choicesOf = (entry: Entry) => JSON.stringify([entry.card, idsOf(cardPhotosOf(entry))]);

export const needsPro = (entry: Entry) => choicesOf(entry) !== choicesOf(asFree(entry));
