import type { Art } from "../svg";
import type { Stage } from "../towns";
import { cafe, doorway } from "./fronts";
import { alley, gates, pagodaStreet, stairs, tramStreet } from "./lanes";
import { market, tramPassing } from "./streets";
import { pagodaHills, rooftops } from "./views";
import { canal, harbour, park } from "./watersides";

type Scene = (stage: Stage) => Art;

const byShape =
  (tall: Scene, wide: Scene): Scene =>
  (stage) =>
    (stage.h > stage.w ? tall : wide)(stage);

export const SCENES = {
  alley,
  cafe,
  canal,
  doorway,
  gates,
  harbour,
  market,
  park,
  rooftops,
  stairs,
  pagoda: byShape(pagodaStreet, pagodaHills),
  tram: byShape(tramStreet, tramPassing),
};

export type SceneName = keyof typeof SCENES;
