import pLimit from "p-limit";

import { MIGRATIONS } from "./migrations";
import { createSignal, type Unsubscribe } from "@/utils/signal";

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the diary uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync(source: string, params: SqlValue[]): Promise<unknown[]>;
}

/** What a write touched. Screens key their reads the same way, so `[]` means everything. */
export type Topic =
  readonly [] | readonly ["list" | "cover" | "entitlement"] | readonly ["outing", string];

export interface Reader {
  all(source: string, ...params: SqlValue[]): Promise<unknown[]>;
}

export interface Writer extends Reader {
  /** Resolves to the number of rows changed. */
  run(source: string, ...params: SqlValue[]): Promise<number>;
  /** Tells `onChange` listeners, once the transaction commits. */
  touch(topic: Topic): void;
}

/** Calls run one at a time, so `work` must use its argument and never call back in here. */
export interface Database {
  read<T>(work: (sql: Reader) => Promise<T>): Promise<T>;
  /** One transaction: all of it lands, or none. */
  write<T>(work: (sql: Writer) => Promise<T>): Promise<T>;
  /** Rewrites the files so that deleted text can no longer be read from them. */
  scrub(): Promise<void>;
  onChange(listener: (topic: Topic) => void): Unsubscribe;
}

export class NewerDiaryError extends Error {}

async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it twice.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection) {
  // Read before any pragma writes, so that a diary we cannot use stays untouched.
  const [row] = await connection.getAllAsync("PRAGMA user_version", []);
  const { user_version: stored } = row as { user_version: number };
  if (stored > MIGRATIONS.length) throw new NewerDiaryError(`Diary format ${stored} is too new`);

  await connection.execAsync(
    "PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON",
  );
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < stored) continue;
    await inTransaction(connection, () =>
      connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrate(connection);

  // expo-sqlite has no lock of its own: a stray query would join an open transaction.
  const queue = pLimit(1);
  const changes = createSignal<Topic>();
  const all: Reader["all"] = (source, ...params) => connection.getAllAsync(source, params);
  const run: Writer["run"] = async (source, ...params) =>
    (await connection.runAsync(source, params)).changes;

  return {
    read: (work) => queue(() => work({ all })),
    async write(work) {
      const touched = new Map<string, Topic>();
      const touch = (topic: Topic) => void touched.set(topic.join(), topic);
      const result = await queue(() => inTransaction(connection, () => work({ all, run, touch })));
      touched.forEach((topic) => changes.emit(topic));
      return result;
    },
    scrub: () => queue(() => connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)")),
    onChange: changes.subscribe,
  };
}
