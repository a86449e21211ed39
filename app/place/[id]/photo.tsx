export { PhotoViewerScreen as default } from "@/screens/PhotoViewer/PhotoViewerScreen";
