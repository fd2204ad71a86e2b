import { SketchMap } from "./SketchMap";
import { snapshot } from "./snapshot";
import type { Maps } from "@/services/contracts/maps";

export const maps: Maps = {
  LiveMap: SketchMap,
  snapshot,
  Backstage: () => null,
  credit: "Sketch map",
};
