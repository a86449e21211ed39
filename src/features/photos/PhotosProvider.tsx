import type { PropsWithChildren, ReactNode } from "react";

export function PhotosProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
