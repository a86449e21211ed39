import { useMemo } from "react";

import type { Place } from "@/db/records";
import { useJournalQuery, type JournalQuery } from "@/state/useJournalQuery";

/** Returns the live place with `id`, and renders again only when that place changes. */
export function usePlace(id: string): Place | undefined {
  const query = useMemo<JournalQuery<Place | undefined>>(
    () => ({
      read: (journal) => journal.places.findById(id),
      isAffectedBy: (change) => change.places.some((place) => place.id === id),
    }),
    [id],
  );
  const place = useJournalQuery(query);
  return place?.deletedAt ? undefined : place;
}
