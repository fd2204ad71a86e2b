import { samples } from "./fixtures";
import { LANGUAGES } from "@/i18n/languages";

/** Goes through every screen and dialog in one language, never dragging, and shows each to `look`. */
export async function tour(app, language, look) {
  const m = LANGUAGES[language].messages;
  async function visit(name, control, role?) {
    if (control) await app.tap(control, role);
    await look(name);
  }

  await app.text(m.home.emptyTitle).waitFor();
  await look("empty home");
  await visit("cover", new RegExp(`${m.cover.edit}$`));
  await app.tap(m.common.cancel);

  await app.tap(m.home.create);
  await visit("months", m.picker.jump);
  await visit("picker", m.common.cancel);
  for (const name of samples("amsterdam", 10, 9, 6, 5, 3)) await app.id(`photo-${name}`).click();
  await visit("review", m.picker.next);
  for (const form of ["setTime", "shiftTimes"]) {
    await app.id("stop-amsterdam-03.jpg").getByRole("button").last().click();
    if (form === "setTime") await look("stop menu");
    await visit(form, m.review[form]);
    await app.tap(m.common.cancel);
  }
  await visit("place", m.review.place);
  await app.id("path-map").click({ position: { x: 90, y: 160 } });
  await app.tap(m.common.save);
  await app.tap(m.review.continue);
  await app.cardImage.waitFor();
  await look("outing");
  await visit("delete", m.outing.delete);
  await visit("stats", m.common.cancel);

  await visit("editor", m.outing.editCard);
  await visit("crop", m.editor.crop);
  for (const button of [m.editor.zoomIn, m.editor.left, m.common.done]) await app.tap(button);
  for (const tab of ["layout", "style", "words", "cells"]) await visit(tab, m.editor[tab], "tab");
  await visit("unsaved", m.common.cancel);
  await app.tap(m.common.discard);
  await visit("share", m.outing.share);
  await app.tap(m.common.close);
  await visit("home", m.common.back);

  await app.set("location-access", "approximate");
  await visit("refused", m.home.start);
  await app.tap(m.common.cancel);
  await app.set("location-access", "granted");
  await app.tap(m.home.start);
  await app.press("play-walk");
  await look("recording");
  await visit("end", m.recording.end);
  await app.page.goto("/");
  await app.text(m.recording.interruptedTitle).waitFor();
  await look("interrupted");

  await visit("settings", m.settings.title, "tab");
  await visit("clear", m.settings.clear);
  await app.tap(m.common.cancel);
  await visit("pro", /^Amblet Pro/);
}
