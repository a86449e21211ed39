import { useEffect, useState } from "react";

import type { DuplicateChoice } from "@/features/backup/planMerge";
import { readBackup, type Backup } from "@/features/backup/readBackup";
import { restoreBackup, type RestoreResult } from "@/features/backup/restoreBackup";
import { removeStagedThumbnails } from "@/features/backup/stagedThumbnails";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { playSaveHaptic } from "@/lib/haptics";
import { useTask, type Progress } from "@/lib/useTask";
import { useRuntime } from "@/state/useRuntime";

export type RestoreState =
  | { status: "reading" }
  | { status: "preview" | "restoring"; backup: Backup }
  | { status: "restored"; backup: Backup; result: RestoreResult }
  | { status: "readFailed" | "failed"; error: unknown };

export interface Restore {
  state: RestoreState | null;
  progress: Progress | null;
  chooseFile(): Promise<void>;
  restore(backup: Backup, choice: DuplicateChoice): Promise<void>;
  dismiss(): void;
}

export function useRestore(): Restore {
  const runtime = useRuntime();
  const { documents, files } = runtime.services;
  const gate = usePremiumGate();
  const { progress, run, cancel } = useTask();
  const [state, setState] = useState<RestoreState | null>(null);

  const stagedPhotos = state && "backup" in state ? state.backup.photos : null;
  useEffect(() => {
    if (stagedPhotos) return () => removeStagedThumbnails(files, stagedPhotos);
  }, [files, stagedPhotos]);

  async function chooseFile(): Promise<void> {
    if (!(await gate.ensurePremium("backup", { opensSystemSheet: true }))) return;
    const outcome = await run(async (reportProgress) => {
      const document = await documents.pick();
      if (!document) return;
      setState({ status: "reading" });
      setState({ status: "preview", backup: await readBackup(runtime, document, reportProgress) });
    });
    if (outcome.status === "failed") setState({ status: "readFailed", error: outcome.error });
    if (outcome.status === "cancelled") setState(null);
  }

  async function restore(backup: Backup, choice: DuplicateChoice): Promise<void> {
    setState({ status: "restoring", backup });
    const outcome = await run((reportProgress) =>
      restoreBackup(runtime, backup, choice, reportProgress),
    );
    if (outcome.status === "failed") setState({ status: "failed", error: outcome.error });
    if (outcome.status === "cancelled") setState(null);
    if (outcome.status !== "done") return;
    playSaveHaptic();
    setState({ status: "restored", backup, result: outcome.value });
  }

  function dismiss(): void {
    // A running task clears the state when it has stopped.
    if (progress) cancel();
    else setState(null);
  }

  return { state, progress, chooseFile, restore, dismiss };
}
