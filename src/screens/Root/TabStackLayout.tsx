import { Stack } from "expo-router";
import type { ReactElement } from "react";

export function TabStackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
