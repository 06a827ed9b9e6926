import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { NavyGradient } from "./NavyGradient";

interface GradientHeaderProps {
  title: string;
  /** The line above the title. */
  overline?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({ title, overline, trailing, children }: GradientHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <NavyGradient
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <FocusedStatusBar />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            {overline ? (
              <AppText variant="secondary" weight="semibold" color="textMuted" numberOfLines={1}>
                {overline}
              </AppText>
            ) : null}
            <AppText variant="title" role="heading" numberOfLines={1}>
              {title}
            </AppText>
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: spaceScale.lg, gap: spaceScale.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  titles: { flex: 1 },
});
