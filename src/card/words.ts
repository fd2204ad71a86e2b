import { MAX_NOTE_LENGTH } from "@/outing/model";
import { sum } from "@/utils/numbers";
import { cutText } from "@/utils/text";

const MOST_LINE_BREAKS = 5;

/** The note as the card shows it: line breaks after the fifth become spaces. */
export function noteForCard(note: string): string {
  const lines = cutText(note.trim(), MAX_NOTE_LENGTH).split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/);
  const rest = lines.splice(MOST_LINE_BREAKS).filter(Boolean).join(" ");
  return [...lines, rest].join("\n").trimEnd();
}

/** A generous guess at a text's width in ems. It only picks sizes: real wrapping is measured. */
const widthInEms = (text: string) =>
  sum(
    [...text].map((letter) => {
      if (letter.length > 1) return 1.3;
      if (letter >= "\u2000" || /[MWmw@]/.test(letter)) return 1.02;
      if (/[\s.,:;'!iljtf]/.test(letter)) return 0.34;
      return letter === letter.toLowerCase() ? 0.58 : 0.76;
    }),
  );

/** Shrinks to stay on one line. A title that would get too small that way takes two. */
export function titleSize(title: string, width: number, largest: number): number {
  const oneLine = width / widthInEms(title);
  const size = oneLine >= largest * 0.55 ? oneLine : Math.min(largest * 0.75, oneLine * 1.8);
  return Math.floor(Math.min(size, largest));
}

/** Long notes step down in size, but never below 24 px: then the collage gives way instead. */
export function noteSize(note: string, width: number): number {
  const linesAt = (size: number) =>
    sum(note.split("\n").map((line) => Math.max(Math.ceil((widthInEms(line) * size) / width), 1)));
  return [28, 26].find((size) => linesAt(size) <= 5) ?? 24;
}

export const cellSize = (value: string, width: number) =>
  Math.floor(Math.min(width / widthInEms(value), 46));

export const PLACE_SIZE = 24;
export const PLACE_GAP = 22;

const PLACE_LINES = 3;

/** The widest that one place may be if all are to fit on three lines; longer names are shortened. */
export function placeWidth(labels: readonly string[], width: number): number {
  let [lines, used] = [1, 0];
  for (const label of labels) {
    const needed = Math.min(widthInEms(label) * PLACE_SIZE, width);
    if (used + needed > width) [lines, used] = [lines + 1, 0];
    used += needed + PLACE_GAP;
  }
  return lines <= PLACE_LINES ? width : Math.floor((width - PLACE_GAP) / 2) - 1;
}
