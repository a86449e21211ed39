export { ListsScreen as default } from "@/screens/Lists/ListsScreen";
