import type { Reader } from "./database";
import { json, readable } from "./rows";
import { cardSchema } from "@/card/model";
import { positionOf, type Position } from "@/outing/geo";
import { instantSchema, offsetSchema, outingSchema, photoSchema } from "@/outing/model";
import { z } from "@/utils/zod";

const text = z.string().nullable().catch(null);

// Forgiving, so that a damaged outing still has a tile from which it can be opened and deleted.
const listedRow = z.object({
  id: z.string().catch(""),
  startedAt: instantSchema.nullable().catch(null),
  createdAt: instantSchema.catch(0),
  utcOffsetMin: offsetSchema.catch(0),
  title: text,
  imagePath: text,
  previousImagePath: text,
  renderState: cardSchema.shape.renderState.catch("failed"),
});

export type ListedOuting = z.infer<typeof listedRow>;

const NEWEST_FIRST = "coalesce(startedAt, createdAt) DESC, createdAt DESC, outing.id DESC";

export async function listOutings(sql: Reader, offset: number, limit: number) {
  const rows = await sql.all(
    `SELECT outing.id, startedAt, createdAt, outing.utcOffsetMin, imagePath, previousImagePath,
            renderState, coalesce(title, placeName, city) AS title
     FROM outing
     LEFT JOIN card ON card.outingId = outing.id
     LEFT JOIN outingPhoto ON outingPhoto.id = mainPhotoId
     WHERE state = 'ended' ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    limit,
    offset,
  );
  return readable(listedRow, rows);
}

export async function countOutings(sql: Reader): Promise<number> {
  const [row] = await sql.all("SELECT count(*) AS total FROM outing WHERE state = 'ended'");
  return z.object({ total: z.number() }).parse(row).total;
}

/** Outings whose card was still being drawn when the app last stopped. */
export async function listUndrawn(sql: Reader): Promise<string[]> {
  const rows = await sql.all("SELECT outingId AS id FROM card WHERE renderState = 'rendering'");
  return readable(outingSchema.pick({ id: true }), rows).map(({ id }) => id);
}

const whereabouts = photoSchema
  .pick({ lat: true, lon: true })
  .extend({ route: json(outingSchema.shape.route) });

/** Where the latest outing that has any position ended. */
export async function readLastPosition(sql: Reader): Promise<Position | null> {
  const rows = await sql.all(
    `SELECT lat, lon, route FROM outing
     LEFT JOIN outingPhoto ON outingId = outing.id AND lat IS NOT NULL
     WHERE state = 'ended' AND (lat IS NOT NULL OR route <> '[]')
     ORDER BY ${NEWEST_FIRST}, captureAt DESC LIMIT 1`,
  );
  const [last] = readable(whereabouts, rows);
  return last ? (positionOf(last) ?? last.route.at(-1) ?? null) : null;
}
