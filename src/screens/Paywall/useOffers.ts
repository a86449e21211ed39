import { useEffect, useState } from "react";

import type { Offer } from "@/services/Billing";
import { useRuntime } from "@/state/useRuntime";

export type OffersState = { status: "loading" | "failed" | "loaded"; offers: readonly Offer[] };

const LOADING_STATE: OffersState = { status: "loading", offers: [] };

export function useOffers(): OffersState & { retry: () => void } {
  const { billing } = useRuntime().services;
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== "loading") return;
    billing.getOffers().then(
      (offers) => setState({ status: "loaded", offers }),
      () => setState({ status: "failed", offers: [] }),
    );
  }, [billing, state.status]);

  return { ...state, retry: () => setState(LOADING_STATE) };
}
