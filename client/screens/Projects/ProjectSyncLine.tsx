import { StyleSheet, View } from "react-native";

import { AppIcon, AppText, type IconName } from "@/components";
import { spaceScale, type Tone } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { formatShortTime } from "@/domain/timeFormat";
import type { DeviceProject } from "@/lib/database";

interface ProjectSyncLineProps {
  project: DeviceProject;
}

function describeSyncState(project: DeviceProject): { text: string; icon: IconName; tone: Tone } {
  if (project.failed_count > 0) {
    const text = `${formatCount(project.failed_count, "change")} failed`;
    return { text, icon: "alert-circle", tone: "danger" };
  }
  if (project.conflict_count > 0) {
    const text = `${formatCount(project.conflict_count, "conflict")} to pick`;
    return { text, icon: "git-merge", tone: "warning" };
  }
  if (project.unsynced_count > 0) {
    const text = `${formatCount(project.unsynced_count, "change")} to sync`;
    return { text, icon: "upload-cloud", tone: "warning" };
  }
  return { text: "Up to date", icon: "check-circle", tone: "success" };
}

export function ProjectSyncLine({ project }: ProjectSyncLineProps) {
  const { text, icon, tone } = describeSyncState(project);

  return (
    <View style={styles.line}>
      <View style={styles.state}>
        <AppIcon name={icon} size={16} color={tone} />
        <AppText variant="secondaryStrong" color={tone}>
          {text}
        </AppText>
      </View>
      {project.last_synced_at && (
        <AppText variant="secondary" weight="semibold" color="textMuted">
          Synced {formatShortTime(project.last_synced_at)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spaceScale.md,
  },
  state: { flexDirection: "row", alignItems: "center", gap: 6 },
});
