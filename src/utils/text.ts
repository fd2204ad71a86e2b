/** Limits count code points, as zod does; Hermes has no Intl.Segmenter. */
export const textLength = (text: string) => [...text].length;

export const cutText = (text: string, limit: number) => [...text].slice(0, limit).join("");
