export { PhotoImportScreen as default } from "@/screens/PhotoImport/PhotoImportScreen";
