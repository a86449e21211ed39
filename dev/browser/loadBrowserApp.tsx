import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import type { ComponentType } from "react";
import { Appearance, TextInput } from "react-native";

export async function loadApp(): Promise<ComponentType> {
  // The bottom sheet calls currentlyFocusedInput, which react-native-web has under its old name.
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;
  // A browser has no native appearance to override.
  Appearance.setColorScheme = () => undefined;

  // Skia binds to CanvasKit when it is first imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const [{ App }, { createBrowserServices }, { PreviewControls }] = await Promise.all([
    import("@/App"),
    import("./createBrowserServices"),
    import("./PreviewControls"),
  ]);

  const services = await createBrowserServices();
  return function BrowserApp() {
    return (
      <App services={services}>
        <PreviewControls />
      </App>
    );
  };
}
