import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ActionBar, AppText, useBottomInset, useThemeTokens } from "@/components";
import { spaceScale } from "@/constants";

import { useIsLandscapePhone } from "./useSheetViewport";

export const SIDE_PANEL_WIDTH = 250;

interface SheetPanelProps {
  title: string;
  detail: string;
  accessory?: ReactNode;
  /** Buttons, each with panelButtonStyle. */
  children: ReactNode;
}

export const panelButtonStyle = { flexGrow: 1, flexBasis: 130 } as const;

/** The controls below the grid, or beside it on a phone in landscape, where height is scarce. */
export function SheetPanel({ title, detail, accessory, children }: SheetPanelProps) {
  const isSidePanel = useIsLandscapePhone();
  const summary = (
    <View style={isSidePanel ? styles.stackedSummary : styles.summary}>
      <View accessible aria-live="polite" style={!isSidePanel && styles.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      {accessory}
    </View>
  );
  if (!isSidePanel) return <ActionBar above={summary}>{children}</ActionBar>;
  return (
    <>
      {summary}
      <View style={styles.stackedButtons}>{children}</View>
    </>
  );
}

export function SidePanel({ children }: { children: ReactNode }) {
  const { colors } = useThemeTokens();
  const paddingBottom = useBottomInset() + spaceScale.md;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[styles.side, { backgroundColor: colors.card, borderLeftColor: colors.divider }]}
      contentContainerStyle={[styles.sideContent, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  stackedSummary: { flexGrow: 1 },
  stackedButtons: { flexDirection: "row", flexWrap: "wrap", gap: spaceScale.sm },
  side: { width: SIDE_PANEL_WIDTH, flexGrow: 0, flexShrink: 0, borderLeftWidth: 1 },
  sideContent: { flexGrow: 1, padding: spaceScale.md, gap: spaceScale.sm },
});
