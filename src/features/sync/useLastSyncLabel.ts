import { useEffect, useState } from "react";

import { useRuntime } from "@/state/useRuntime";
import { useSetting } from "@/state/useSetting";

import { formatSyncTime } from "./formatSyncTime";

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the last sync time as text, such as "2 min ago", and keeps it current. */
export function useLastSyncLabel(): string {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return formatSyncTime(useSetting("lastSyncAt"), now);
}
