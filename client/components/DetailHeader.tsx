import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, controlSizes, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { DividerLine } from "./DividerLine";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { IconButton } from "./IconButton";
import { ProgressBar } from "./ProgressBar";
import { useThemeTokens } from "./ThemeTokensProvider";

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  leading?: "back" | "close";
  onLeadingPress(): void;
  actions?: ReactNode;
  /** From 0 to 1. */
  progress?: number;
  children?: ReactNode;
}

export function DetailHeader({
  title,
  subtitle,
  leading = "back",
  onLeadingPress,
  actions,
  progress,
  children,
}: DetailHeaderProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.card, paddingTop: insets.top }}>
      <FocusedStatusBar />
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View style={styles.titleRow}>
          <IconButton
            icon={leading === "back" ? "chevron-left" : "x"}
            size={26}
            accessibilityLabel={leading === "back" ? "Back" : "Close"}
            onPress={onLeadingPress}
          />
          <View style={styles.titles}>
            <AppText variant="cardTitle" role="heading" align="center" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="textMuted"
                align="center"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        {children ? <View style={styles.accessory}>{children}</View> : null}
      </View>
      {progress === undefined ? (
        <DividerLine />
      ) : (
        <ProgressBar progress={progress} accessibilityLabel="Progress" isFlush />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.xs,
    padding: spaceScale.xs,
  },
  titles: { flex: 1 },
  actions: {
    minWidth: controlSizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  accessory: { ...contentColumn, paddingBottom: spaceScale.sm, gap: spaceScale.xs },
});
