import { StyleSheet, View } from "react-native";

import { spaceScale, type Tone } from "@/constants";

import { AppButton, type AppButtonProps } from "./AppButton";
import type { IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

type MessageAction = Pick<AppButtonProps, "label" | "onPress" | "icon" | "isLoading" | "variant">;

interface EmptyListMessageProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: MessageAction;
  secondaryAction?: MessageAction;
  /** Takes only its own height, as an introduction to the content below it. */
  isInline?: boolean;
}

export function EmptyListMessage({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  isInline = false,
}: EmptyListMessageProps) {
  return (
    <View style={[styles.container, isInline && styles.inline]}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <AppButton {...action} />}
        {secondaryAction && <AppButton variant="link" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spaceScale.lg,
    paddingHorizontal: spaceScale.xl,
    paddingVertical: spaceScale.xxl,
  },
  inline: { flexGrow: 0, paddingTop: spaceScale.xl, paddingBottom: 0 },
  texts: { maxWidth: 340, gap: 6 },
  actions: { minWidth: 200, maxWidth: "100%", gap: spaceScale.xs, marginTop: spaceScale.xs },
});
