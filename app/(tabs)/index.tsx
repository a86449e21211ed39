export { MapScreen as default } from "@/screens/Map/MapScreen";
