import { EMPTY_RESPONSE_CONTENT, type DisplayedResponse } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import { selectResponseRecords } from "./repositories/responseRepository";
import { selectSyncItems } from "./repositories/syncItemRepository";
import type { ResponseRecord, ResponsesByNodeId, ResponseSyncItem } from "./types";

/** Restores the omitted defaults field by field: spreading is much slower without a JIT. */
function displayFields(
  record: Omit<ResponseRecord, "server_rev">,
  baseRev: number | null,
): DisplayedResponse {
  const empty = EMPTY_RESPONSE_CONTENT;
  return {
    node_id: record.node_id,
    step_key: record.step_key,
    step_id: record.step_id,
    value_num: record.value_num ?? empty.value_num,
    value_text: record.value_text ?? empty.value_text,
    initial_num: record.initial_num ?? empty.initial_num,
    na: record.na ?? empty.na,
    na_reason: record.na_reason ?? empty.na_reason,
    note: record.note ?? empty.note,
    photo_ids: record.photo_ids ?? empty.photo_ids,
    deficiency_status: record.deficiency_status ?? empty.deficiency_status,
    deficiency_description: record.deficiency_description ?? empty.deficiency_description,
    deficiency_number: record.deficiency_number ?? null,
    entry_method: record.entry_method ?? "typed",
    entered_by: record.entered_by,
    entered_at: record.entered_at,
    base_rev: baseRev,
    sync_state: null,
  };
}

export function displayResponseRecord(record: ResponseRecord): DisplayedResponse {
  return displayFields(record, record.server_rev);
}

/** Shows item over the response that it edits, in place, and returns the result. */
export function overlayResponseItem(
  responsesByNodeId: ResponsesByNodeId,
  item: ResponseSyncItem,
): DisplayedResponse {
  const responses = (responsesByNodeId[item.node_id] ??= {});
  const response = displayFields(item.payload, item.payload.base_rev);
  response.deficiency_number = responses[item.step_key]?.deficiency_number ?? null;
  response.sync_state = item.state;
  responses[item.step_key] = response;
  return response;
}

/** The result has an entry for each of nodeIds. items are in sequence order. */
export function displayResponses(
  nodeIds: readonly string[],
  records: readonly ResponseRecord[],
  items: readonly ResponseSyncItem[],
): ResponsesByNodeId {
  const responsesByNodeId: ResponsesByNodeId = {};
  for (const nodeId of nodeIds) responsesByNodeId[nodeId] = {};
  for (const record of records) {
    (responsesByNodeId[record.node_id] ??= {})[record.step_key] = displayResponseRecord(record);
  }
  for (const item of items) overlayResponseItem(responsesByNodeId, item);
  return responsesByNodeId;
}

/** The result has an entry for each of nodeIds. Without stepKeys, it covers every step. */
export async function readResponses(
  sql: SqlConnection,
  projectId: string,
  nodeIds: readonly string[],
  stepKeys?: readonly string[],
): Promise<ResponsesByNodeId> {
  const records = await selectResponseRecords(sql, projectId, nodeIds, stepKeys);
  const items = await selectSyncItems(sql, "response", projectId, nodeIds, stepKeys);
  return displayResponses(nodeIds, records, items);
}

export function flattenResponses(responsesByNodeId: ResponsesByNodeId): DisplayedResponse[] {
  return Object.values(responsesByNodeId)
    .flatMap((responses) => Object.values(responses))
    .filter((response) => response !== undefined);
}
