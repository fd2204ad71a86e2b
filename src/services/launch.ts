import type { App } from "./app";
import { cardMakerOf } from "./cards/cardMaker";
import { imageShelfOf } from "./imageShelf";
import { completeOuting } from "./outings";
import { proOf } from "./pro";
import { recorderOf } from "./recording/recorder";
import { listUndrawn } from "@/db/outingList";
import { loadPreferences } from "@/stores/preferences";
import { quietly } from "@/utils/quietly";
import type { Unsubscribe } from "@/utils/signal";

/** The sweep reads every card's row, so it waits until the first screen has long been up. */
const SWEEP_DELAY_MS = 4000;

async function finishCards(app: App) {
  await quietly(cardMakerOf(app).whenIdle(() => app.files.clearTemporary()));
  const undrawn = await app.db.read(listUndrawn);
  await Promise.all(undrawn.map((outingId) => completeOuting(app, outingId)));
}

/** Picks up after the last run, however it ended, and follows the system from then on. */
export function launch(app: App): Unsubscribe {
  const [recorder, pro] = [recorderOf(app), proOf(app)];
  // Android can rebuild the screens while a walk carries on in the same process.
  const isWalking = recorder.store.getState().phase === "recording";
  const walk = isWalking ? recorder.recheckAccess() : recorder.reset();
  [walk, pro.check(), finishCards(app), loadPreferences()].forEach(quietly);

  const sweep = setTimeout(() => void quietly(imageShelfOf(app).sweep()), SWEEP_DELAY_MS);
  const undo = [
    () => clearTimeout(sweep),
    app.billing.onPurchased(() => void quietly(pro.unlock())),
    app.system.onForeground(() => {
      void quietly(pro.check());
      void recorder.recheckAccess();
    }),
  ];
  return () => undo.forEach((step) => step());
}
