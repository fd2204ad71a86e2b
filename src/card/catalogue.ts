/** Text colours, each at 4.5:1 or more over the ground that it comes with. */
export type Inks = { ink: string; quiet: string; accent: string; rule: string };

type Style = {
  ground: readonly [string, string];
  inks: Inks;
  /** The date and title lead the card, large, instead of following the photos. */
  masthead: boolean;
  italicNote: boolean;
  /** The colours of an airmail border and its postmark. */
  airmail: readonly [string, string] | null;
};

/** A tinted pane over the main photo. The tint alone keeps the text legible, even over white. */
type Material = { blur: number; tint: string; inks: Inks } | null;

/** Colour matrices differ between the platforms, so only greyscale uses one. */
export type Look = { wash: string | null; greyscale: boolean };

// In each catalogue the first entry is the default, and the free one.

export const STYLES = {
  polaroid: {
    ground: ["#FCF9F2", "#FAF6EE"],
    inks: { ink: "#22201C", quiet: "#6B655A", accent: "#BC4119", rule: "#DDD6C8" },
    masthead: false,
    italicNote: false,
    airmail: null,
  },
  postcard: {
    ground: ["#F4ECD9", "#F0E6CF"],
    inks: { ink: "#22201C", quiet: "#625B4E", accent: "#AE3A14", rule: "#D3C8AE" },
    masthead: false,
    italicNote: true,
    airmail: ["#C8481F", "#2D5873"],
  },
  magazine: {
    ground: ["#181B1F", "#121417"],
    inks: { ink: "#FAF6EE", quiet: "#D9D5CC", accent: "#F2A541", rule: "#45484C" },
    masthead: true,
    italicNote: true,
    airmail: null,
  },
} as const satisfies Record<string, Style>;

const PANE_INKS = { ink: "#FFFFFF", quiet: "#F1EEE7", accent: "#FFD596", rule: "#FFFFFF55" };

export const MATERIALS = {
  none: null,
  frosted: { blur: 24, tint: "#10151AB0", inks: PANE_INKS },
  translucent: { blur: 0, tint: "#10151AC4", inks: PANE_INKS },
} as const satisfies Record<string, Material>;

export const LOOKS = {
  natural: { wash: null, greyscale: false },
  warm: { wash: "#FFA01424", greyscale: false },
  cool: { wash: "#2F7DFF2B", greyscale: false },
  faded: { wash: "#E6DFD247", greyscale: false },
  mono: { wash: null, greyscale: true },
} as const satisfies Record<string, Look>;

const idsOf = <Id extends string>(catalogue: Record<Id, unknown>) =>
  Object.keys(catalogue) as [Id, ...Id[]];

export const STYLE_IDS = idsOf(STYLES);
export const MATERIAL_IDS = idsOf(MATERIALS);
export const LOOK_IDS = idsOf(LOOKS);
