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
import { toRefusal, type PushRun } from "./pushRun";
import { startRequest } from "./startRequest";
import { sendPushItems, type PushItem, type PushReply } from "./syncRequests";

/** Set by a timeout, so that the next sync starts with smaller batches. */
const BATCH_LIMIT_KEY = "sync.batchLimit";

type RecordItem = SyncItemOf<"response" | "node">;

interface Batch {
  items: RecordItem[];
  /** items in the form of the request, built before the batch's turn comes. */
  pushItems: PushItem[];
  /** Items that are in conflict or failed, or that depend on a blocker. */
  heldItems: RecordItem[];
  /** The sequence of the last item that was taken or held back. */
  lastSequence: number;
}

interface AnsweredBatch {
  batch: Batch;
  reply: PushReply;
}

function createEmptyBatch(lastSequence: number): Batch {
  return { items: [], pushItems: [], heldItems: [], lastSequence };
}

/**
 * Takes the sendable items from the start of page. It stops before an item that must wait for the
 * result of previous, or of an item already taken. An add in the same batch is exempt: if it is
 * refused, so are its dependants.
 */
function chooseBatch(page: readonly RecordItem[], previous: Batch, blockers: BlockerSet): Batch {
  const batch = createEmptyBatch(previous.lastSequence);
  const awaited = new BlockerSet();
  const held = new BlockerSet();
  [...previous.items, ...previous.heldItems].forEach((item) => awaited.add(item));
  for (const item of page) {
    if (awaited.findBlocker(item)) break;
    const isSendable = item.state === "pending" || item.state === "sent";
    if (!isSendable || blockers.findBlocker(item) || held.findBlocker(item)) {
      batch.heldItems.push(item);
      held.add(item);
    } else {
      batch.items.push(item);
      batch.pushItems.push(toPushItem(item));
      if (item.entity === "response" || item.payload.action !== "add") awaited.add(item);
    }
    batch.lastSequence = item.sequence ?? 0;
  }
  return batch;
}

/**
 * Claims the batch after previous, whose results need not be recorded yet. State "sent" is
 * committed before the request, so that a retry reuses each id and payload.
 */
function claimBatch(run: PushRun, previous: Batch, size: number): Promise<Batch> {
  return run.context.database.transaction(async (sql) => {
    const page = await selectRecordItemPage(sql, run.projectId, previous.lastSequence, size);
    const batch = chooseBatch(page, previous, run.blockers);
    await updateSyncItemStates(sql, batch.items, "sent");
    return batch;
  });
}

function isEmpty(batch: Batch): boolean {
  return batch.items.length + batch.heldItems.length === 0;
}

/** Resolves to null if the server refused a request of several items as a whole. */
async function sendBatch(run: PushRun, { items, pushItems }: Batch): Promise<PushReply | null> {
  if (items.length === 0) return { results: [], users: [] };
  try {
    return await sendPushItems(run.context, run.deviceId, pushItems);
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

/**
 * Sends batches of at most batchLimit items, one request at a time. While a request is open, the
 * device records the previous batch and claims the next.
 */
async function sendBatches(
  run: PushRun,
  batchLimit: number,
  onRecorded: (itemCount: number) => void,
): Promise<void> {
  let batchSize = batchLimit;
  let recordedSequence = 0;
  let batch = await claimBatch(run, createEmptyBatch(recordedSequence), batchSize);
  let answered: AnsweredBatch | null = null;

  while (answered || !isEmpty(batch)) {
    const request = startRequest(() => sendBatch(run, batch));
    if (answered) {
      await recordPushReply(run, answered.reply);
      answered.batch.heldItems.forEach((item) => run.blockers.add(item));
      recordedSequence = answered.batch.lastSequence;
      onRecorded(answered.batch.items.length);
    }
    batchSize = Math.min(batchSize * 2, batchLimit);
    const nextBatch = await claimBatch(run, batch, batchSize);
    const reply = await request;
    answered = reply && !isEmpty(batch) ? { batch, reply } : null;
    if (reply) {
      batch = nextBatch;
    } else {
      batchSize = Math.ceil(batch.items.length / 2);
      batch = await claimBatch(run, createEmptyBatch(recordedSequence), batchSize);
    }
  }
}

/** Sends the response and node items in one pass, so each is refused at most once a sync. */
export async function pushRecords(run: PushRun): Promise<void> {
  const { database, listener } = run.context;
  const totalCount = await database.read((sql) => countSendableRecordItems(sql, run.projectId));
  if (totalCount === 0) return;
  const storedLimit = await getSetting<number>(database, BATCH_LIMIT_KEY);
  let completedCount = 0;

  function reportProgress(itemCount: number) {
    completedCount = Math.min(completedCount + itemCount, totalCount);
    listener.onProgress?.({ phase: "push", projectId: null, completedCount, totalCount });
  }

  reportProgress(0);
  await sendBatches(run, storedLimit ?? MAX_PUSH_BATCH_SIZE, reportProgress);
  if (storedLimit !== null) await removeSetting(database, BATCH_LIMIT_KEY);
}
