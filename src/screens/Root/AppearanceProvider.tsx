import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { useSetting } from "@/state/useSetting";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { THEMES } from "@/theme/themes";

/** Applies the Appearance setting to the theme, the status bar and the window behind the screens. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useSetting("appearance");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    void setBackgroundColorAsync(THEMES[colorScheme].colors.background);
  }, [colorScheme]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
