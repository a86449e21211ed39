import { useState } from "react";

import { useSnackbar } from "@/components/useSnackbar";
import { playSaveHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import type { PremiumProduct } from "@/services/Billing";
import { useRuntime } from "@/state/useRuntime";

import {
  buyPremium,
  type PurchaseOutcome,
  restorePremium,
  type RestoreOutcome,
} from "./premiumStatus";

type Operation = "buy" | "restore";

export type PurchaseNotice = { title: string; tone: "info" | "danger" };

interface Purchase {
  pendingOperation: Operation | null;
  buy(product: PremiumProduct): Promise<void>;
  restore(): Promise<void>;
}

/** Buys or restores Premium. Success shows a snackbar; any other outcome goes to `onNotice`. */
export function usePurchase(onNotice: (notice: PurchaseNotice) => void): Purchase {
  const runtime = useRuntime();
  const snackbar = useSnackbar();
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);

  async function trackOperation(
    operation: Operation,
    result: Promise<PurchaseOutcome | RestoreOutcome>,
  ): Promise<void> {
    setPendingOperation(operation);
    const outcome = await result;
    setPendingOperation(null);

    const title = translate(`paywall.outcomes.${outcome}`);
    if (outcome === "purchased" || outcome === "restored") {
      playSaveHaptic();
      snackbar.show({ title });
    } else {
      const hasFailed = outcome === "purchaseFailed" || outcome === "restoreFailed";
      onNotice({ title, tone: hasFailed ? "danger" : "info" });
    }
  }

  return {
    pendingOperation,
    buy: (product) => trackOperation("buy", buyPremium(runtime, product)),
    restore: () => trackOperation("restore", restorePremium(runtime)),
  };
}
