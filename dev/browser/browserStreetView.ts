import type { StreetView } from "@/services/StreetView";

export const browserStreetView: StreetView = {};
