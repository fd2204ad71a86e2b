import type { Reader, Writer } from "./database";
import { flag, readable, upsert } from "./rows";
import { z } from "@/utils/zod";

const entitlementRow = z.object({
  proUnlocked: flag,
  productId: z.string(),
  lastVerifiedAt: z.number(),
});

export async function readIsPro(sql: Reader): Promise<boolean> {
  const [row] = readable(entitlementRow, await sql.all("SELECT * FROM entitlement"));
  return row?.proUnlocked ?? false;
}

export async function writeEntitlement(sql: Writer, entitlement: z.infer<typeof entitlementRow>) {
  await upsert(sql, "entitlement", [{ id: 1, ...entitlement }]);
  sql.touch(["entitlement"]);
}
