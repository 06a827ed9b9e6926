import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, spaceScale } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";
import { useToastClearance } from "./ToastProvider";
import { useBottomInset } from "./useBottomInset";

interface ActionBarProps {
  /** Laid out in a row. */
  children: ReactNode;
  above?: ReactNode;
}

export function ActionBar({ children, above }: ActionBarProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [barHeight, setBarHeight] = useState(0);
  useToastClearance(barHeight + tabBarHeight);
  return (
    <View
      onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(bottomInset, spaceScale.md),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.content}>
        {above}
        <View style={styles.row}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: spaceScale.md },
  content: { ...contentColumn, paddingHorizontal: spaceScale.lg, gap: spaceScale.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
});
