import { refreshPremiumStatus, restorePremium } from "@/features/premium/premiumStatus";

import type { BillingMode } from "../billing/createFakeBilling";
import { devBilling } from "../billing/devBilling";
import type { DevCommands } from "./DevCommand";

export const BILLING_COMMANDS: DevCommands = {
  grantPremium: {
    label: "Premium: grant",
    async run(runtime) {
      await devBilling.setOwnedProduct("yearly");
      await restorePremium(runtime);
    },
  },
  lapsePremium: {
    label: "Premium: lapse",
    async run(runtime) {
      await devBilling.setOwnedProduct(null);
      await refreshPremiumStatus(runtime);
    },
  },
  succeedPurchases: { label: "Purchases: succeed", run: () => devBilling.setMode("succeed") },
  cancelPurchases: { label: "Purchases: cancel", run: () => devBilling.setMode("cancel") },
  failPurchases: { label: "Purchases: fail", run: () => devBilling.setMode("fail") },
  setBillingMode: { run: (_runtime, mode) => devBilling.setMode(mode as BillingMode) },
};
