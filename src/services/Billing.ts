export const PREMIUM_PRODUCTS = ["monthly", "yearly", "lifetime"] as const;

export type PremiumProduct = (typeof PREMIUM_PRODUCTS)[number];

export type Billing = object;
