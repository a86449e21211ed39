import { createServer } from "node:http";

import { listen } from "./listen";
import { renderLoginPage } from "./loginPage";

interface IssuerOptions {
  host: string;
  port: number;
  callbackUrl: string;
}

/** An OpenID Connect issuer that signs in `login_hint` as the subject, or shows the test logins. */
export async function startIssuer({
  host,
  port,
  callbackUrl,
}: IssuerOptions): Promise<{ url: string; stop: () => void }> {
  const { Events, OAuth2Issuer, OAuth2Service } = await import("oauth2-mock-server");
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate("RS256");
  const service = new OAuth2Service(issuer);

  const subjectsByCode = new Map<unknown, string | null>();
  service.on(Events.BeforeAuthorizeRedirect, (redirect, request) => {
    const subject = new URL(request.url ?? "", issuer.url).searchParams.get("login_hint");
    subjectsByCode.set(redirect.url.searchParams.get("code"), subject);
  });
  service.on(Events.BeforeTokenSigning, (token, request) => {
    token.payload.sub = subjectsByCode.get(request.body.code);
  });

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? "", issuer.url);
    if (url.pathname === "/authorize" && !url.searchParams.has("login_hint")) {
      response.setHeader("Content-Type", "text/html").end(renderLoginPage(url, callbackUrl));
    } else {
      service.requestHandler(request, response);
    }
  });
  const url = `http://${host}:${await listen(server, port, host)}`;
  issuer.url = url;
  return { url, stop: () => server.close().closeAllConnections() };
}
