import { LOOK_IDS, MATERIAL_IDS, STYLE_IDS } from "./catalogue";
import { LAYOUT_IDS } from "./layout";
import type { Outing, OutingPhoto } from "@/outing/model";
import { STAT_IDS } from "@/outing/stats";
import { z } from "@/utils/zod";

export const MAX_TITLE_LENGTH = 40;

const cell = z.enum(STAT_IDS);

export const cardSchema = z.object({
  id: z.uuid(),
  style: z.enum(STYLE_IDS),
  material: z.enum(MATERIAL_IDS),
  look: z.enum(LOOK_IDS),
  layout: z.enum(LAYOUT_IDS),
  mainPhotoId: z.uuid().nullable(),
  /** As chosen. One without data is stood in for when drawn, and returns with its data. */
  cells: z.tuple([cell, cell, cell]),
  /** Null until the user writes one. */
  title: z.string().max(MAX_TITLE_LENGTH).nullable(),
  /** Names in the file store. */
  imagePath: z.string().nullable(),
  previousImagePath: z.string().nullable(),
  renderState: z.enum(["ok", "rendering", "failed"]),
  /** Sums up what the image shows, to tell when it has fallen behind the outing. */
  drawnKey: z.string().nullable(),
});

export type Card = z.infer<typeof cardSchema>;

/** An outing whole: what a card is drawn from, and what the editor holds as its draft. */
export type Entry = { outing: Outing; photos: OutingPhoto[]; card: Card };

export const CARD_SIZE = { width: 1080, height: 1440 } as const;
export const CARD_MARGIN = 56;
export const COLLAGE_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN;
