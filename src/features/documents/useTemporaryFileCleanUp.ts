import { useEffect } from "react";

import { useRuntime } from "@/state/useRuntime";

import { clearStagingDirectory } from "../backup/stagedThumbnails";

/** Removes the temporary files of exports, backups and restores. Mount it once, at the root. */
export function useTemporaryFileCleanUp(): void {
  const { documents, files, lifecycle } = useRuntime().services;

  useEffect(() => {
    runCleanUp(() => clearStagingDirectory(files));
    runCleanUp(documents.removeExpiredFiles);
    return lifecycle.subscribeToForeground(() => runCleanUp(documents.removeExpiredFiles));
  }, [documents, files, lifecycle]);
}

function runCleanUp(cleanUp: () => void): void {
  try {
    cleanUp();
  } catch {
    // A stray file must not keep the journal from opening. The next launch tries again.
  }
}
