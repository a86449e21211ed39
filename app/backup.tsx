export { BackupScreen as default } from "@/screens/Backup/BackupScreen";
