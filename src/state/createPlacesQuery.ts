import { createStore, type StoreApi } from "zustand/vanilla";

import type { Journal } from "@/db/createJournal";
import type { Database } from "@/db/Database";

/** Receives the current result on every read but the first. */
export type PlacesReader<Result> = (database: Database, current?: Result) => Result;

export interface PlacesQuery<Result> {
  store: StoreApi<Result>;
  /** Keeps `store` current until the returned function is called. */
  activate(): () => void;
}

/** A sync or an import commits hundreds of times; an active query reads once per interval. */
export const REFRESH_INTERVAL_MS = 500;

/** Reads a result that depends on many places. While inactive, it ignores every commit. */
export function createPlacesQuery<Result>(
  journal: Journal,
  read: PlacesReader<Result>,
): PlacesQuery<Result> {
  let changeCountAtRead = journal.getChangeCount();
  const store = createStore(() => read(journal.database));

  function refresh(): void {
    changeCountAtRead = journal.getChangeCount();
    store.setState(read(journal.database, store.getState()), true);
  }

  function activate(): () => void {
    if (changeCountAtRead !== journal.getChangeCount()) refresh();

    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = journal.subscribe((change) => {
      if (change.places.length === 0) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        refresh();
      }, REFRESH_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  return { store, activate };
}
