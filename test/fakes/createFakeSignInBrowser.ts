import type { SignInBrowser } from "@/services/SignInBrowser";

export function createFakeSignInBrowser(_syncApi: unknown): SignInBrowser {
  return {};
}
