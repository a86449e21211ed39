import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

import type { List } from "@/db/records";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { useRuntime } from "@/state/useRuntime";

/**
 * Returns a function that opens the list editor, after the Paywall if the free limit is reached.
 * It resolves with the new list, or null, when the calling screen has the focus again.
 */
export function useCreateList(): () => Promise<List | null> {
  const { services, stores } = useRuntime();
  const gate = usePremiumGate();
  const navigation = useNavigation();

  return useCallback(async () => {
    if (!(await gate.ensureAllowance("lists"))) return null;

    // The caller chooses the id, so a list that sync adds meanwhile is not mistaken for the result.
    const newId = services.random.createUuid();
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener("focus", () => {
        unsubscribe();
        resolve();
      });
      router.navigate({ pathname: "/list-editor", params: { newId } });
    });
    return stores.lists.getState().listsById.get(newId) ?? null;
  }, [gate, navigation, services, stores]);
}
