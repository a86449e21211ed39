import type { ReactNode } from "react";

export function ListEditorScreen(): ReactNode {
  return null;
}
