import pLimit from "p-limit";

import { renderCard } from "./renderCard";
import type { App } from "../app";
import { imageShelfOf } from "../imageShelf";
import { whereIs } from "../photoReader";
import { contentOf, drawnKeyOf, isBehind } from "@/card/content";
import { tidied, withCard, withDraft, withOuting } from "@/card/edits";
import type { Card, Entry } from "@/card/model";
import { needsPro } from "@/card/plan";
import { readIsPro } from "@/db/entitlement";
import { changeEntry, readEntry } from "@/db/entries";
import { oncePer } from "@/utils/once";
import { quietly } from "@/utils/quietly";

/** Turns entries into card images, one at a time, and never at the cost of the image before. */
export const cardMakerOf = oncePer((app: App) => {
  const { db, files, photoLibrary, clock } = app;
  const queue = pLimit(1);
  const read = (outingId: string) => db.read((sql) => readEntry(sql, outingId));
  const mark = (outingId: string, renderState: Card["renderState"]) =>
    db.write((sql) => changeEntry(sql, outingId, (entry) => withCard(entry, { renderState })));

  /** The change and the image that shows it land in one transaction, or neither does. */
  async function draw(entry: Entry, change = (stored: Entry) => stored) {
    const content = contentOf(change(entry));
    for (const photo of content.photos) {
      const place = await whereIs(app, photo);
      if (place === "gone") throw new Error(`${photo.fileName} is unavailable`);
      if (place === "cloud") await photoLibrary.download(photo.assetId);
    }
    await imageShelfOf(app).add(await renderCard(app, content), async (sql, imagePath) => {
      const saved = await changeEntry(sql, entry.outing.id, (stored) =>
        withCard(change(stored), {
          imagePath,
          previousImagePath: stored.card.imagePath,
          renderState: "ok",
          drawnKey: drawnKeyOf(content),
        }),
      );
      return [saved ? entry.card.previousImagePath : imagePath];
    });
  }

  async function mayRedrawUnasked(entry: Entry) {
    const content = contentOf(entry);
    const { imagePath } = entry.card;
    if (!isBehind(entry) && imagePath && (await files.uriOf(imagePath))) return false;
    if (needsPro(entry) && !(await db.read(readIsPro))) return false;
    const places = await Promise.all(content.photos.map((photo) => whereIs(app, photo)));
    return places.every((place) => place === "here");
  }

  /** Draws a card that is waiting for its image, or whose image has fallen behind its outing. */
  const catchUp = (outingId: string) =>
    quietly(
      queue(async () => {
        const entry = await read(outingId);
        if (entry?.card.renderState === "rendering") {
          await draw(entry).catch(() => mark(outingId, "failed"));
        } else if (entry?.card.renderState === "ok" && (await mayRedrawUnasked(entry))) {
          await draw(entry);
        }
      }),
    );

  return {
    catchUp,
    async retry(outingId: string) {
      await mark(outingId, "rendering");
      await catchUp(outingId);
    },
    /** Saves the editor's draft. If it rejects, the stored card and its settings are as they were. */
    save: (draft: Entry) =>
      queue(async () => {
        const entry = await read(draft.outing.id);
        if (!entry) throw new Error("The outing has been deleted");
        const updatedAt = clock.now();
        await draw(entry, (stored) => withOuting(tidied(withDraft(stored, draft)), { updatedAt }));
      }),
    /** Runs work that must not overlap a render. */
    whenIdle: <T>(work: () => Promise<T>) => queue(work),
  };
});
