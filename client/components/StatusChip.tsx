import { StyleSheet, View } from "react-native";

import { cornerRadii, spaceScale, type Tone } from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { useThemeTokens } from "./ThemeTokensProvider";

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Needed when label alone is unclear, such as a count beside an icon. */
  accessibilityLabel?: string;
  /** Set for labels with a unit, whose case is significant. */
  preservesCase?: boolean;
}

export function StatusChip({
  label,
  tone = "neutral",
  icon,
  accessibilityLabel,
  preservesCase = false,
}: StatusChipProps) {
  const { colors } = useThemeTokens();
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : "img"}
      accessibilityLabel={accessibilityLabel}
      style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {icon && <AppIcon name={icon} size={12} color={tone} />}
      <AppText
        variant="chip"
        color={tone}
        numberOfLines={1}
        style={preservesCase && styles.originalCase}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.xs,
    paddingHorizontal: 9,
    paddingVertical: spaceScale.xs,
    borderRadius: cornerRadii.pill,
  },
  originalCase: { textTransform: "none" },
});
