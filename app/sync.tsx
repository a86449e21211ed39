export { SyncScreen as default } from "@/screens/Sync/SyncScreen";
