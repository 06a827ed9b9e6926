import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import {
  controlSizes,
  cornerRadii,
  DISABLED_OPACITY,
  spaceScale,
  type ColorName,
} from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

const VARIANT_COLORS = {
  primary: { fill: "primary", content: "onPrimary" },
  tinted: { fill: "infoTint", content: "info" },
  neutral: { fill: "mutedFill", content: "text" },
  danger: { fill: "dangerFill", content: "onPrimary" },
  dangerTinted: { fill: "dangerTint", content: "danger" },
  link: { fill: null, content: "info" },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface AppButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "regular" | "compact";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Takes the free width of its row, such as an ActionBar or a sheet's footer. */
  isStretched?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Defaults to label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isStretched = false,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps) {
  const { colors } = useThemeTokens();
  const { fill, content } = VARIANT_COLORS[variant];
  const isCompact = size === "compact";
  const iconSize = isCompact ? 16 : 18;
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isStretched && styles.stretched,
        fill ? { backgroundColor: colors[fill] } : styles.link,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {!isLoading && icon && <AppIcon name={icon} size={iconSize} color={content} />}
      <AppText
        variant={isCompact ? "secondaryStrong" : "bodyStrong"}
        color={content}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} size={iconSize} color={content} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spaceScale.sm,
    paddingHorizontal: spaceScale.lg,
    borderRadius: cornerRadii.button,
  },
  compact: { minHeight: controlSizes.touchTarget, gap: 6, borderRadius: cornerRadii.input },
  stretched: { flex: 1 },
  link: { minWidth: controlSizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
