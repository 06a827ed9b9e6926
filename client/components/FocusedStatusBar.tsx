import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

import { useThemeTokens } from "./ThemeTokensProvider";

/** Unfocused screens stay mounted, so only the focused one may set the status bar style. */
export function FocusedStatusBar() {
  const { isDark } = useThemeTokens();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={isDark ? "light" : "dark"} /> : null;
}
