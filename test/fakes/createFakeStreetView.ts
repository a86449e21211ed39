import type { StreetView } from "@/services/StreetView";

/** Finds no panorama; a test that needs one replaces `findPanorama`. */
export function createFakeStreetView(): StreetView {
  return { findPanorama: async () => null };
}
