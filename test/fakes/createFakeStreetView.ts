import type { StreetView } from "@/services/StreetView";

export function createFakeStreetView(): StreetView {
  return {};
}
