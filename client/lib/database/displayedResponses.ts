import type { DisplayedResponse } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import { selectResponseCopies } from "./repositories/responseRepository";
import { selectSyncItems } from "./repositories/syncItemRepository";
import type { ResponseCopy, ResponsesByNodeId, ResponseSyncItem } from "./types";

function displayResponseCopy({ server_rev, ...copy }: ResponseCopy): DisplayedResponse {
  return { ...copy, base_rev: server_rev, sync_state: null };
}

/** Shows item over the response that it edits, in place, and returns the result. */
export function overlayResponseItem(
  responsesByNodeId: ResponsesByNodeId,
  item: ResponseSyncItem,
): DisplayedResponse {
  const responses = (responsesByNodeId[item.node_id] ??= {});
  const deficiency_number = responses[item.step_key]?.deficiency_number ?? null;
  const response = { ...item.payload, deficiency_number, sync_state: item.state };
  responses[item.step_key] = response;
  return response;
}

/** The result has an entry for each of nodeIds. */
export async function readResponses(
  sql: SqlConnection,
  projectId: string,
  nodeIds: readonly string[],
): Promise<ResponsesByNodeId> {
  const responsesByNodeId: ResponsesByNodeId = Object.fromEntries(nodeIds.map((id) => [id, {}]));
  for (const copy of await selectResponseCopies(sql, projectId, nodeIds)) {
    (responsesByNodeId[copy.node_id] ??= {})[copy.step_key] = displayResponseCopy(copy);
  }
  for (const item of await selectSyncItems(sql, "response", projectId, nodeIds)) {
    overlayResponseItem(responsesByNodeId, item);
  }
  return responsesByNodeId;
}

export function flattenResponses(responsesByNodeId: ResponsesByNodeId): DisplayedResponse[] {
  return Object.values(responsesByNodeId)
    .flatMap((responses) => Object.values(responses))
    .filter((response) => response !== undefined);
}
