import { StyleSheet } from "react-native";

import { InlineNotice } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import type { ProjectSyncQueue } from "@/lib/database";
import { retryFailedItems } from "@/store/sync/queueThunks";

import { countQueueItems, listFailedItems } from "./queueRows";

interface RetryAllNoticeProps {
  queue: ProjectSyncQueue;
}

export function RetryAllNotice({ queue }: RetryAllNoticeProps) {
  const dispatchAndReport = useReportingDispatch();
  const failedIds = listFailedItems(queue).map(({ item }) => item.id);

  return (
    <InlineNotice
      tone="danger"
      title={`${formatCount(countQueueItems([queue]).failedCount, "change")} failed`}
      message="Still saved on this device."
      action={{
        label: "Retry all",
        accessibilityLabel: `Retry all in ${queue.project.name}`,
        onPress: () => dispatchAndReport(retryFailedItems(queue.project.id, failedIds)),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spaceScale.md } });
