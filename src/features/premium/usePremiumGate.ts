import { createContext, use } from "react";

import type { LimitedResource } from "./freeLimits";

export const PAYWALL_REASONS = [
  "places",
  "lists",
  "export",
  "backup",
  "mapStyle",
  "upgrade",
] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** Both checks open the Paywall when needed, and resolve to true when the action may proceed. */
export interface PremiumGate {
  /** Set `opensSystemSheet` before a share sheet or picker, which iOS cannot show until the Paywall has gone. */
  ensurePremium(reason: PaywallReason, options?: { opensSystemSheet: boolean }): Promise<boolean>;
  ensureAllowance(resource: LimitedResource, additionCount?: number): Promise<boolean>;
  /** The Paywall calls this when it unmounts, which resumes the blocked action. */
  notifyPaywallClosed(): void;
}

export const PremiumGateContext = createContext<PremiumGate | null>(null);

export function usePremiumGate(): PremiumGate {
  const gate = use(PremiumGateContext);
  if (!gate) throw new Error("usePremiumGate must be called below PremiumProvider");
  return gate;
}
