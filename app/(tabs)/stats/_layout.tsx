export { TabStackLayout as default } from "@/screens/Root/TabStackLayout";

export const unstable_settings = { anchor: "index" };
