import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { brandPalette } from "@/constants";

import { NavyTokensProvider } from "./ThemeTokensProvider";

interface NavyGradientProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function NavyGradient({ children, style }: NavyGradientProps) {
  return (
    <LinearGradient
      colors={[brandPalette.navy, brandPalette.navyLight]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={style}
    >
      <NavyTokensProvider>{children}</NavyTokensProvider>
    </LinearGradient>
  );
}
