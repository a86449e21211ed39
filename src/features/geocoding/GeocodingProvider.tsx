import { useEffect, type PropsWithChildren, type ReactNode } from "react";

import { useRuntime } from "@/state/useRuntime";

import { startGeocodingQueue } from "./startGeocodingQueue";

export function GeocodingProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  useEffect(() => startGeocodingQueue(runtime), [runtime]);
  return children;
}
