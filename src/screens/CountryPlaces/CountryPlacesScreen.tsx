import type { ReactNode } from "react";

export function CountryPlacesScreen(): ReactNode {
  return null;
}
