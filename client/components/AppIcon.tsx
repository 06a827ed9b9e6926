import Feather from "@expo/vector-icons/Feather";

import type { ColorName } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

export type IconName = keyof typeof Feather.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: hidden from screen readers, so the enclosing control carries the label. */
export function AppIcon({ name, size = 20, color = "textMuted" }: AppIconProps) {
  const { colors } = useThemeTokens();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
