import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { PropsWithChildren, ReactElement } from "react";

import { routeContext } from "./routeContext";
import { StartupGate } from "./screens/Root/StartupGate";
import type { Services } from "./services/Services";

void SplashScreen.preventAutoHideAsync();

/** `children` render beside the routes, with access to the runtime. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <StartupGate services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </StartupGate>
  );
}
