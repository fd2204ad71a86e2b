import type { Fix } from "../contracts/location";
import type { Database } from "@/db/database";
import { readRecording } from "@/db/entries";
import { insertPoints } from "@/db/track";
import { positionOf } from "@/outing/geo";
import { trackPointSchema, type TrackPoint } from "@/outing/model";
import { oncePer } from "@/utils/once";
import { createSignal } from "@/utils/signal";

const WORST_ACCURACY_M = 50;

function usablePoint(fix: Fix): TrackPoint[] {
  // Receivers with no altitude report exactly 0.
  const altitudeM = Number.isFinite(fix.altitudeM) && fix.altitudeM !== 0 ? fix.altitudeM : null;
  const { data: point } = trackPointSchema.safeParse({ ...fix, t: Math.round(fix.t), altitudeM });
  const accurate = point && point.accuracyM > 0 && point.accuracyM <= WORST_ACCURACY_M;
  return accurate && positionOf(point) ? [point] : [];
}

/** The one way in for fixes, from the watcher and the background task alike. It needs no screen. */
export const fixLogOf = oncePer((db: Database) => {
  const stored = createSignal<{ outingId: string; points: TrackPoint[] }>();
  let unwritten: TrackPoint[] = [];

  /** Writes what is waiting; if that fails, it waits for the next try. False with no recording. */
  async function flush(): Promise<boolean> {
    const waiting = unwritten;
    unwritten = [];
    try {
      const batch = await db.write(async (sql) => {
        const recording = await readRecording(sql);
        if (!recording) return null;
        const points = waiting.filter(({ t }) => t >= (recording.startedAt ?? recording.createdAt));
        await insertPoints(sql, recording.id, points);
        return { outingId: recording.id, points };
      });
      if (batch?.points.length) stored.emit(batch);
      return batch !== null;
    } catch (error) {
      unwritten = waiting.concat(unwritten);
      throw error;
    }
  }

  return {
    flush,
    onStored: stored.subscribe,
    /** Resolves to false when nothing is being recorded, so that the caller stops its updates. */
    store(fixes: readonly Fix[]): Promise<boolean> {
      unwritten = unwritten.concat(fixes.flatMap(usablePoint));
      return flush().catch(() => true);
    },
  };
});
