export interface SignInBrowser {
  /** The link to the app's /sign-in route. The server must list it in APP_REDIRECT_URIS. */
  redirectUri: string;
  /** Resolves once the browser has opened. The outcome arrives later, at `redirectUri`. */
  openUrl(authorizationUrl: string): Promise<void>;
}
