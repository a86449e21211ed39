export { TermsScreen as default } from "@/screens/Legal/TermsScreen";
