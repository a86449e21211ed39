import type { Billing } from "@/services/Billing";

export const unavailableBilling: Billing = {};
