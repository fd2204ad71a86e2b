import type { Reader, Writer } from "./database";
import { readable, upsert } from "./rows";
import { photoSchema, type Place } from "@/outing/model";

const placeRow = photoSchema.pick({ placeName: true, city: true });

export async function readCachedPlace(sql: Reader, key: string): Promise<Place | null> {
  return readable(placeRow, await sql.all("SELECT * FROM placeCache WHERE id = ?", key))[0] ?? null;
}

export const cachePlace = (sql: Writer, key: string, place: Place) =>
  upsert(sql, "placeCache", [{ id: key, ...place }]);
