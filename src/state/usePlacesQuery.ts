import { useFocusEffect } from "expo-router";
import { useMemo } from "react";
import { useStore, type StoreApi } from "zustand";

import { createPlacesQuery, type PlacesReader } from "./createPlacesQuery";
import { useRuntime } from "./useRuntime";

/**
 * Returns the result of the memoised `read`, and its setter. It follows changes to places only
 * while the screen has the focus, and catches up when the focus returns.
 */
export function usePlacesQuery<Result extends object>(
  read: PlacesReader<Result>,
): [result: Result, setResult: StoreApi<Result>["setState"]] {
  const { journal } = useRuntime();
  const { store, activate } = useMemo(() => createPlacesQuery(journal, read), [journal, read]);
  useFocusEffect(activate);
  return [useStore(store), store.setState];
}
