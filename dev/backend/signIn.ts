import { createLoginUrl } from "./loginPage";

export const APP_REDIRECT_URI = "app.roamink.journal://sign-in";

async function getRedirectLocation(url: URL | string): Promise<string> {
  const response = await fetch(url, { redirect: "manual" });
  const location = response.headers.get("Location");
  if (!location) throw new Error(`Expected a redirect, received status ${response.status}.`);
  return location;
}

/** Does the browser's part of a sign-in as `subject`, and returns the code for the exchange. */
export async function fetchSignInCode(authorizationUrl: string, subject: string): Promise<string> {
  const callbackUrl = await getRedirectLocation(createLoginUrl(new URL(authorizationUrl), subject));
  const appUrl = await getRedirectLocation(callbackUrl);
  const code = new URL(appUrl).searchParams.get("code");
  if (!code) throw new Error(`The sign-in of ${subject} ended at ${appUrl}.`);
  return code;
}
