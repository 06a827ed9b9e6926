import { StyleSheet, View } from "react-native";

import { AppIcon, AppText, DeviationText, SpringPressable, useThemeTokens } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { formatNumber } from "@/domain/numberFormat";
import { formatDateTime } from "@/domain/timeFormat";
import { evaluateReading, getDesignValue } from "@/domain/tolerance";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { ConflictSide, ResponseConflict } from "@/lib/database";

import { describeDetails, describeValue } from "./describeSyncItems";

const SIDE_LABELS: Record<ConflictSide, string> = {
  device: "This device",
  server: "On the server",
};

interface ConflictVersionProps {
  conflict: ResponseConflict;
  side: ConflictSide;
  isSelected: boolean;
  isStacked: boolean;
  onSelect(): void;
}

export function ConflictVersion({
  conflict,
  side,
  isSelected,
  isStacked,
  onSelect,
}: ConflictVersionProps) {
  const { colors } = useThemeTokens();
  const locale = useNumberLocale();
  const { item, serverCopy, serverUserName, node, step } = conflict;
  const response = side === "device" ? item.payload : serverCopy;
  const userName = response.entered_by === item.payload.entered_by ? "You" : serverUserName;
  const byline = [userName ?? "A teammate", formatDateTime(response.entered_at)];
  const value =
    describeValue(response, step, locale) ?? (step?.input === "photo" ? null : "No value");
  const details = describeDetails(response, step, locale);
  const reading = step?.input === "number" && !response.na ? response.value_num : null;

  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[SIDE_LABELS[side], value, ...details, ...byline]
        .filter(Boolean)
        .join(", ")}
      onPress={onSelect}
      style={[
        styles.version,
        !isStacked && styles.column,
        isSelected
          ? { borderColor: colors.primary, backgroundColor: colors.infoTint }
          : { borderColor: colors.divider },
      ]}
    >
      <View style={styles.titleRow}>
        <AppText variant="caption" weight="bold" color="textMuted" style={styles.sideLabel}>
          {SIDE_LABELS[side]}
        </AppText>
        <AppIcon
          name={isSelected ? "check-circle" : "circle"}
          color={isSelected ? "info" : "textMuted"}
        />
      </View>
      {step && reading !== null ? (
        <>
          <AppText variant="figure">
            {formatNumber(reading, locale)}{" "}
            <AppText variant="secondary" color="textMuted">
              {step.unit}
            </AppText>
          </AppText>
          <DeviationText
            evaluation={evaluateReading(
              step,
              reading,
              getDesignValue(step, node?.design_values ?? {}),
            )}
            locale={locale}
            unit={step.unit}
            variant="secondaryStrong"
          />
        </>
      ) : (
        value !== null && <AppText variant="bodyStrong">{value}</AppText>
      )}
      {details.map((detail) => (
        <AppText key={detail} variant="secondary">
          {detail}
        </AppText>
      ))}
      <AppText variant="caption" color="textMuted" style={styles.byline}>
        {byline.join(isStacked ? ", " : "\n")}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  version: {
    padding: spaceScale.md,
    gap: spaceScale.xxs,
    borderWidth: 2,
    borderRadius: cornerRadii.input,
  },
  column: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  sideLabel: { flexShrink: 1 },
  byline: { marginTop: "auto", paddingTop: spaceScale.xxs },
});
