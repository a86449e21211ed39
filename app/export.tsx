export { ExportScreen as default } from "@/screens/Export/ExportScreen";
