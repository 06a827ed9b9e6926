import { createContext, useContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { palette, type ThemeColors } from "@/constants";

type AppearanceSetting = "system" | "light" | "dark";

interface ThemeTokens {
  colors: ThemeColors;
  isDark: boolean;
}

const LIGHT_TOKENS: ThemeTokens = { colors: palette.light, isDark: false };
const DARK_TOKENS: ThemeTokens = { colors: palette.dark, isDark: true };
const NAVY_TOKENS: ThemeTokens = { colors: palette.navy, isDark: true };

const ThemeTokensContext = createContext(LIGHT_TOKENS);

interface ThemeTokensProviderProps {
  appearance: AppearanceSetting;
  children: ReactNode;
}

export function ThemeTokensProvider({ appearance, children }: ThemeTokensProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeTokensContext value={scheme === "dark" ? DARK_TOKENS : LIGHT_TOKENS}>
      {children}
    </ThemeTokensContext>
  );
}

/** Gives its descendants the colours for a navy or black background. */
export function NavyTokensProvider({ children }: { children: ReactNode }) {
  return <ThemeTokensContext value={NAVY_TOKENS}>{children}</ThemeTokensContext>;
}

export function useThemeTokens(): ThemeTokens {
  return useContext(ThemeTokensContext);
}
