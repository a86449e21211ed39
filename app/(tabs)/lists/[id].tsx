export { ListPlacesScreen as default } from "@/screens/ListPlaces/ListPlacesScreen";
