export { CrashScreen as ErrorBoundary } from "@/screens/Root/CrashScreen";
export { RootLayout as default } from "@/screens/Root/RootLayout";

// A link to a screen opens above the tabs, so that its back button leads somewhere.
export const unstable_settings = { anchor: "(tabs)" };
