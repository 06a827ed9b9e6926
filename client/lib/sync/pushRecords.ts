import { MAX_PUSH_BATCH_SIZE } from "@/domain/limits";
import { ApiError } from "@/lib/api/apiError";
import {
  countSendableRecordItems,
  selectRecordItemPage,
  updateSyncItemStates,
} from "@/lib/database/repositories/syncItemRepository";
import { getSetting, removeSetting, saveSetting } from "@/lib/database/settings";
import { BlockerSet } from "@/lib/database/syncDependencies";
import type { SyncItemOf } from "@/lib/database/types";

import { toPushItem } from "./pushItems";
import { recordPushReply } from "./pushResults";
import { type PushRun, toRefusal } from "./pushRun";
import { type PushReply, sendPushItems } from "./syncRequests";

/** Set by a timeout, so that the next sync starts with smaller batches. */
const BATCH_LIMIT_KEY = "sync.batchLimit";

type RecordItem = SyncItemOf<"response" | "node">;

interface Batch {
  items: RecordItem[];
  /** Items that are in conflict or failed, or that depend on a blocker. */
  heldItems: RecordItem[];
  /** The sequence of the last item that was taken or held back. */
  lastSequence: number;
}

/**
 * Takes the sendable items from the start of page. It stops before an item that must wait for the
 * result of one already taken. An add is exempt: if it is refused, so are its dependants.
 */
function chooseBatch(page: readonly RecordItem[], blockers: BlockerSet): Batch {
  const batch: Batch = { items: [], heldItems: [], lastSequence: 0 };
  const taken = new BlockerSet();
  const held = new BlockerSet();
  for (const item of page) {
    if (taken.findBlocker(item)) break;
    const isSendable = item.state === "pending" || item.state === "sent";
    if (!isSendable || blockers.findBlocker(item) || held.findBlocker(item)) {
      batch.heldItems.push(item);
      held.add(item);
    } else {
      batch.items.push(item);
      if (item.entity === "response" || item.payload.action !== "add") taken.add(item);
    }
    batch.lastSequence = item.sequence ?? 0;
  }
  return batch;
}

/** State "sent" is committed before the request, so that a retry reuses each id and payload. */
function claimBatch(run: PushRun, afterSequence: number, size: number): Promise<Batch | null> {
  return run.context.database.transaction(async (sql) => {
    const page = await selectRecordItemPage(sql, run.projectId, afterSequence, size);
    if (page.length === 0) return null;
    const batch = chooseBatch(page, run.blockers);
    await updateSyncItemStates(sql, batch.items, "sent");
    return batch;
  });
}

/** Resolves to null if the server refused a request of several items as a whole. */
async function sendBatch(run: PushRun, items: RecordItem[]): Promise<PushReply | null> {
  if (items.length === 0) return { results: [], users: [] };
  try {
    return await sendPushItems(run.context, run.deviceId, items.map(toPushItem));
  } catch (error) {
    if (error instanceof ApiError && error.kind === "timeout") {
      await saveSetting(run.context.database, BATCH_LIMIT_KEY, Math.ceil(items.length / 2));
    }
    const refusal = toRefusal(error);
    if (!refusal) throw error;
    if (items.length > 1) return null;
    return { results: items.map(({ id }) => ({ id, status: "error", error: refusal })), users: [] };
  }
}

/** Sends the response and node items in one pass, so each is refused at most once a sync. */
export async function pushRecords(run: PushRun): Promise<void> {
  const { database, listener } = run.context;
  const totalCount = await database.read((sql) => countSendableRecordItems(sql, run.projectId));
  if (totalCount === 0) return;
  const storedLimit = await getSetting<number>(database, BATCH_LIMIT_KEY);
  const batchLimit = storedLimit ?? MAX_PUSH_BATCH_SIZE;
  let batchSize = batchLimit;
  let afterSequence = 0;
  let completedCount = 0;

  for (;;) {
    listener.onProgress?.({ phase: "push", projectId: null, completedCount, totalCount });
    const batch = await claimBatch(run, afterSequence, batchSize);
    if (!batch) break;
    const reply = await sendBatch(run, batch.items);
    if (!reply) {
      batchSize = Math.ceil(batch.items.length / 2);
      continue;
    }
    await recordPushReply(run, reply);
    batch.heldItems.forEach((item) => run.blockers.add(item));
    afterSequence = batch.lastSequence;
    batchSize = Math.min(batchSize * 2, batchLimit);
    completedCount = Math.min(completedCount + batch.items.length, totalCount);
  }
  if (storedLimit !== null) await removeSetting(database, BATCH_LIMIT_KEY);
}
