import type { SqlConnection } from "@/lib/device/adapters";

import type { NodeCopy } from "../types";
import { buildNodeCondition, runWithRows, selectRecordSet } from "./jsonRows";

export function selectNodeCopies(
  sql: SqlConnection,
  projectId: string,
  nodeIds?: readonly string[],
): Promise<NodeCopy[]> {
  return selectRecordSet(sql, "node_copies", buildNodeCondition(projectId, nodeIds));
}

/** An equal revision replaces the copy: a pull supersedes what an acknowledgement derived. */
export function upsertNodeCopies(
  sql: SqlConnection,
  projectId: string,
  nodes: readonly NodeCopy[],
) {
  const statement = `
    INSERT INTO node_copies
    SELECT ?, value ->> 'id', value ->> 'server_rev', value FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET server_rev = excluded.server_rev, record = excluded.record
    WHERE excluded.server_rev >= server_rev`;
  return runWithRows(sql, statement, [projectId], nodes);
}
