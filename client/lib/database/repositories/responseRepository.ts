import type { SqlConnection } from "@/lib/device/adapters";

import type { ResponseKey, ResponseRecord } from "../types";
import { buildNodeCondition, runWithRows, selectIds, selectRecordSet } from "./jsonRows";

export interface OwnRevisionRange extends ResponseKey {
  first_rev: number;
  last_rev: number;
}

const UPSERT_COPIES = `
  INSERT INTO response_copies
  SELECT ?, value ->> 'node_id', value ->> 'step_key', value ->> 'server_rev', value
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET server_rev = excluded.server_rev, record = excluded.record`;

export function selectResponseRecords(
  sql: SqlConnection,
  projectId: string,
  nodeIds: readonly string[],
  stepKeys?: readonly string[],
): Promise<ResponseRecord[]> {
  return selectRecordSet(sql, "response_copies", buildNodeCondition(projectId, nodeIds, stepKeys));
}

/** An equal revision replaces the copy: the server's record supersedes an acknowledged edit. */
export function upsertServerResponses(
  sql: SqlConnection,
  projectId: string,
  records: readonly ResponseRecord[],
) {
  const statement = `${UPSERT_COPIES} WHERE excluded.server_rev >= server_rev`;
  return runWithRows(sql, statement, [projectId], records);
}

export function upsertAcknowledgedResponses(
  sql: SqlConnection,
  projectId: string,
  records: readonly ResponseRecord[],
) {
  const statement = `${UPSERT_COPIES} WHERE excluded.server_rev > server_rev`;
  return runWithRows(sql, statement, [projectId], records);
}

/** Nodes with a deficiency in a server copy or in an unsynced edit. */
export function selectDeficiencyNodeIds(sql: SqlConnection, projectId: string): Promise<string[]> {
  const query = `
    SELECT node_id AS id FROM response_copies
    WHERE project_id = ? AND record ->> 'deficiency_status' IS NOT NULL
    UNION
    SELECT node_id FROM sync_items
    WHERE project_id = ? AND entity = 'response' AND payload ->> 'deficiency_status' IS NOT NULL`;
  return selectIds(sql, query, [projectId, projectId]);
}

export function selectOwnRevisionRanges(
  sql: SqlConnection,
  projectId: string,
  nodeIds: readonly string[],
  stepKeys: readonly string[],
): Promise<OwnRevisionRange[]> {
  const condition = buildNodeCondition(projectId, nodeIds, stepKeys);
  return sql.getAll(
    `SELECT node_id, step_key, first_rev, last_rev FROM own_revision_ranges WHERE ${condition.sql}`,
    condition.parameters,
  );
}

/** Extends the stored range if the new one starts at its end, and otherwise replaces it. */
export function upsertOwnRevisionRanges(
  sql: SqlConnection,
  projectId: string,
  ranges: readonly OwnRevisionRange[],
) {
  const statement = `
    INSERT INTO own_revision_ranges
    SELECT ?, value ->> 'node_id', value ->> 'step_key', value ->> 'first_rev', value ->> 'last_rev'
    FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET
      first_rev = iif(excluded.first_rev = last_rev, first_rev, excluded.first_rev),
      last_rev = excluded.last_rev`;
  return runWithRows(sql, statement, [projectId], ranges);
}
