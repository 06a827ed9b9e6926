import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DISABLED_OPACITY, spaceScale, type Tone } from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { RowPressable } from "./RowPressable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn beside the title, which leaves the subtitle the full width. */
  titleChip?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;

  /** Muted text at the end of the row. */
  value?: string;
  /** Must not be a control if onPress is set, because screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true if onPress is set. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Defaults to title, subtitle and value. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleChip,
  icon,
  iconTone,

  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  disabled = false,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? "danger" : iconTone} />}
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? "danger" : "text"}
            numberOfLines={2}
            style={styles.titles}
          >
            {title}
          </AppText>
          {titleChip}
        </View>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="secondary"
          weight="semibold"
          color="textMuted"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <AppIcon name="chevron-right" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <RowPressable
      accessibilityLabel={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
    paddingHorizontal: spaceScale.lg,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  value: { maxWidth: "50%" },
  disabled: { opacity: DISABLED_OPACITY },
});
