import type { Billing } from "@/services/Billing";

export const devBilling: Billing = {};
