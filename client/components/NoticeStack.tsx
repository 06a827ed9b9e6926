import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spaceScale } from "@/constants";

/** Stacks the notices above a list. It takes no space while none of them renders. */
export function NoticeStack({ children }: { children: ReactNode }) {
  return (
    <View style={styles.stack}>
      {children}
      {/* An empty last child turns the gap into a bottom margin only when a notice is shown. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spaceScale.md } });
