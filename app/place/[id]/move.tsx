export { MovePinScreen as default } from "@/screens/MovePin/MovePinScreen";
