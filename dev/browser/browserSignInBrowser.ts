import type { SignInBrowser } from "@/services/SignInBrowser";

import { saveBrowserDatabase } from "./browserDatabase";

/** Leaves the preview for the issuer's page, so the link returns as it does after a cold start. */
export const browserSignInBrowser: SignInBrowser = {
  redirectUri: `${location.origin}/sign-in`,
  async openUrl(authorizationUrl) {
    await saveBrowserDatabase();
    location.assign(authorizationUrl);
  },
};
