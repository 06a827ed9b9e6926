import { ScrollView, StyleSheet, View } from "react-native";

import { cornerRadii, spaceScale } from "@/constants";

import { AppButton } from "./AppButton";
import type { IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { OverlayScrim } from "./OverlayScrim";
import { OverlayWindow } from "./OverlayWindow";
import { useThemeTokens } from "./ThemeTokensProvider";

export interface ConfirmationOptions {
  title: string;
  message: string;
  /** Listed below the message, for naming what is affected. */
  details?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  title,
  message,
  details = [],
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  icon = isDestructive ? "alert-triangle" : "help-circle",
  onAnswer,
}: ConfirmationDialogProps) {
  const { colors } = useThemeTokens();
  const handleCancel = () => onAnswer(false);
  return (
    <OverlayWindow accessibilityLabel={title} onRequestClose={handleCancel}>
      <OverlayScrim onPress={handleCancel} />
      <View style={styles.container}>
        <View
          testID="confirmation-dialog"
          style={[styles.dialog, { backgroundColor: colors.card }]}
        >
          <ScrollView style={styles.body} contentContainerStyle={styles.bodyContent}>
            <IconTile icon={icon} tone={isDestructive ? "danger" : "info"} size={52} isRound />
            <AppText variant="heading" role="heading" align="center">
              {title}
            </AppText>
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
            {details.length > 0 && (
              <View style={[styles.details, { backgroundColor: colors.mutedFill }]}>
                {details.map((detail, index) => (
                  <AppText key={index} variant="secondary" weight="semibold">
                    {detail}
                  </AppText>
                ))}
              </View>
            )}
          </ScrollView>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => onAnswer(true)}
          />
          <AppButton label={cancelLabel} variant="neutral" onPress={handleCancel} />
        </View>
      </View>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spaceScale.xl,
    pointerEvents: "box-none",
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "90%",
    padding: spaceScale.xl,
    gap: spaceScale.sm,
    borderRadius: cornerRadii.sheet,
  },
  body: { flexGrow: 0, marginBottom: spaceScale.md },
  bodyContent: { alignItems: "center", gap: spaceScale.sm },
  details: {
    alignSelf: "stretch",
    marginTop: spaceScale.xs,
    padding: spaceScale.md,
    gap: spaceScale.xs,
    borderRadius: cornerRadii.tile,
  },
});
