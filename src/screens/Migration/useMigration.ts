import { useEffect, useState } from "react";

import { migrateLegacyStore, type MigrationResult } from "@/features/migration/migrateLegacyStore";
import { useTask, type Progress } from "@/lib/useTask";
import { isStorageFullError } from "@/services/isStorageFullError";
import { useRuntime } from "@/state/useRuntime";

type MigrationState =
  | { status: "running" | "closed" }
  | { status: "done"; result: MigrationResult }
  | { status: "failed"; isStorageFull: boolean };

interface Migration {
  state: MigrationState;
  progress: Progress | null;
  retry(): void;
  close(): void;
}

export function useMigration(): Migration {
  const runtime = useRuntime();
  const { progress, run } = useTask();
  const [state, setState] = useState<MigrationState>(() => ({
    status: runtime.stores.settings.getState().migrationDone ? "closed" : "running",
  }));

  useEffect(() => {
    if (state.status !== "running") return;
    void run((reportProgress) => migrateLegacyStore(runtime, reportProgress)).then((outcome) => {
      if (outcome.status === "done") {
        setState(outcome.value ? { status: "done", result: outcome.value } : { status: "closed" });
      } else if (outcome.status === "failed") {
        const isStorageFull = isStorageFullError(runtime.services.files, outcome.error);
        setState({ status: "failed", isStorageFull });
      }
    });
  }, [state, run, runtime]);

  return {
    state,
    progress,
    retry: () => setState({ status: "running" }),
    close: () => setState({ status: "closed" }),
  };
}
