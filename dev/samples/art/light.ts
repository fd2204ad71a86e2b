import { markup, type Art } from "./svg";

export type Light = {
  sky: readonly [top: string, middle: string, horizon: string];
  sun: string;
  /** From 0 on the horizon to 1 at the top of the picture. */
  sunHeight: number;
  cloud: string;
  /** Multiplies every paint. */
  ambient: string;
  haze: string;
  water: string;
  /** The share of windows with a lamp on. */
  lamps: number;
};

export const LIGHTS = {
  dawn: {
    sky: ["#8fa8d4", "#f3bfc0", "#ffe6bd"],
    sun: "#fff8e0",
    sunHeight: 0.42,
    cloud: "#ffe9df",
    ambient: "#f7dfe2",
    haze: "#dcb9cb",
    water: "#5f7fae",
    lamps: 0.2,
  },
  day: {
    sky: ["#4fa6d8", "#93d0e8", "#e6f4ea"],
    sun: "#fffbe6",
    sunHeight: 0.8,
    cloud: "#ffffff",
    ambient: "#fffdf6",
    haze: "#b9dbe6",
    water: "#1f7f9e",
    lamps: 0,
  },
  mist: {
    sky: ["#9cc6c2", "#d3e3d3", "#faf0d7"],
    sun: "#fffdf2",
    sunHeight: 0.68,
    cloud: "#fbf8ea",
    ambient: "#f4f6ec",
    haze: "#c5dad0",
    water: "#4d8f8d",
    lamps: 0,
  },
  golden: {
    sky: ["#ee8f66", "#f9bd72", "#ffe9ad"],
    sun: "#fff7d6",
    sunHeight: 0.5,
    cloud: "#ffe3b3",
    ambient: "#ffe2ba",
    haze: "#efac85",
    water: "#3f7d8a",
    lamps: 0.1,
  },
  dusk: {
    sky: ["#33386f", "#ad6591", "#ffb27a"],
    sun: "#ffe0a3",
    sunHeight: 0.12,
    cloud: "#ee9591",
    ambient: "#b699bd",
    haze: "#96679a",
    water: "#272f63",
    lamps: 0.6,
  },
  night: {
    sky: ["#0d1735", "#1b3260", "#3b5a86"],
    sun: "#f7f1d8",
    sunHeight: 0.8,
    cloud: "#35507f",
    ambient: "#7779ad",
    haze: "#2c4372",
    water: "#111e3d",
    lamps: 0.8,
  },
} satisfies Record<string, Light>;

export type LightName = keyof typeof LIGHTS;

const channel = (hex: string, index: number) =>
  parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16);

function blend(a: string, b: string, rule: (a: number, b: number) => number) {
  const values = [0, 1, 2].map((index) => Math.round(rule(channel(a, index), channel(b, index))));
  return `#${values.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

export const mix = (from: string, to: string, share: number) =>
  blend(from, to, (a, b) => a + (b - a) * share);

export const INK = "#26263b";
export const CREAM = "#fff6e4";
export const SHADOW = "#2b2352";
export const darker = (paint: string, share = 0.2) => mix(paint, SHADOW, share);
export const paler = (paint: string, share = 0.25) => mix(paint, CREAM, share);

/** A hex colour is paint, which `lit` tints. An rgb() colour shines by itself and is left alone. */
export const shining = (hex: string) => `rgb(${[0, 1, 2].map((index) => channel(hex, index))})`;

export const LAMPLIGHT = shining("#ffd27d");

/** Puts paint under the light, and into the haze by its distance from 0 to 1. */
export const lit = (light: Light, distance: number, ...art: Art[]) =>
  markup(art).replace(/#[0-9a-f]{6}/g, (paint) => {
    const tinted = blend(paint, light.ambient, (a, b) => (a * b) / 255);
    return shining(mix(tinted, light.haze, distance));
  });
