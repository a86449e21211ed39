import type { PropsWithChildren, ReactNode } from "react";

export function GeocodingProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
