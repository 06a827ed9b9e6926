import { StyleSheet, View } from "react-native";

import { AppButton, AppText, InlineNotice, ProgressBar } from "@/components";
import { controlSizes, spaceScale } from "@/constants";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import type { DeviceProject } from "@/lib/database";
import { selectDownload } from "@/store/sync/syncSlice";
import { startDownload } from "@/store/sync/syncThunks";

interface ProjectDownloadControlProps {
  project: DeviceProject;
}

export function ProjectDownloadControl({ project }: ProjectDownloadControlProps) {
  const dispatch = useAppDispatch();
  const download = useAppSelector((state) => selectDownload(state, project.id));
  const label = project.download_state === "partial" ? "Resume download" : "Download";

  if (download && !download.failure) {
    return (
      <View style={styles.progress}>
        <AppText variant="secondaryStrong" color="info">
          Downloading… {Math.round(download.progress * 100)}%
        </AppText>
        <ProgressBar
          progress={download.progress}
          accessibilityLabel={`Downloading ${project.name}`}
        />
      </View>
    );
  }

  return (
    <>
      {download?.failure && (
        <InlineNotice
          tone="danger"
          title="The download stopped"
          message={describeError(download.failure)}
        />
      )}
      <AppButton
        label={label}
        accessibilityLabel={`${label} ${project.name}`}
        icon="download"
        variant="tinted"
        size="compact"
        onPress={() => void dispatch(startDownload(project.id))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: controlSizes.touchTarget, justifyContent: "center", gap: spaceScale.sm },
});
