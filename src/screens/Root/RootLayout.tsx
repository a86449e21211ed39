import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { SnackbarProvider } from "@/components/SnackbarProvider";
import { useTemporaryFileCleanUp } from "@/features/documents/useTemporaryFileCleanUp";
import { GeocodingProvider } from "@/features/geocoding/GeocodingProvider";
import { PhotosProvider } from "@/features/photos/PhotosProvider";
import { PremiumProvider } from "@/features/premium/PremiumProvider";
import { SyncProvider } from "@/features/sync/SyncProvider";

import { MigrationGate } from "../Migration/MigrationGate";
import { AppearanceProvider } from "./AppearanceProvider";
import { RootStack } from "./RootStack";
import { useHideSplashScreen } from "./useHideSplashScreen";

export function RootLayout(): ReactElement {
  useHideSplashScreen();
  useTemporaryFileCleanUp();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <SnackbarProvider>
            <MigrationGate>
              <PremiumProvider>
                <PhotosProvider>
                  <GeocodingProvider>
                    <SyncProvider>
                      <RootStack />
                    </SyncProvider>
                  </GeocodingProvider>
                </PhotosProvider>
              </PremiumProvider>
            </MigrationGate>
          </SnackbarProvider>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
