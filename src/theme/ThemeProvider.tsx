import { createContext, type ReactElement, type ReactNode } from "react";

import { type ColorScheme, type Theme, THEMES } from "./themes";

export const ThemeContext = createContext<Theme>(THEMES.light);

type ThemeProviderProps = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}
