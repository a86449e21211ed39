import type { ReactNode } from "react";

export function TabStackLayout(): ReactNode {
  return null;
}
