import type { Billing, Offer, PremiumProduct } from "@/services/Billing";
import type { KeyValueStorage } from "@/services/KeyValueStorage";

/** `fail` rejects only purchases; `unreachable` rejects every call; `hang` never answers. */
export type BillingMode = "succeed" | "cancel" | "fail" | "noOffers" | "unreachable" | "hang";

export interface FakeBilling extends Billing {
  setMode(mode: BillingMode): void;
  /** Changes what the store account owns without telling the app; null is a lapse. */
  setOwnedProduct(product: PremiumProduct | null): Promise<void>;
}

const OWNED_PRODUCT_KEY = "dev.billing.ownedProduct";

const OFFERS: Offer[] = [
  { product: "monthly", price: 2.99, displayPrice: "$2.99" },
  { product: "yearly", price: 17.99, displayPrice: "$17.99" },
  { product: "lifetime", price: 39.99, displayPrice: "$39.99" },
];

export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  let mode: BillingMode = "succeed";

  async function connect(): Promise<void> {
    if (mode === "unreachable") throw new Error("The fake store is unreachable");
    if (mode === "hang") await new Promise(() => {});
  }

  async function fetchOwnedProduct(): Promise<PremiumProduct | null> {
    await connect();
    return (await storage.getItem(OWNED_PRODUCT_KEY)) as PremiumProduct | null;
  }

  function setOwnedProduct(product: PremiumProduct | null): Promise<void> {
    return product
      ? storage.setItem(OWNED_PRODUCT_KEY, product)
      : storage.removeItem(OWNED_PRODUCT_KEY);
  }

  return {
    async getOffers() {
      await connect();
      return mode === "noOffers" ? [] : OFFERS;
    },
    async buy(product) {
      await connect();
      if (mode === "fail") throw new Error(`The fake store declined product "${product}"`);
      if (mode === "cancel") return "cancelled";
      await setOwnedProduct(product);
      return "purchased";
    },
    restore: fetchOwnedProduct,
    isActive: async () => (await fetchOwnedProduct()) !== null,
    setMode(nextMode) {
      mode = nextMode;
    },
    setOwnedProduct,
  };
}
