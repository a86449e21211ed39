import { createFakeBilling, type FakeBilling } from "../../dev/billing/createFakeBilling";
import { createMemoryStorage } from "./createMemoryStorage";

export function createTestBilling(): FakeBilling {
  return createFakeBilling(createMemoryStorage());
}
