import type { ReactNode } from "react";

export function NewPlaceScreen(): ReactNode {
  return null;
}
