import { z } from "zod";

import { PREMIUM_PRODUCTS } from "@/services/Billing";

/** Settings belong to one device and are never synced. */
export const settingsSchema = z.object({
  countryFillColor: z.string().default("#E8902C"),
  mapStyle: z.enum(["paper", "standard", "satellite", "terrain", "antique"]).default("paper"),
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  shouldKeepOriginalsInLibrary: z.boolean().default(true),
  premiumActive: z.boolean().default(false),
  premiumProduct: z.enum(PREMIUM_PRODUCTS).nullable().default(null),
  migrationDone: z.boolean().default(false),
  lastSyncAt: z.string().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
