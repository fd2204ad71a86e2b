import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { facts, walkFacts } from "../support/photos";
import { sqliteConnection } from "../support/sqlite";
import { startApp } from "../support/testApp";
import { withOuting } from "@/card/edits";
import { NewerDiaryError, openDatabase } from "@/db/database";
import { readIsPro } from "@/db/entitlement";
import { DamagedEntryError } from "@/db/entries";
import { listOutings, readLastPosition } from "@/db/outingList";
import { cardMakerOf } from "@/services/cards/cardMaker";
import { clearAllData } from "@/services/clearData";
import { saveCover } from "@/services/cover";
import { deleteOuting } from "@/services/outings";
import { proOf } from "@/services/pro";

let folder, path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "amblet-"));
  path = join(folder, "amblet.db");
});
afterEach(() => rmSync(folder, { recursive: true }));

const listedIds = async ({ db }) =>
  (await db.read((sql) => listOutings(sql, 0, 10))).map(({ id }) => id);

test("Home lists outings by their start, else by when they were created", async () => {
  const { app, create } = await startApp();
  const march = await create(walkFacts(2));
  const undated = await create([facts("undated", null)]);
  const old = await create([facts("old", "2015:06:11 18:00:00")]);
  expect(await listedIds(app)).toEqual([undated, march, old].map(({ outing }) => outing.id));
  expect(await app.db.read(readLastPosition)).toEqual({ lat: 35.61, lon: 139.7 });
});

test("a page of Home comes straight off an index", async () => {
  const { connection } = await startApp();
  let plan;
  const all = async (source, ...params) => {
    plan = JSON.stringify(connection.raw.all(`EXPLAIN QUERY PLAN ${source}`, params));
    return [];
  };
  await listOutings({ all }, 0, 24);
  expect(plan).toContain("outingByDate");
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});

test("text full of quotes and markup stays text", async () => {
  const { app, create, entry } = await startApp();
  const saved = await create(walkFacts(1));
  const note = `'); DROP TABLE outing; -- "<b>{{x}}</b>" $t(a) ../🌸`;
  await cardMakerOf(app).save(withOuting(saved, { note }));
  expect((await entry(saved.outing.id)).outing.note).toBe(note);
});

test("an unreadable row hides nothing else, and can be deleted", async () => {
  const { app, connection, phone, create, entry } = await startApp();
  const [a, b] = [(await create(walkFacts(3))).outing.id, (await create(walkFacts(1))).outing.id];
  connection.raw.run("UPDATE outingPhoto SET crop = '{' WHERE fileName = 'p2'");
  connection.raw.run("UPDATE outing SET kind = 'flown', startedAt = 'soon' WHERE id = ?", b);

  expect((await listedIds(app)).sort()).toEqual([a, b].sort());
  const { photos, card } = await entry(a);
  expect(photos).toHaveLength(2);
  await expect(entry(b)).rejects.toThrow(DamagedEntryError);
  await deleteOuting(app, b);
  expect(await listedIds(app)).toEqual([a]);
  expect([card.imagePath, card.previousImagePath]).toEqual(
    expect.arrayContaining(await phone.files.list()),
  );
});

test.each([
  ["newer than the app", () => sqliteConnection(path).raw, NewerDiaryError],
  ["not a database", () => writeFileSync(path, "not a diary ".repeat(500)), /not a database/],
])("a file that is %s is refused and left untouched", async (_, make, error) => {
  const made = make();
  made?.exec("CREATE TABLE later (x); PRAGMA user_version = 99");
  made?.close();
  const before = readFileSync(path);
  const connection = sqliteConnection(path);
  await expect(openDatabase(connection)).rejects.toThrow(error);
  connection.raw.close();
  expect(readFileSync(path).equals(before)).toBe(true);
});

test("clearing leaves nothing readable in the files, and keeps Pro and the library", async () => {
  const { app, phone, connection, create } = await startApp(undefined, sqliteConnection(path));
  const onDisk = () =>
    readdirSync(folder, { withFileTypes: true })
      .map((file) => (file.isFile() ? readFileSync(join(folder, file.name), "latin1") : ""))
      .join();
  phone.placeNamer.answer = () => "secret place";
  await proOf(app).buy();
  await cardMakerOf(app).save(withOuting(await create(walkFacts(3)), { note: "secret note" }));
  await saveCover(app, "secret title", { uri: "picked?400x300", assetId: null });
  expect(onDisk()).toContain("secret");

  await clearAllData(app);
  expect(onDisk()).not.toMatch(/secret|asset\//);
  expect([phone.files.stored.size, phone.photoLibrary.assets.size]).toEqual([0, 3]);
  expect(require("expo-image").Image.clearDiskCache).toHaveBeenCalled();
  expect(await app.db.read(readIsPro)).toBe(true);
  connection.raw.close();
});
