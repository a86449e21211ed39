import { useState } from "react";

import { playSaveHaptic } from "@/lib/haptics";
import { useTask, type Progress } from "@/lib/useTask";
import type { OutgoingDocument } from "@/services/DocumentExchange";
import { useRuntime } from "@/state/useRuntime";

import type { DocumentSource } from "./DocumentSource";
import { writeDocument } from "./writeDocument";

type ShareResult =
  { status: "ready"; document: OutgoingDocument } | { status: "failed"; error: unknown };

export type ShareState = ShareResult | { status: "writing"; progress: Progress };

export interface DocumentShare {
  /** Null before the first run and after `dismiss`. */
  state: ShareState | null;
  /** Writes the file, then opens the share sheet. */
  start(): Promise<void>;
  share(document: OutgoingDocument): Promise<void>;
  dismiss(): void;
}

export function useDocumentShare(source: DocumentSource): DocumentShare {
  const runtime = useRuntime();
  const { progress, run, cancel } = useTask();
  const [result, setResult] = useState<ShareResult | null>(null);

  async function share(document: OutgoingDocument): Promise<void> {
    try {
      await document.share(source.mimeType);
    } catch (error) {
      setResult({ status: "failed", error });
    }
  }

  async function start(): Promise<void> {
    setResult(null);
    const outcome = await run((reportProgress) => writeDocument(runtime, source, reportProgress));
    if (outcome.status === "failed") setResult(outcome);
    if (outcome.status !== "done") return;
    playSaveHaptic();
    setResult({ status: "ready", document: outcome.value });
    await share(outcome.value);
  }

  function dismiss(): void {
    cancel();
    setResult(null);
  }

  const state = result ?? (progress && ({ status: "writing", progress } as const));
  return { state, start, share, dismiss };
}
