import { StyleSheet, View } from "react-native";

import { controlSizes, cornerRadii, type ColorName } from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

interface FilterPillProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  count?: number;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Defaults to the visible text. */
  accessibilityLabel?: string;
}

export function FilterPill({
  label,
  isSelected,
  onPress,
  count,
  icon,
  iconColor = "text",
  trailingIcon,
  accessibilityLabel,
}: FilterPillProps) {
  const { colors } = useThemeTokens();
  const text = count === undefined ? label : `${label} · ${count}`;
  const contentColor = isSelected ? "onPrimary" : "text";
  // A pill with a trailing icon opens a picker; any other pill is a toggle.
  const isToggle = trailingIcon === undefined;
  return (
    <SpringPressable
      role={isToggle ? "checkbox" : "button"}
      aria-checked={isToggle ? isSelected : undefined}
      accessibilityLabel={accessibilityLabel ?? text}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.card, borderColor: colors.divider },
        ]}
      >
        {icon && <AppIcon name={icon} size={15} color={isSelected ? contentColor : iconColor} />}
        <AppText variant="secondaryStrong" color={contentColor} numberOfLines={1}>
          {text}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: controlSizes.touchTarget, justifyContent: "center" },
  pill: {
    minHeight: controlSizes.pill,
    minWidth: controlSizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: cornerRadii.pill,
  },
});
