import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { brandPalette, contentColumn, controlSizes, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { OverlayWindow } from "./OverlayWindow";
import { NavyTokensProvider } from "./ThemeTokensProvider";

interface MediaOverlayProps {
  title: string;
  subtitle: string;
  onClose(): void;
  action?: ReactNode;
  /** Laid out in a row. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The black full-screen frame of the camera and the photo viewer. */
export function MediaOverlay({
  title,
  subtitle,
  onClose,
  action,
  footer,
  children,
}: MediaOverlayProps) {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <OverlayWindow accessibilityLabel={title} onRequestClose={onClose}>
      <NavyTokensProvider>
        <StatusBar style="light" />
        <View style={[styles.screen, safeAreaPadding]}>
          <View style={styles.header}>
            <IconButton
              icon="x"
              size={26}
              color="text"
              accessibilityLabel="Close"
              onPress={onClose}
            />
            <View style={styles.fill}>
              <AppText variant="cardTitle" role="heading" align="center" numberOfLines={1}>
                {title}
              </AppText>
              <AppText variant="caption" color="textMuted" align="center">
                {subtitle}
              </AppText>
            </View>
            <View style={styles.action}>{action}</View>
          </View>
          <View style={styles.media}>{children}</View>
          <View style={styles.footer}>{footer}</View>
        </View>
      </NavyTokensProvider>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brandPalette.black },
  header: { flexDirection: "row", alignItems: "center", padding: spaceScale.sm },
  fill: { flex: 1 },
  action: { width: controlSizes.touchTarget },
  media: { flex: 1, overflow: "hidden" },
  footer: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spaceScale.md,
    padding: spaceScale.lg,
  },
});
