export { TabsLayout as default } from "@/screens/Root/TabsLayout";
