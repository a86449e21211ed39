import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import type { Services } from "@/services/Services";
import { createRuntime, type Runtime } from "@/state/createRuntime";
import { RuntimeContext } from "@/state/useRuntime";
import { FONT_SOURCES } from "@/theme/fonts";

import { FailureScreen } from "./FailureScreen";

/** Renders nothing, behind the splash screen, until the journal is open, and offers Retry on failure. */
export function StartupGate({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    // Fast Refresh runs every effect again, and must not open the journal twice.
    if (runtime) return;
    Promise.all([createRuntime(services), loadFonts(FONT_SOURCES)])
      .then(([startedRuntime]) => setRuntime(startedRuntime))
      .catch(() => setHasFailed(true));
  }, [services, runtime, attemptCount]);

  if (runtime) return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  if (!hasFailed) return null;
  return <FailureScreen kind="startupFailure" onRetry={() => setAttemptCount(attemptCount + 1)} />;
}
