/** Limits count code points, as zod does; Hermes has no Intl.Segmenter. */
export const textLength = (text: string) => [...text].length;

export const cutText = (text: string, limit: number) => [...text].slice(0, limit).join("");

/** A name with its white space folded, or null if nothing is left. */
export const oneLine = (text: string | null | undefined) =>
  text?.replace(/\s+/g, " ").trim() || null;
