import type { ReactNode } from "react";

export function ListPlacesScreen(): ReactNode {
  return null;
}
