import { z } from "zod";

import type { Services } from "@/services/Services";

const STORAGE_KEY = "install";
const TOKEN_BYTE_COUNT = 32;

// One value, so that a token and the journal it is bound to are always written together.
const installSchema = z.discriminatedUnion("stage", [
  z.object({ stage: z.literal("unbound"), token: z.string() }),
  z.object({ stage: z.literal("bound"), token: z.string(), journalId: z.string() }),
  // Signed out on the phone, but not yet revoked on the server.
  z.object({ stage: z.literal("retired"), token: z.string() }),
]);

export type Install = z.infer<typeof installSchema>;

export async function readInstall({ secureStorage }: Services): Promise<Install | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : installSchema.parse(JSON.parse(json));
}

export function writeInstall({ secureStorage }: Services, install: Install): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(install));
}

export function removeInstall({ secureStorage }: Services): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}

export async function revokeInstall(services: Services, { token }: Install): Promise<void> {
  await services.syncApi.signOut(token);
  await removeInstall(services);
}

/** Returns the token for a sign-in. An unbound one is reused, so an earlier browser tab still works. */
export async function prepareSignInToken(services: Services): Promise<string> {
  const install = await readInstall(services);
  if (install?.stage === "unbound") return install.token;
  if (install) await revokeInstall(services, install);

  const bytes = services.random.createBytes(TOKEN_BYTE_COUNT);
  const token = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  await writeInstall(services, { stage: "unbound", token });
  return token;
}
