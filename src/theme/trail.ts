/** The motif: a dotted, hand-drawn trail from a ring to a dot. */
export const TRAIL = {
  width: 232,
  height: 116,
  ring: { x: 12, y: 104 },
  dot: { x: 220, y: 12 },
  path: "M18 93C30 74 50 80 66 86C100 98 134 76 126 18C150 26 184 72 214 21",
} as const;
