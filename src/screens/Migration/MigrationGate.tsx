import type { PropsWithChildren, ReactNode } from "react";

export function MigrationGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
