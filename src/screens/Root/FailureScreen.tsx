import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { ErrorState } from "@/components/ErrorState";
import { translate } from "@/locales/translate";
import { ThemeProvider } from "@/theme/ThemeProvider";

import { useHideSplashScreen } from "./useHideSplashScreen";

interface FailureScreenProps {
  kind: "startupFailure" | "crash";
  onRetry(): void;
}

/** Depends on no provider, because any of them may be what failed. */
export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  useHideSplashScreen();
  return (
    <ThemeProvider colorScheme={useColorScheme() === "dark" ? "dark" : "light"}>
      <ErrorState
        title={translate(`shell.${kind}.title`)}
        message={translate(`shell.${kind}.message`)}
        onRetry={onRetry}
      />
    </ThemeProvider>
  );
}
