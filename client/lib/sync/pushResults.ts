import { upsertServerResponses } from "@/lib/database/repositories/responseRepository";
import {
  deleteSyncItems,
  selectSyncItems,
  selectSyncItemsById,
  upsertSyncItems,
} from "@/lib/database/repositories/syncItemRepository";
import { upsertUserNames } from "@/lib/database/repositories/userRepository";
import { formatResponseKey, indexByResponseKey, listNodeIds } from "@/lib/database/syncItems";
import type { NodeSyncItem, ResponseSyncItem, SyncItem } from "@/lib/database/types";
import type { SqlConnection } from "@/lib/device/adapters";

import { acknowledgeNodes, acknowledgeResponses, type Acknowledgement } from "./acknowledgements";
import { countRefusal, type PushRun } from "./pushRun";
import type { PushReply, PushResult } from "./syncRequests";

interface AnsweredItem {
  item: SyncItem;
  result: PushResult;
}

async function recordAccepted(sql: SqlConnection, projectId: string, answers: AnsweredItem[]) {
  const responses: Acknowledgement<ResponseSyncItem>[] = [];
  const nodes: Acknowledgement<NodeSyncItem>[] = [];
  for (const { item, result } of answers) {
    if (result.status !== "ok") continue;
    const serverRev = result.server_rev ?? 0;
    const deficiencyNumber = result.deficiency_number ?? null;
    if (item.entity === "response") responses.push({ item, serverRev, deficiencyNumber });
    if (item.entity === "node") nodes.push({ item, serverRev, deficiencyNumber });
  }
  await acknowledgeResponses(sql, projectId, responses);
  await acknowledgeNodes(sql, projectId, nodes);
  return responses.length + nodes.length;
}

/** The ids of the response items for which a later edit is queued. */
async function selectSupersededIds(sql: SqlConnection, projectId: string, items: SyncItem[]) {
  const responseItems = items.filter((item) => item.entity === "response");
  const queued = await selectSyncItems(sql, "response", projectId, listNodeIds(responseItems));
  const latestItems = indexByResponseKey(queued);
  const isSuperseded = (item: ResponseSyncItem) =>
    latestItems.get(formatResponseKey(item))?.id !== item.id;
  return new Set(responseItems.filter(isSuperseded).map((item) => item.id));
}

function resolveRejectedItem(run: PushRun, { item, result }: AnsweredItem): SyncItem {
  if (result.status !== "error") {
    run.outcome.conflictCount += 1;
    return { ...item, state: "conflict", last_error: null };
  }
  // An item that failed because its node's add was refused was not itself refused.
  if (run.blockers.findBlocker(item)) return { ...item, state: "pending" };
  run.outcome.refusedCount += 1;
  return countRefusal(item, result.error);
}

async function recordRejected(
  sql: SqlConnection,
  run: PushRun,
  projectId: string,
  answers: AnsweredItem[],
) {
  if (answers.length === 0) return;
  const serverValues = answers.flatMap(({ result }) =>
    result.status === "conflict" ? result.server_value : [],
  );
  await upsertServerResponses(sql, projectId, serverValues);

  // A successor already has the item's base_rev, and is sent later in this pass.
  const items = answers.map(({ item }) => item);
  const supersededIds = await selectSupersededIds(sql, projectId, items);
  const supersededItems = items.filter(({ id }) => supersededIds.has(id));
  await deleteSyncItems(sql, supersededItems);

  const keptItems: SyncItem[] = [];
  for (const answer of answers.filter(({ item }) => !supersededIds.has(item.id))) {
    keptItems.push(resolveRejectedItem(run, answer));
    run.blockers.add(answer.item);
  }
  await upsertSyncItems(sql, keptItems);
}

/** Records the results of a batch of response and node items in one transaction. */
export async function recordPushReply(run: PushRun, reply: PushReply): Promise<void> {
  const { database, listener } = run.context;
  const resultsById = new Map(reply.results.map((result) => [result.id, result]));

  const recordedAnswers = await database.transaction(async (sql) => {
    await upsertUserNames(sql, reply.users);
    const answersByProjectId = new Map<string, AnsweredItem[]>();
    // Read again, because Discard can remove a sent item together with the item it depends on.
    for (const item of await selectSyncItemsById(sql, [...resultsById.keys()])) {
      const result = resultsById.get(item.id);
      const answers = answersByProjectId.get(item.project_id) ?? [];
      if (result) answers.push({ item, result });
      answersByProjectId.set(item.project_id, answers);
    }
    for (const [projectId, answers] of answersByProjectId) {
      const rejected = answers.filter(({ result }) => result.status !== "ok");
      run.outcome.acceptedCount += await recordAccepted(sql, projectId, answers);
      await recordRejected(sql, run, projectId, rejected);
    }
    return answersByProjectId;
  });
  for (const [projectId, answers] of recordedAnswers) {
    const responseItems = answers
      .map(({ item }) => item)
      .filter((item) => item.entity === "response");
    const hasTreeEdits = responseItems.length < answers.length;
    listener.onProjectChanged?.(projectId, hasTreeEdits ? undefined : listNodeIds(responseItems));
  }
}
