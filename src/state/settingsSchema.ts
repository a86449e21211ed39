import { z } from "zod";

import { PREMIUM_PRODUCTS } from "@/services/Billing";
import { DEFAULT_FILL_COLOR } from "@/theme/palette";

export const MAP_STYLE_NAMES = ["paper", "standard", "satellite", "terrain", "antique"] as const;

/** Settings belong to one device and are never synced. */
export const settingsSchema = z.object({
  countryFillColor: z.string().default(DEFAULT_FILL_COLOR),
  mapStyle: z.enum(MAP_STYLE_NAMES).default("paper"),
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  shouldKeepOriginalsInLibrary: z.boolean().default(true),
  premiumActive: z.boolean().default(false),
  premiumProduct: z.enum(PREMIUM_PRODUCTS).nullable().default(null),
  migrationDone: z.boolean().default(false),
  lastSyncAt: z.string().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
