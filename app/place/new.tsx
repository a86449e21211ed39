export { NewPlaceScreen as default } from "@/screens/PlaceSheet/NewPlaceScreen";
