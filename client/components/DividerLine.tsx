import { StyleSheet, View } from "react-native";

import { useThemeTokens } from "./ThemeTokensProvider";

export function DividerLine() {
  const { colors } = useThemeTokens();
  return <View style={[styles.line, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
