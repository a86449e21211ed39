import type { ReactNode } from "react";

export function PhotoImportScreen(): ReactNode {
  return null;
}
