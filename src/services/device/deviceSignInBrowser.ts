import { Linking } from "react-native";

import type { SignInBrowser } from "@/services/SignInBrowser";

export const deviceSignInBrowser: SignInBrowser = {
  // Fixed, because expo-linking's createURL adds the bundler's host in a development build.
  redirectUri: "app.roamink.journal://sign-in",
  openUrl: (authorizationUrl) => Linking.openURL(authorizationUrl),
};
