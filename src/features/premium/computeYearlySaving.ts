import type { Offer } from "@/services/Billing";

/** Returns the whole percentage that a year saves over 12 monthly payments, or 0. */
export function computeYearlySaving(offers: readonly Offer[]): number {
  const monthly = offers.find(({ product }) => product === "monthly");
  const yearly = offers.find(({ product }) => product === "yearly");
  if (!monthly?.price || !yearly) return 0;
  return Math.max(0, Math.round(100 * (1 - yearly.price / (12 * monthly.price))));
}
