import { useMemo, useSyncExternalStore } from "react";

import type { Journal } from "@/db/createJournal";
import type { JournalChange } from "@/db/createWriteScope";

import { useRuntime } from "./useRuntime";

export interface JournalQuery<Result> {
  read(journal: Journal): Result;
  isAffectedBy(change: JournalChange): boolean;
}

/** Returns the result of the memoised `query`, and reads it again after a change that affects it. */
export function useJournalQuery<Result>(query: JournalQuery<Result>): Result {
  const { journal } = useRuntime();
  const source = useMemo(() => createQuerySource(journal, query), [journal, query]);
  return useSyncExternalStore(source.subscribe, source.getResult);
}

function createQuerySource<Result>(journal: Journal, query: JournalQuery<Result>) {
  let changeCount = journal.getChangeCount();
  let result = query.read(journal);
  return {
    getResult: () => result,
    subscribe(notify: () => void) {
      // A write can commit between the render that read the result and this subscription.
      if (changeCount !== journal.getChangeCount()) result = query.read(journal);
      return journal.subscribe((change) => {
        changeCount = journal.getChangeCount();
        if (!query.isAffectedBy(change)) return;
        result = query.read(journal);
        notify();
      });
    },
  };
}
