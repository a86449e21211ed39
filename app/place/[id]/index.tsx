export { PlaceDetailScreen as default } from "@/screens/PlaceDetail/PlaceDetailScreen";
