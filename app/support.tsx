export { SupportScreen as default } from "@/screens/Support/SupportScreen";
