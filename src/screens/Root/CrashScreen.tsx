import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { FailureScreen } from "./FailureScreen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen kind="crash" onRetry={retry} />;
}
