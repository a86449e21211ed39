export { StreetViewScreen as default } from "@/screens/StreetView/StreetViewScreen";
