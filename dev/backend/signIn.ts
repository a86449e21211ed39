import { randomBytes } from "node:crypto";

import { createLoginUrl } from "./loginPage";

export const APP_REDIRECT_URI = "app.roamink.journal://sign-in";

async function getRedirectLocation(url: URL | string): Promise<string> {
  const response = await fetch(url, { redirect: "manual" });
  const location = response.headers.get("Location");
  if (!location) throw new Error(`Expected a redirect, received status ${response.status}.`);
  return location;
}

async function postJson<Result>(url: string, token: string, body: object): Promise<Result> {
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url}: ${await response.text()}`);
  return (await response.json()) as Result;
}

/** Does the browser's part of a sign-in as `subject`, and returns the code for the exchange. */
export async function fetchSignInCode(authorizationUrl: string, subject: string): Promise<string> {
  const callbackUrl = await getRedirectLocation(createLoginUrl(new URL(authorizationUrl), subject));
  const appUrl = await getRedirectLocation(callbackUrl);
  const code = new URL(appUrl).searchParams.get("code");
  if (!code) throw new Error(`The sign-in of ${subject} ended at ${appUrl}.`);
  return code;
}

/** Signs `token` in as `subject` over HTTP. Each subject has its own journal. */
export async function signIn(
  apiUrl: string,
  subject: string,
  token = randomBytes(32).toString("hex"),
): Promise<{ token: string; journalId: string }> {
  const { authorizationUrl } = await postJson<{ authorizationUrl: string }>(
    `${apiUrl}/auth/sign-in`,
    token,
    { redirectUri: APP_REDIRECT_URI },
  );
  const code = await fetchSignInCode(authorizationUrl, subject);
  const { journalId } = await postJson<{ journalId: string }>(`${apiUrl}/auth/exchange`, token, {
    code,
  });
  return { token, journalId };
}
