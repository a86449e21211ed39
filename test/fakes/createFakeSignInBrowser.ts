import type { SignInBrowser } from "@/services/SignInBrowser";

import type { FakeSyncApi } from "./createFakeSyncApi";

export interface FakeSignInBrowser extends SignInBrowser {
  /** Logs in as `subject` on the page that was opened last, and returns the link's code. */
  logIn(subject: string): string;
}

export function createFakeSignInBrowser({ server }: FakeSyncApi): FakeSignInBrowser {
  let openedUrl: string | null = null;
  return {
    redirectUri: "app.roamink.journal://sign-in",
    async openUrl(authorizationUrl) {
      openedUrl = authorizationUrl;
    },
    logIn(subject) {
      if (openedUrl === null) throw new Error("logIn was called before openUrl");
      return server.issueCode(openedUrl, subject);
    },
  };
}
