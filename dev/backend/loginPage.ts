const TEST_LOGINS = [
  { subject: "ada", name: "Ada" },
  { subject: "ben", name: "Ben" },
];

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.4 Inter, system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#fbf9f5, #101314); color: light-dark(#1c1b19, #f1efea); }
  main { max-width: 360px; margin: 18vh auto 0; padding: 20px; display: grid; gap: 12px; }
  h1 { margin: 0; font-size: 28px; letter-spacing: -0.02em; }
  p { margin: 0 0 12px; color: light-dark(#57524a, #bdb9b0); }
  a { padding: 14px; border-radius: 99px; font-weight: 600; text-align: center; text-decoration: none; }
  a:active { opacity: 0.7; }
  .login { background: light-dark(#0e6470, #5cc2ce); color: light-dark(#fff, #06282d); }
  .cancel { color: light-dark(#0e6470, #5cc2ce); }
`;

function renderLink(className: string, label: string, url: URL): string {
  // URL serialization percent-encodes quotes and angle brackets in an HTTP URL.
  return `<a class="${className}" href="${url.href.replaceAll("&", "&amp;")}">${label}</a>`;
}

export function createLoginUrl(authorizationUrl: URL, subject: string): URL {
  const url = new URL(authorizationUrl);
  url.searchParams.set("login_hint", subject);
  return url;
}

export function renderLoginPage(authorizationUrl: URL, callbackUrl: string): string {
  const cancelUrl = new URL(callbackUrl);
  cancelUrl.searchParams.set("error", "access_denied");
  cancelUrl.searchParams.set("state", authorizationUrl.searchParams.get("state") ?? "");
  const loginLinks = TEST_LOGINS.map(({ subject, name }) =>
    renderLink("login", `Continue as ${name}`, createLoginUrl(authorizationUrl, subject)),
  );
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Development sign-in</title>
  <style>${STYLE}</style>
  <main>
    <h1>Development sign-in</h1>
    <p>Each test login has its own journal.</p>
    ${loginLinks.join("")}
    ${renderLink("cancel", "Cancel", cancelUrl)}
  </main>
</html>`;
}
