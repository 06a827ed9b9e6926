import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { InlineNotice, ListRow, SurfaceCard } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import { describeErrorCode } from "@/lib/api/errorMessages";
import type { ProjectSyncQueue } from "@/lib/database";
import { cancelQueuedSubmit } from "@/store/projects/statusThunks";

import { countQueueItems } from "./queueRows";

interface ProjectQueueStatusProps {
  queue: ProjectSyncQueue;
}

/** A project's pending changes and its Submit. */
export function ProjectQueueStatus({ queue }: ProjectQueueStatusProps) {
  const navigation = useNavigation();
  const dispatchAndReport = useReportingDispatch();
  const { project } = queue;
  const projectId = project.id;
  const isSubmitBlocked = project.conflict_count + project.failed_count > 0;
  const waitingCount = countQueueItems([queue]).pendingCount - (project.is_submit_queued ? 1 : 0);

  return (
    <View>
      {!project.is_accessible && (
        <InlineNotice
          tone="warning"
          icon="user-minus"
          title="You are no longer assigned"
          message="The project leaves this device once these changes are synced."
          style={styles.block}
        />
      )}
      {waitingCount > 0 && (
        <SurfaceCard isFlush style={styles.block}>
          <ListRow
            icon="upload-cloud"
            iconTone="warning"
            title={`${formatCount(waitingCount, "change")} to sync`}
            subtitle="Saved on this device."
          />
        </SurfaceCard>
      )}
      {project.is_submit_queued && (
        <InlineNotice
          icon="send"
          title="Submit queued"
          message={
            isSubmitBlocked
              ? "It goes out once the changes above are settled."
              : "It goes out at the next sync."
          }
          action={{
            label: "Cancel",
            accessibilityLabel: `Cancel Submit of ${project.name}`,
            onPress: () => dispatchAndReport(cancelQueuedSubmit(projectId)),
          }}
          style={styles.block}
        />
      )}
      {project.submit_refusal && (
        <InlineNotice
          tone="danger"
          title="Not submitted"
          message={describeErrorCode(project.submit_refusal.code)}
          action={{
            label: "Open",
            accessibilityLabel: `Open ${project.name}`,
            onPress: () =>
              navigation.navigate(project.has_plan_update ? "PlanUpdate" : "ProjectTree", {
                projectId,
              }),
          }}
          style={styles.block}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { marginBottom: spaceScale.md } });
