import type { Reader, Writer } from "./database";
import { flag, json, readable, upsert } from "./rows";
import { cardSchema, type Entry } from "@/card/model";
import { outingSchema, photoSchema, type Outing } from "@/outing/model";
import { inCaptureOrder } from "@/outing/order";

const outingRow = outingSchema.extend({ route: json(outingSchema.shape.route) });
const cardRow = cardSchema.extend({ cells: json(cardSchema.shape.cells) });
const photoRow = photoSchema.extend({
  placeNameEdited: flag,
  onCard: flag,
  crop: json(photoSchema.shape.crop),
});

/** The outing exists, but its own row or its card's cannot be read. */
export class DamagedEntryError extends Error {}

function touchOuting(sql: Writer, outingId: string) {
  sql.touch(["outing", outingId]);
  sql.touch(["list"]);
}

/** An ended outing with its photos in capture order, or null if there is none. */
export async function readEntry(sql: Reader, outingId: string): Promise<Entry | null> {
  const rows = await sql.all(
    "SELECT * FROM outing WHERE id = ? AND state <> 'recording'",
    outingId,
  );
  if (rows.length === 0) return null;
  const partsIn = (table: string) => sql.all(`SELECT * FROM ${table} WHERE outingId = ?`, outingId);
  const [outing] = readable(outingRow, rows);
  const [card] = readable(cardRow, await partsIn("card"));
  if (!outing || !card) throw new DamagedEntryError(`Outing ${outingId} cannot be read`);
  return { outing, card, photos: inCaptureOrder(readable(photoRow, await partsIn("outingPhoto"))) };
}

/** The outing being recorded. It has no card until it ends. */
export async function readRecording(sql: Reader): Promise<Outing | null> {
  const rows = await sql.all("SELECT * FROM outing WHERE state = 'recording'");
  return readable(outingRow, rows)[0] ?? null;
}

export async function writeOuting(sql: Writer, outing: Outing) {
  await upsert(sql, "outing", [outingSchema.parse(outing)]);
  touchOuting(sql, outing.id);
}

/** Stores the entry as given, checked first so that nothing is written that cannot be read. */
export async function writeEntry(sql: Writer, { outing, photos, card }: Entry) {
  const outingId = outing.id;
  await writeOuting(sql, outing);
  await upsert(
    sql,
    "outingPhoto",
    photos.map((photo) => ({ ...photoSchema.parse(photo), outingId })),
  );
  await upsert(sql, "card", [{ ...cardSchema.parse(card), outingId }]);
}

/**
 * Applies a change to the entry as it is stored now, so that nothing written meanwhile is lost.
 * Resolves to the result, or to null if the outing has been deleted.
 */
export async function changeEntry(sql: Writer, outingId: string, change: (stored: Entry) => Entry) {
  const stored = await readEntry(sql, outingId);
  if (!stored) return null;
  const changed = change(stored);
  if (changed === stored) return stored;

  const keptIds = new Set(changed.photos.map(({ id }) => id));
  for (const { id } of stored.photos) {
    if (!keptIds.has(id)) await sql.run("DELETE FROM outingPhoto WHERE id = ?", id);
  }
  const photos = changed.photos.filter((photo) => !stored.photos.includes(photo));
  await writeEntry(sql, { ...changed, photos });
  return changed;
}

const imageNames = cardSchema.pick({ imagePath: true, previousImagePath: true });

/** Deletes the outing with its points, photos and card. Resolves to the files it leaves unused. */
export async function deleteOutingRows(sql: Writer, outingId: string): Promise<string[]> {
  const cards = await sql.all("SELECT * FROM card WHERE outingId = ?", outingId);
  await sql.run("DELETE FROM outing WHERE id = ?", outingId);
  touchOuting(sql, outingId);
  return readable(imageNames, cards).flatMap((card) =>
    [card.imagePath, card.previousImagePath].filter((name) => name !== null),
  );
}
