import { router } from "expo-router";
import { useCallback } from "react";

import { usePremiumGate } from "@/features/premium/usePremiumGate";
import type { Coordinate } from "@/lib/coordinates";

/** Returns a function that opens the New Place sheet, after the Paywall if the free limit is reached. */
export function useStartNewPlace(): (coordinate: Coordinate) => Promise<void> {
  const gate = usePremiumGate();
  return useCallback(
    async ({ latitude, longitude }) => {
      if (!(await gate.ensureAllowance("places"))) return;
      router.navigate({ pathname: "/place/new", params: { latitude, longitude } });
    },
    [gate],
  );
}
