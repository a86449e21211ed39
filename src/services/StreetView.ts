export type StreetView = object;
