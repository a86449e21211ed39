import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { Appearance, useColorScheme } from "react-native";

import { useSetting } from "@/state/useSetting";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { THEMES } from "@/theme/themes";

// A navigator's own background shows at the corners of a screen during a transition.
const NAVIGATION_THEMES = {
  light: withBackground(DefaultTheme, THEMES.light.colors.background),
  dark: withBackground(DarkTheme, THEMES.dark.colors.background),
};

function withBackground(theme: typeof DefaultTheme, background: string): typeof DefaultTheme {
  return { ...theme, colors: { ...theme.colors, background } };
}

/** Applies the Appearance setting to the theme, the status bar, the navigators and the window. */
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
      <NavigationThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
        {children}
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
