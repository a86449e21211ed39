export const PREMIUM_PRODUCTS = ["monthly", "yearly", "lifetime"] as const;

export type PremiumProduct = (typeof PREMIUM_PRODUCTS)[number];

export interface Offer {
  product: PremiumProduct;
  /** In the store's currency, for comparing offers. */
  price: number;
  /** As the store formats it for the user, such as "$2.99". */
  displayPrice: string;
}

/** Each method rejects when the store is unreachable or reports a failure. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  buy(product: PremiumProduct): Promise<"purchased" | "cancelled">;
  /** Resolves to the product that the store account owns, or null. */
  restore(): Promise<PremiumProduct | null>;
  isActive(): Promise<boolean>;
}
