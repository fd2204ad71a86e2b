import pLimit from "p-limit";
import { create } from "zustand";

type Notice = { kind: "done" | "error" | "settings-opened"; text: string };

export const useActivity = create<{ jobs: number; notice: Notice | null }>(() => ({
  jobs: 0,
  notice: null,
}));

export const notify = (kind: Notice["kind"], text: string) =>
  useActivity.setState({ notice: { kind, text } });

const inTurn = pLimit(1);

/** Runs the panel's jobs in the order asked for, and shows what each says or why it failed. */
export async function runJob(job: () => Promise<string | void> | void) {
  useActivity.setState(({ jobs }) => ({ jobs: jobs + 1, notice: null }));
  try {
    const outcome = await inTurn(job);
    if (outcome) notify("done", outcome);
  } catch (error) {
    notify("error", error instanceof Error ? error.message : String(error));
  } finally {
    useActivity.setState(({ jobs }) => ({ jobs: jobs - 1 }));
  }
}
