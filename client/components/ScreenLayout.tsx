import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

interface ScreenLayoutProps {
  /** A GradientHeader or DetailHeader, which covers the top inset and sets the status bar. */
  header: ReactNode;
  /** An ActionBar, which covers the bottom inset. */
  footer?: ReactNode;
  /** Lifts the tablet width limit, for grids. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function ScreenLayout({ header, footer, isFullWidth = false, children }: ScreenLayoutProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {header}
      <View
        style={[
          styles.fill,
          !isFullWidth && contentColumn,
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
