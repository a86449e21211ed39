import { buyPremium } from "@/features/premium/premiumStatus";
import type { Runtime } from "@/state/createRuntime";

/** Buys Premium in the fake store, so that the status check at launch confirms it. */
export async function grantPremium(runtime: Runtime): Promise<void> {
  await buyPremium(runtime, "yearly");
}
