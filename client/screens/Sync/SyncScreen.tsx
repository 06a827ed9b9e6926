import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import {
  GradientHeader,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  SectionHeading,
  StatTile,
} from "@/components";
import { spaceScale } from "@/constants";
import { formatTimeWithDay } from "@/domain/timeFormat";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedDeviceQuery } from "@/hooks/useFocusedDeviceQuery";
import { describeError } from "@/lib/api/errorMessages";
import { selectLastSyncedAt } from "@/store/projects/projectsSlice";
import { loadSyncQueue } from "@/store/sync/queueThunks";

import { ConflictCard } from "./ConflictCard";
import { describeCounts } from "./describeSyncItems";
import { EmptyQueueMessage } from "./EmptyQueueMessage";
import { ProjectQueueStatus } from "./ProjectQueueStatus";
import { buildQueueRows, countQueueItems, type QueueRow } from "./queueRows";
import { RefusedItemCard } from "./RefusedItemCard";
import { RetryAllNotice } from "./RetryAllNotice";
import { SyncActionBar } from "./SyncActionBar";
import { SyncNotices } from "./SyncNotices";

function renderRow({ item: row }: ListRenderItemInfo<QueueRow>) {
  switch (row.type) {
    case "heading":
      return (
        <SectionHeading
          title={row.queue.project.name}
          detail={describeCounts(row.queue)}
          style={styles.row}
        />
      );
    case "retryAll":
      return <RetryAllNotice queue={row.queue} />;
    case "status":
      return <ProjectQueueStatus queue={row.queue} />;
    case "conflict":
      return (
        <View style={styles.row}>
          {/* The key keeps a recycled row from inheriting another conflict's selection. */}
          <ConflictCard key={row.key} conflict={row.conflict} />
        </View>
      );
    case "refused":
      return (
        <View style={styles.row}>
          <RefusedItemCard refused={row.refused} />
        </View>
      );
  }
}

export function SyncScreen() {
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const { data: queues, failure, reload } = useFocusedDeviceQuery(loadSyncQueue);
  const { pendingCount, conflictCount, failedCount } = countQueueItems(queues ?? []);

  const header = (
    <GradientHeader
      title="Sync"
      overline={lastSyncedAt ? `Last synced ${formatTimeWithDay(lastSyncedAt)}` : "Not synced yet"}
    >
      <View style={styles.tiles}>
        <StatTile label="Pending" value={queues ? pendingCount : "–"} valueColor="text" />
        <StatTile
          label={conflictCount === 1 ? "Conflict" : "Conflicts"}
          value={queues ? conflictCount : "–"}
          valueColor={conflictCount > 0 ? "warning" : "text"}
        />
        <StatTile
          label="Failed"
          value={queues ? failedCount : "–"}
          valueColor={failedCount > 0 ? "danger" : "text"}
        />
      </View>
    </GradientHeader>
  );

  function renderBody() {
    if (failure) {
      return (
        <RetryMessage
          title="Your changes didn’t load"
          message={describeError(failure)}
          onRetry={reload}
        />
      );
    }
    if (!queues) return <LoadingSkeleton accessibilityLabel="Loading changes" />;
    return (
      <FlashList
        data={buildQueueRows(queues)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={SyncNotices}
        ListEmptyComponent={EmptyQueueMessage}
      />
    );
  }

  return (
    <ScreenLayout header={header} footer={<SyncActionBar />}>
      {renderBody()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spaceScale.sm },
  list: { flexGrow: 1, paddingHorizontal: spaceScale.lg, paddingTop: spaceScale.lg },
  row: { paddingBottom: spaceScale.md },
});
