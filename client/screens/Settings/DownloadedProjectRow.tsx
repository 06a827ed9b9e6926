import { useNavigation } from "@react-navigation/native";

import { IconButton, ListRow, useConfirmation, useToast } from "@/components";
import { formatByteCount, formatCount } from "@/domain/countFormat";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useErrorToast } from "@/hooks/useErrorToast";
import type { DeviceProject } from "@/lib/database";
import { removeDownload } from "@/store/projects/projectThunks";

interface DownloadedProjectRowProps {
  project: DeviceProject;
  byteCount: number | undefined;
}

function describeSyncState(project: DeviceProject): string {
  if (project.unsynced_count > 0) return formatCount(project.unsynced_count, "unsynced change");
  return project.download_state === "downloaded" ? "Synced" : "Partly downloaded";
}

export function DownloadedProjectRow({ project, byteCount }: DownloadedProjectRowProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isBlocked = project.unsynced_count > 0;
  const sizePrefix = byteCount === undefined ? "" : `${formatByteCount(byteCount)} · `;

  async function confirmOpeningSync() {
    const isConfirmed = await confirm({
      title: "Sync before removing",
      message: `${project.name} has ${describeSyncState(project)}, which would be lost.`,
      confirmLabel: "Open Sync",
      icon: "upload-cloud",
    });
    if (isConfirmed) navigation.navigate("Tabs", { screen: "Sync" });
  }

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: "Remove from this device?",
      message: `The readings and photos of ${project.name} stay on the server. You need a connection to download it again.`,
      confirmLabel: "Remove",
      icon: "trash-2",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(removeDownload(project.id)).then(
      () => showToast({ message: "Removed from this device" }),
      showError,
    );
  }

  return (
    <ListRow
      title={project.name}
      subtitle={sizePrefix + describeSyncState(project)}
      icon={isBlocked ? "upload-cloud" : "briefcase"}
      iconTone={isBlocked ? "warning" : "neutral"}
      trailing={
        <IconButton
          icon={isBlocked ? "lock" : "trash-2"}
          size={20}
          color={isBlocked ? "textMuted" : "danger"}
          accessibilityLabel={`Remove ${project.name}`}
          onPress={isBlocked ? confirmOpeningSync : confirmAndRemove}
        />
      }
    />
  );
}
