export { CountryPlacesScreen as default } from "@/screens/CountryPlaces/CountryPlacesScreen";
