import type { Reader, Writer } from "./database";
import { readable } from "./rows";
import { trackPointSchema, type TrackPoint } from "@/outing/model";

// Keeps each statement well under SQLite's limit on bound values.
const POINTS_PER_STATEMENT = 500;

/** A repeated fix is stored once, but may bring the altitude that its twin lacked. */
export async function insertPoints(sql: Writer, outingId: string, points: readonly TrackPoint[]) {
  for (let start = 0; start < points.length; start += POINTS_PER_STATEMENT) {
    const batch = points.slice(start, start + POINTS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO trackPoint (outingId, t, lat, lon, altitudeM, accuracyM)
       VALUES ${batch.map(() => "(?, ?, ?, ?, ?, ?)").join()}
       ON CONFLICT (outingId, t) DO UPDATE SET altitudeM = coalesce(altitudeM, excluded.altitudeM)`,
      ...batch.flatMap((p) => [outingId, p.t, p.lat, p.lon, p.altitudeM, p.accuracyM]),
    );
  }
}

export async function readPoints(sql: Reader, outingId: string): Promise<TrackPoint[]> {
  const rows = await sql.all(
    "SELECT t, lat, lon, altitudeM, accuracyM FROM trackPoint WHERE outingId = ? ORDER BY t",
    outingId,
  );
  return readable(trackPointSchema, rows);
}

export const deletePointsAfter = (sql: Writer, outingId: string, t: number) =>
  sql.run("DELETE FROM trackPoint WHERE outingId = ? AND t > ?", outingId, t);

/** The stored fixes on either side of an instant. */
export async function readPointsAround(sql: Reader, outingId: string, t: number) {
  const nearest = (side: string) =>
    sql.all(`SELECT * FROM trackPoint WHERE outingId = ? AND ${side} LIMIT 1`, outingId, t);
  const rows = [
    ...(await nearest("t < ? ORDER BY t DESC")),
    ...(await nearest("t >= ? ORDER BY t")),
  ];
  return readable(trackPointSchema, rows);
}
