import type { Light } from "./light";

export type Town = {
  build: "plaster" | "brick" | "timber";
  walls: readonly string[];
  roof: string;
  paving: string;
  /** Doors, awnings and clothes. */
  accents: readonly string[];
  /** From shade to sun, as is `blossom`. */
  leaves: readonly string[];
  blossom: readonly string[];
  tram: string;
};

export const TOWNS = {
  lisbon: {
    build: "plaster",
    walls: ["#fbeed6", "#f4c35f", "#ee9f8d", "#9ac4d6", "#fff7e8", "#e8825c", "#b5d3b8"],
    roof: "#d4603a",
    paving: "#e6d5b8",
    accents: ["#1f7a72", "#d9482f", "#2c5f9e", "#f0ad2c"],
    leaves: ["#285c4c", "#3f8159", "#79ab62"],
    blossom: ["#a82567", "#d93f85", "#f578a8"],
    tram: "#fbbd1f",
  },
  amsterdam: {
    build: "brick",
    walls: ["#a8493a", "#35455a", "#cf7a4c", "#6e3d3a", "#e3c596", "#41625f", "#bb5c43"],
    roof: "#4a4050",
    paving: "#c79a84",
    accents: ["#d8402f", "#1f5c55", "#f09a2b", "#2f5fa3"],
    leaves: ["#3b7554", "#6aa257", "#abcd6b"],
    blossom: ["#e284a3", "#f5adc0", "#ffdde2"],
    tram: "#2b6cb5",
  },
  kyoto: {
    build: "timber",
    walls: ["#ecd9b4", "#a5683f", "#d9b483", "#7d4a35", "#bd5b3b"],
    roof: "#414b60",
    paving: "#a9a3a3",
    accents: ["#c7372c", "#29477a", "#e0a037", "#4c7a5e"],
    leaves: ["#254b45", "#3a6b52", "#6f9459"],
    blossom: ["#b02a26", "#e04e2a", "#f58e37"],
    tram: "#6b3f86",
  },
} satisfies Record<string, Town>;

export type TownName = keyof typeof TOWNS;

/** What a scene is drawn on: 900 by 1200 units, either way up. */
export type Stage = { w: number; h: number; light: Light; town: Town };
