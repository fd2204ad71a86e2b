export const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
