import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { Platform } from "react-native";

// Each entry is imported on demand, because it loads modules that the other platform lacks.
const DevApp = lazy(async () => {
  const entry = await (Platform.OS === "web"
    ? import("./browser/loadBrowserApp")
    : import("./phone/loadPhoneApp"));
  return { default: await entry.loadApp() };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
