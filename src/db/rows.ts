import type { SqlValue, Writer } from "./database";
import { z } from "@/utils/zod";

/** A column of 0 or 1. */
export const flag = z.literal([0, 1]).transform(Boolean);

/** A column of JSON text. */
export const json = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((text) => {
    try {
      return JSON.parse(String(text)) as unknown;
    } catch {
      return undefined;
    }
  }, schema);

/** The rows that fit the schema: one unreadable row never hides the others. */
export function readable<T>(schema: z.ZodType<T>, rows: readonly unknown[]): T[] {
  return rows.flatMap((row) => {
    const parsed = schema.safeParse(row);
    return parsed.success ? [parsed.data] : [];
  });
}

function toColumn(value: unknown): SqlValue {
  if (value === null || typeof value === "string" || typeof value === "number") return value;
  return typeof value === "boolean" ? Number(value) : JSON.stringify(value);
}

type Table = "outing" | "outingPhoto" | "card" | "entitlement" | "homeCover" | "placeCache";
type Row = Record<string, unknown>;

/** Inserts rows of one shape in one statement, or updates those whose id exists. */
export async function upsert(sql: Writer, table: Table, rows: readonly Row[]) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const slots = `(${columns.map(() => "?").join()})`;
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => slots).join()}
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    ...rows.flatMap((row) => columns.map((name) => toColumn(row[name]))),
  );
}
