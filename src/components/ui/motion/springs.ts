// Reanimated skips each of these by itself when Reduce Motion is on.
export const springs = {
  touch: { damping: 20, stiffness: 320, mass: 0.5 },
  arrive: { damping: 22, stiffness: 190, mass: 0.9 },
} as const;
