import Constants from "expo-constants";
import { z } from "zod";

/** The `extra` section of app.config.ts. */
const appConfigSchema = z.object({ apiUrl: z.url() });

export function readAppConfig(): z.infer<typeof appConfigSchema> {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
