import type { StreetView } from "@/services/StreetView";

export function createDeviceStreetView(): StreetView {
  return {};
}
