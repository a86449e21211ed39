import { useEffect, useRef, useState } from "react";

import { useSnackbar } from "@/components/useSnackbar";
import { importPhotos, type ImportResult } from "@/features/photos/import/importPhotos";
import { waitForCities } from "@/features/photos/import/waitForCities";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { playSaveHaptic } from "@/lib/haptics";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import { useRuntime } from "@/state/useRuntime";

export interface RunningImport {
  phase: "importing" | "locating";
  assets: readonly LibraryAsset[];
  processedCount: number;
}

type ImportState = { phase: "idle" } | RunningImport | { phase: "finished"; result: ImportResult };

type ImportTotals = Pick<ImportResult, "places" | "alreadyAddedCount" | "noLocationCount">;

interface ImportRun {
  state: ImportState;
  startImport(assets: readonly LibraryAsset[], noLocationCount: number): void;
  /** Imports the failed and remaining assets of `result`, and adds the outcome to it. */
  retryImport(result: ImportResult): Promise<void>;
  cancelImport(): void;
  resetImport(): void;
}

export function useImportRun(listId: string): ImportRun {
  const runtime = useRuntime();
  const gate = usePremiumGate();
  const snackbar = useSnackbar();
  const [state, setState] = useState<ImportState>({ phase: "idle" });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runImport(assets: readonly LibraryAsset[], previous: ImportTotals): Promise<void> {
    // A second tap can arrive before the progress replaces the button.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (processedCount: number) =>
      setState({ phase: "importing", assets, processedCount });

    // Undoing a deletion after the import could duplicate its photo or exceed the free limit.
    snackbar.dismiss();
    onProgress(0);
    const result = await importPhotos(runtime, { assets, listIds: [listId], signal, onProgress });

    setState({ phase: "locating", assets, processedCount: assets.length });
    await waitForCities(
      runtime,
      result.places.map(({ id }) => id),
      signal,
    );

    controllerRef.current = null;
    if (result.places.length > 0) playSaveHaptic();
    setState({ phase: "finished", result: addTotals(result, previous) });
  }

  return {
    state,
    startImport: (assets, noLocationCount) =>
      void runImport(assets, { places: [], alreadyAddedCount: 0, noLocationCount }),
    async retryImport(result) {
      if (!(await gate.ensureAllowance("places"))) return;
      await runImport([...result.failedAssets, ...result.remainingAssets], result);
    },
    cancelImport: () => controllerRef.current?.abort(),
    resetImport: () => setState({ phase: "idle" }),
  };
}

function addTotals(result: ImportResult, previous: ImportTotals): ImportResult {
  return {
    ...result,
    places: [...previous.places, ...result.places],
    alreadyAddedCount: previous.alreadyAddedCount + result.alreadyAddedCount,
    noLocationCount: previous.noLocationCount + result.noLocationCount,
  };
}
