import Constants from "expo-constants";
import { z } from "zod";

/** The `extra` section of app.config.ts. */
const appConfigSchema = z.object({
  apiUrl: z.url(),
  streetView: z.object({
    iosApiKey: z.string().optional(),
    androidApiKey: z.string().optional(),
    androidCertificateSha1: z.string().optional(),
  }),
});

export function readAppConfig(): z.infer<typeof appConfigSchema> {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
