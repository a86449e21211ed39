export type SignInBrowser = object;
