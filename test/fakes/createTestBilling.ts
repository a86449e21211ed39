import type { Billing } from "@/services/Billing";

export function createTestBilling(): Billing {
  return {};
}
