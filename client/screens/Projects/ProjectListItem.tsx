import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  ActionMenuSheet,
  AppButton,
  AppIcon,
  AppText,
  CompletionRing,
  DividerLine,
  IconTile,
  ProjectStatusChip,
  SpringPressable,
  StatusChip,
  SurfaceCard,
  WorkTypeChip,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { DeviceProject } from "@/lib/database";
import { useAuthorProjectActions } from "@/screens/shared/project/useAuthorProjectActions";
import { startDownload } from "@/store/sync/syncThunks";

import { ProjectDownloadControl } from "./ProjectDownloadControl";
import { ProjectSyncLine } from "./ProjectSyncLine";

const RING_SIZE = 52;

interface ProjectListItemProps {
  project: DeviceProject;
}

export function ProjectListItem({ project }: ProjectListItemProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const authorActions = useAuthorProjectActions(project.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isAuthor = authorActions.length > 0;
  const isDownloaded = project.download_state === "downloaded";

  function handlePress() {
    if (isDownloaded) navigation.navigate("ProjectTree", { projectId: project.id });
    else if (isAuthor) setIsMenuVisible(true);
    else void dispatch(startDownload(project.id));
  }

  return (
    <SurfaceCard style={styles.card} testID={`project-${project.name}`}>
      <SpringPressable
        accessibilityLabel={project.name}
        onPress={handlePress}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          {isDownloaded ? (
            <CompletionRing
              size={RING_SIZE}
              showsPercent
              progress={project.complete_count / Math.max(project.item_count, 1)}
              accessibilityLabel={`${project.complete_count} of ${project.item_count} done`}
            />
          ) : (
            <IconTile icon="cloud" size={RING_SIZE} isRound />
          )}
          <View style={styles.fill}>
            <AppText variant="cardTitle" numberOfLines={2}>
              {project.name}
            </AppText>
            {project.site !== "" && (
              <View style={styles.site}>
                <AppIcon name="map-pin" size={13} />
                <AppText
                  variant="secondary"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {project.site}
                </AppText>
              </View>
            )}
          </View>
          {(isDownloaded || isAuthor) && (
            <AppIcon name={isDownloaded ? "chevron-right" : "more-horizontal"} />
          )}
        </View>
        <ProjectChipRow project={project} />
      </SpringPressable>

      {isAuthor && project.status === "submitted" && (
        <AppButton
          label="Review"
          accessibilityLabel={`Review ${project.name}`}
          icon="eye"
          size="compact"
          onPress={() => navigation.navigate("Review", { projectId: project.id })}
        />
      )}
      {isDownloaded ? (
        <>
          <DividerLine />
          <ProjectSyncLine project={project} />
        </>
      ) : (
        <ProjectDownloadControl project={project} />
      )}

      <ActionMenuSheet
        isVisible={isMenuVisible}
        title={project.name}
        subtitle="Download it to see and edit its equipment."
        actions={authorActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </SurfaceCard>
  );
}

function ProjectChipRow({ project }: ProjectListItemProps) {
  return (
    <View style={styles.chips}>
      <WorkTypeChip workType={project.work_type} />
      <ProjectStatusChip status={project.status} />
      {project.return_comment !== "" && project.status === "in_progress" && (
        <StatusChip label="Returned" tone="warning" icon="corner-up-left" />
      )}
      {project.is_submit_queued && <StatusChip label="Submit queued" tone="warning" icon="clock" />}
      {project.flagged_count > 0 && (
        <StatusChip label={`${project.flagged_count} flagged`} tone="danger" icon="flag" />
      )}
      {project.has_plan_update && <StatusChip label="Plan update available" tone="info" />}
      {!project.is_accessible && <StatusChip label="Unassigned" icon="user-minus" />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spaceScale.md },
  summary: { gap: spaceScale.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  fill: { flex: 1 },
  site: { flexDirection: "row", alignItems: "center", gap: spaceScale.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
