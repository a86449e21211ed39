import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

/** Hides the splash screen once the calling component has rendered, so no blank frame shows. */
export function useHideSplashScreen(): void {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
}
