import type { ProjectSyncQueue, RefusedSyncItem, ResponseConflict } from "@/lib/database";

export type QueueRow = { key: string } & (
  | { type: "heading" | "retryAll" | "status"; queue: ProjectSyncQueue }
  | { type: "conflict"; conflict: ResponseConflict }
  | { type: "refused"; refused: RefusedSyncItem }
);

interface QueueCounts {
  pendingCount: number;
  conflictCount: number;
  failedCount: number;
}

export function listFailedItems(queue: ProjectSyncQueue): RefusedSyncItem[] {
  return queue.refusedItems.filter(({ item }) => item.state === "failed");
}

/** The dependants of a failed item count as failed with it. */
export function countQueueItems(queues: readonly ProjectSyncQueue[]): QueueCounts {
  const counts = { pendingCount: 0, conflictCount: 0, failedCount: 0 };
  for (const queue of queues) {
    const { unsynced_count, conflict_count } = queue.project;
    const failedCount = listFailedItems(queue).reduce(
      (sum, item) => sum + 1 + item.dependantCount,
      0,
    );
    counts.conflictCount += conflict_count;
    counts.failedCount += failedCount;
    counts.pendingCount += Math.max(unsynced_count - conflict_count - failedCount, 0);
  }
  return counts;
}

/** Within a project, conflicts and refused items come before the pending count. */
export function buildQueueRows(queues: readonly ProjectSyncQueue[]): QueueRow[] {
  return queues.flatMap((queue): QueueRow[] => [
    { type: "heading", key: `heading:${queue.project.id}`, queue },
    ...queue.conflicts.map((conflict): QueueRow => {
      // The key includes server_rev, so that a newer server revision resets the card's selection.
      const key = `${conflict.item.id}:${conflict.serverCopy.server_rev}`;
      return { type: "conflict", key, conflict };
    }),
    ...(listFailedItems(queue).length > 1
      ? [{ type: "retryAll", key: `retryAll:${queue.project.id}`, queue } as const]
      : []),
    ...queue.refusedItems.map((refused): QueueRow => ({
      type: "refused",
      key: refused.item.id,
      refused,
    })),
    { type: "status", key: `status:${queue.project.id}`, queue },
  ]);
}
