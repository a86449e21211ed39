import { useMemo } from "react";

import type { PhotoRef } from "@/db/records";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";

export function usePhoto(photoId: string | null): PhotoRef | undefined {
  const query = useMemo<JournalQuery<PhotoRef | undefined>>(
    () => ({
      read: (journal) => (photoId === null ? undefined : journal.photos.findById(photoId)),
      isAffectedBy: (change) => photoId !== null && change.photoIds.includes(photoId),
    }),
    [photoId],
  );
  return useJournalQuery(query);
}
