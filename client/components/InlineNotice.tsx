import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii, spaceScale, type Tone } from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";
import { useThemeTokens } from "./ThemeTokensProvider";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  info: "info",
  success: "check-circle",
  progress: "clock",
  warning: "alert-triangle",
  danger: "alert-circle",
};

interface InlineNoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void; accessibilityLabel?: string };
  style?: StyleProp<ViewStyle>;
}

export function InlineNotice({
  title,
  message,
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: InlineNoticeProps) {
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <AppIcon name={icon} size={18} color={tone} />
      <View accessible role={tone === "danger" ? "alert" : "status"} style={styles.texts}>
        {title ? (
          <AppText variant="secondaryStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText
            variant="secondary"
            weight={title ? "regular" : "semibold"}
            color={title ? "text" : tone}
          >
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <SpringPressable
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="secondaryStrong" weight="extrabold" color={tone} align="right">
            {action.label}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: cornerRadii.input,
  },
  texts: { flex: 1, paddingVertical: spaceScale.md },
  action: {
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    maxWidth: "35%",
    justifyContent: "center",
  },
});
