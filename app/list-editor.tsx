export { ListEditorScreen as default } from "@/screens/ListEditor/ListEditorScreen";
