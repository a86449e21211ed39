export { EditPlaceScreen as default } from "@/screens/PlaceSheet/EditPlaceScreen";
