import { router, useNavigation } from "expo-router";
import { useCallback, useRef } from "react";

import type { List } from "@/db/records";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { useRuntime } from "@/state/useRuntime";

/**
 * Returns a function that opens the list editor, after the Paywall if the free limit is reached.
 * It resolves with the new list, or null, when the calling screen has the focus again.
 */
export function useCreateList(): () => Promise<List | null> {
  const { journal } = useRuntime();
  const gate = usePremiumGate();
  const navigation = useNavigation();
  const isEditorOpen = useRef(false);

  return useCallback(async () => {
    if (!(await gate.ensureAllowance("lists")) || isEditorOpen.current) return null;
    isEditorOpen.current = true;

    let createdList: List | null = null;
    const unsubscribeFromJournal = journal.subscribe(({ lists, hasPendingRecords }) => {
      // A list that sync pulls meanwhile is not pending, so it is not mistaken for the result.
      if (hasPendingRecords) createdList = lists[0] ?? createdList;
    });
    return new Promise((resolve) => {
      const unsubscribeFromFocus = navigation.addListener("focus", () => {
        unsubscribeFromFocus();
        unsubscribeFromJournal();
        isEditorOpen.current = false;
        resolve(createdList);
      });
      router.navigate("/list-editor");
    });
  }, [gate, journal, navigation]);
}
