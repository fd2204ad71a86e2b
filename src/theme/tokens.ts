export const palette = {
  canvas: ["#1D2B33", "#141C22", "#10151A"],
  ground: "#10151A",
  panel: "#1B232A",
  raised: "#242E36",
  hairline: "rgba(255,255,255,0.08)",
  outline: "rgba(255,255,255,0.22)",
  bar: "rgba(16,21,26,0.96)",
  scrim: "rgba(6,9,12,0.72)",
  veil: "rgba(6,9,12,0.28)",
  text: "#F4F1EA",
  quiet: "#A9B3B8",
  accent: "#F2A541",
  accentSweep: ["#F6B352", "#E58A2E"],
  accentWash: "rgba(242,165,65,0.14)",
  accentDim: "#7A6038",
  onAccent: "#1A1206",
  danger: "#FF9585",
  cover: ["#2B4050", "#1B232A"],
  coverShade: ["rgba(6,9,12,0)", "rgba(6,9,12,0.62)"],
  mapGround: "#212B31",
} as const;

/** The colours of the card's map and photo numbers, which are the same in every style. */
export const paper = {
  sheet: "#FAF6EE",
  ink: "#22201C",
  path: "#C8481F",
  map: "#EBE5D6",
  mapRule: "#DDD5C2",
  pinRing: "#FFFFFF",
} as const;

export const typeface = {
  display: "Fraunces_600SemiBold",
  italic: "Fraunces_400Regular_Italic",
  text: "DMSans_400Regular",
  strong: "DMSans_600SemiBold",
  mono: "DMMono_500Medium",
} as const;

export const textRoles = {
  banner: { fontFamily: typeface.display, fontSize: 30, lineHeight: 37 },
  heading: { fontFamily: typeface.display, fontSize: 25, lineHeight: 32 },
  title: { fontFamily: typeface.display, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: typeface.strong, fontSize: 16, lineHeight: 22 },
  text: { fontFamily: typeface.text, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: typeface.strong, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: typeface.text, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: typeface.strong, fontSize: 11, lineHeight: 14 },
  eyebrow: {
    fontFamily: typeface.strong,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  figure: { fontFamily: typeface.mono, fontSize: 13, lineHeight: 18 },
  timer: { fontFamily: typeface.mono, fontSize: 30, lineHeight: 38 },
} as const;

export const space = {
  hair: 2,
  tight: 4,
  snug: 8,
  near: 12,
  item: 16,
  edge: 20,
  wide: 28,
} as const;

export const corner = { thumb: 10, field: 14, panel: 20, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;
