export { SignInLinkScreen as default } from "@/screens/Sync/SignInLinkScreen";
