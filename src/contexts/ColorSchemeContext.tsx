import { createContext, use } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { useColorScheme } from "react-native";

import { THEME_COLORS } from "@/constants/theme";
import type { ColorScheme, ThemeColors } from "@/constants/theme";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** Subscribes to the phone's colour scheme once, for every themed component. */
export function ColorSchemeProvider({ children }: PropsWithChildren): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

export function useColors(): ThemeColors {
  return THEME_COLORS[use(ColorSchemeContext)];
}
