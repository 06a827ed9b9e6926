import { StyleSheet, View } from "react-native";

import { AppButton, InlineNotice } from "@/components";
import { spaceScale } from "@/constants";

import { useTestRunItem } from "../TestRunContext";

interface CameraDeniedNoticeProps {
  /** Omitted where the photo is not the step's answer. */
  onMarkNotApplicable?(): void;
}

export function CameraDeniedNotice({ onMarkNotApplicable }: CameraDeniedNoticeProps) {
  const { canAskAgain, requestAccess, openSettings } = useTestRunItem().cameraAccess;
  return (
    <>
      <InlineNotice
        tone="warning"
        icon="camera-off"
        title="Camera access is off"
        message="Turn it on in your phone’s settings to take photos."
        action={canAskAgain ? { label: "Allow", onPress: () => void requestAccess() } : undefined}
      />
      <View style={styles.buttons}>
        <AppButton
          variant="tinted"
          size="compact"
          label="Open settings"
          onPress={openSettings}
          isStretched
        />
        {onMarkNotApplicable && (
          <AppButton
            variant="neutral"
            size="compact"
            label="Mark N/A"
            onPress={onMarkNotApplicable}
            isStretched
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spaceScale.sm },
});
