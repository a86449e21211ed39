import type { ReactNode } from "react";

export function TabsLayout(): ReactNode {
  return null;
}
