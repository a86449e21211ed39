export { PrivacyScreen as default } from "@/screens/Legal/PrivacyScreen";
