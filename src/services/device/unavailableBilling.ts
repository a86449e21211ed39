import type { Billing } from "@/services/Billing";

/** The release has no billing vendor: it offers nothing and never grants Premium. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  buy: (product) => Promise.reject(new Error(`No offer exists for product "${product}"`)),
  restore: async () => null,
  isActive: async () => false,
};
