import { Text, type TextProps } from "react-native";

import {
  fontFamilies,
  MAX_FONT_SCALE,
  textStyles,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useThemeTokens();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
