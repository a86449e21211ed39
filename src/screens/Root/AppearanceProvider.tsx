import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { Appearance, useColorScheme } from "react-native";

import { useSetting } from "@/state/useSetting";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { THEMES } from "@/theme/themes";

/** Applies the Appearance setting to the theme, the status bar and the window behind the screens. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useSetting("appearance");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemScheme : appearance;

  // The keyboard and the system's pickers follow the native appearance, not the theme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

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
