import { MAP_STYLES } from "@/features/map/mapStyles";
import type { PremiumProduct } from "@/services/Billing";
import type { Runtime, Stores } from "@/state/createRuntime";
import type { Settings } from "@/state/settingsSchema";

export type PurchaseOutcome = "purchased" | "cancelled" | "purchaseFailed";
export type RestoreOutcome = "restored" | "nothingToRestore" | "restoreFailed";

/** Asks the store whether Premium is active. A failed check keeps the last known status. */
export async function refreshPremiumStatus({ services, stores }: Runtime): Promise<void> {
  const wasActive = stores.settings.getState().premiumActive;
  const isActive = await services.billing.isActive().catch(() => wasActive);
  // Closing the store's payment sheet foregrounds the app, so a check can overlap a purchase.
  // Comparing with `wasActive` keeps its outdated answer from undoing that purchase.
  if (isActive === wasActive) return;

  const { mapStyle } = stores.settings.getState();
  await saveStatus(
    stores,
    isActive
      ? { premiumActive: true }
      : {
          premiumActive: false,
          premiumProduct: null,
          mapStyle: MAP_STYLES[mapStyle].isPremium ? "paper" : mapStyle,
        },
  );
}

export async function buyPremium(
  { services, stores }: Runtime,
  product: PremiumProduct,
): Promise<PurchaseOutcome> {
  const outcome = await services.billing.buy(product).catch(() => "purchaseFailed" as const);
  if (outcome === "purchased")
    await saveStatus(stores, { premiumActive: true, premiumProduct: product });
  return outcome;
}

export async function restorePremium({ services, stores }: Runtime): Promise<RestoreOutcome> {
  try {
    const product = await services.billing.restore();
    if (!product) return "nothingToRestore";
    await saveStatus(stores, { premiumActive: true, premiumProduct: product });
    return "restored";
  } catch {
    return "restoreFailed";
  }
}

/** A failed write is harmless: the status applies in memory, and the next launch asks the store. */
async function saveStatus(stores: Stores, status: Partial<Settings>): Promise<void> {
  await stores.settings.update(status).catch(() => {});
}
