import { Stack, type NativeStackNavigationOptions } from "expo-router";
import type { ReactElement } from "react";

// The Sheet component draws its own backdrop over the screen below.
const SHEET: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};
const FULL_SCREEN: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  animation: "slide_from_bottom",
};

export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* This sheet dims nothing, so the whole screen can slide away. */}
      <Stack.Screen name="place/new" options={{ ...SHEET, animation: "slide_from_bottom" }} />
      <Stack.Screen name="place/[id]/edit" options={SHEET} />
      <Stack.Screen name="place/[id]/street-view" options={SHEET} />
      <Stack.Screen name="list-editor" options={SHEET} />
      <Stack.Screen name="place/[id]/move" options={FULL_SCREEN} />
      <Stack.Screen name="place/[id]/photo" options={{ ...FULL_SCREEN, animation: "fade" }} />
      <Stack.Screen name="import" options={FULL_SCREEN} />
      <Stack.Screen name="paywall" options={FULL_SCREEN} />
      {/* These open from the Paywall too, where iOS can show only another modal. */}
      <Stack.Screen name="terms" options={FULL_SCREEN} />
      <Stack.Screen name="privacy" options={FULL_SCREEN} />
    </Stack>
  );
}
