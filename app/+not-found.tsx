export { NotFoundScreen as default } from "@/screens/Root/NotFoundScreen";
