import { router } from "expo-router";
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from "react";

import type { Stores } from "@/state/createRuntime";
import { useRuntime } from "@/state/useRuntime";

import { getRemainingAllowance } from "./freeLimits";
import { refreshPremiumStatus } from "./premiumStatus";
import { PremiumGateContext, type PaywallReason, type PremiumGate } from "./usePremiumGate";

// The Paywall unmounts before it has slid away.
const PAYWALL_DISMISSAL_MS = 600;

export function PremiumProvider({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const gate = useMemo(() => createPremiumGate(runtime.stores), [runtime]);

  useEffect(() => {
    const refreshStatus = () => void refreshPremiumStatus(runtime);
    refreshStatus();
    return runtime.services.lifecycle.subscribeToForeground(refreshStatus);
  }, [runtime]);

  return <PremiumGateContext value={gate}>{children}</PremiumGateContext>;
}

function createPremiumGate(stores: Stores): PremiumGate {
  let resumeBlockedAction: (() => void) | null = null;

  async function ensurePremium(
    reason: PaywallReason,
    { opensSystemSheet = false } = {},
  ): Promise<boolean> {
    if (stores.settings.getState().premiumActive) return true;
    if (resumeBlockedAction) return false;
    await new Promise<void>((resolve) => {
      resumeBlockedAction = resolve;
      router.push({ pathname: "/paywall", params: { reason } });
    });
    const { premiumActive } = stores.settings.getState();
    if (premiumActive && opensSystemSheet) {
      await new Promise((resolve) => setTimeout(resolve, PAYWALL_DISMISSAL_MS));
    }
    return premiumActive;
  }

  return {
    ensurePremium,
    async ensureAllowance(resource, additionCount = 1) {
      return getRemainingAllowance(stores, resource) >= additionCount || ensurePremium(resource);
    },
    notifyPaywallClosed() {
      resumeBlockedAction?.();
      resumeBlockedAction = null;
    },
  };
}
