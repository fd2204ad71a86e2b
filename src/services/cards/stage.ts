import type { View } from "react-native";
import { createStore } from "zustand";

import type { App } from "../app";
import type { Collage } from "@/card/layout";
import type { CardContent } from "@/card/content";
import { oncePer } from "@/utils/once";

/** Temporary files, each already cut down for its place on the card. */
export type CutImages = { photos: string[]; backdrop: string | null; map: string | null };

/** A card on its way to an image: laid out first, and given its images once they are cut to fit. */
export type StagedCard = {
  key: string;
  content: CardContent;
  images: CutImages | null;
  onCollage: (collage: Collage) => void;
  onShown: (view: View) => void;
  onFailed: (error: Error) => void;
};

/** What the root draws behind the screens, to be captured. */
export const stageOf = oncePer((_: App) =>
  createStore<{ card: StagedCard | null }>(() => ({ card: null })),
);
