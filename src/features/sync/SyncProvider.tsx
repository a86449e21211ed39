import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from "react";

import { useRuntime } from "@/state/useRuntime";

import { createSyncController } from "./createSyncController";
import { SyncControllerContext } from "./useSync";

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const controller = useMemo(() => createSyncController(runtime), [runtime]);
  useEffect(() => controller.start(), [controller]);
  return <SyncControllerContext value={controller}>{children}</SyncControllerContext>;
}
