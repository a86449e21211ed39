import type { ReactNode } from "react";

export function EditPlaceScreen(): ReactNode {
  return null;
}
