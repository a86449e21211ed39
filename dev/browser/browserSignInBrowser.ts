import type { SignInBrowser } from "@/services/SignInBrowser";

export const browserSignInBrowser: SignInBrowser = {};
