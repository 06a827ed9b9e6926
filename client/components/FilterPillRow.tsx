import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spaceScale } from "@/constants";

export function FilterPillRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: spaceScale.lg, gap: spaceScale.sm },
});
