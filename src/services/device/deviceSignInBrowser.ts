import type { SignInBrowser } from "@/services/SignInBrowser";

export const deviceSignInBrowser: SignInBrowser = {};
