import { useCallback, useEffect, useRef, useState } from "react";

import type { ReportProgress } from "./ReportProgress";

export interface Progress {
  completedCount: number;
  totalCount: number;
}

type TaskOutcome<Value> =
  | { status: "done"; value: Value }
  | { status: "failed"; error: unknown }
  | { status: "cancelled" | "ignored" };

export interface Task {
  /** Null while nothing runs. */
  progress: Progress | null;
  /** Never rejects. A call during another run, such as a double tap, is "ignored". */
  run<Value>(work: (reportProgress: ReportProgress) => Promise<Value>): Promise<TaskOutcome<Value>>;
  cancel(): void;
}

const REDRAW_INTERVAL_MS = 100;

/** Runs long work on the JavaScript thread without freezing the screen. Unmounting cancels it. */
export function useTask(): Task {
  const [progress, setProgress] = useState<Progress | null>(null);
  const activeRun = useRef<AbortController | null>(null);
  const cancel = useCallback(() => activeRun.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<Task["run"]>(async (work) => {
    if (activeRun.current) return { status: "ignored" };
    const controller = new AbortController();
    activeRun.current = controller;
    let redrawTime = -Infinity;

    async function showProgress(nextProgress: Progress): Promise<void> {
      setProgress(nextProgress);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }

    async function reportProgress(completedCount: number, totalCount: number): Promise<void> {
      if (performance.now() - redrawTime >= REDRAW_INTERVAL_MS || completedCount === totalCount) {
        await showProgress({ completedCount, totalCount });
        redrawTime = performance.now();
      }
      if (controller.signal.aborted) throw new Error("The task was cancelled");
    }

    try {
      await showProgress({ completedCount: 0, totalCount: 0 });
      return { status: "done", value: await work(reportProgress) };
    } catch (error) {
      return controller.signal.aborted ? { status: "cancelled" } : { status: "failed", error };
    } finally {
      activeRun.current = null;
      setProgress(null);
    }
  }, []);

  return { progress, run, cancel };
}
