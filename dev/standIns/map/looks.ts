import type { MapMode } from "@/services/contracts/maps";
import { palette, paper } from "@/theme/tokens";

export type MapLook = {
  land: string;
  street: string;
  park: string;
  water: string;
  /** Without them, blocks are left empty. */
  buildings?: { roofs: readonly string[]; wall: string; tree: string; height: number };
};

const DARK = { land: palette.mapGround, street: "#333F47", park: "#243B31", water: "#1D3A4D" };

export const MAP_LOOKS: Record<MapMode | "paper", MapLook> = {
  paper: { land: paper.map, street: "#FBF9F3", park: "#D0DFBC", water: "#BAD6E0" },
  default: DARK,
  tilted: {
    ...DARK,
    buildings: {
      roofs: ["#3B4953", "#42515C", "#36434C"],
      wall: "#182026",
      tree: "#2F5040",
      height: 0.3,
    },
  },
  satellite: {
    land: "#3F4438",
    street: "#5F605B",
    park: "#3A5230",
    water: "#1B3A40",
    buildings: {
      roofs: ["#7A5442", "#6C6A63", "#85624B", "#55595A", "#827D70", "#694A3C"],
      wall: "#23271F",
      tree: "#263D22",
      height: 0.04,
    },
  },
};
