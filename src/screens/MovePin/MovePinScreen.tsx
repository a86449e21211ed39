import type { ReactNode } from "react";

export function MovePinScreen(): ReactNode {
  return null;
}
