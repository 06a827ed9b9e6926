import type { ItemProgress } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import type { ProgressByNodeId } from "../types";
import { buildNodeCondition, JSONB_ROWS, runWithRows, selectIds, selectRecords } from "./jsonRows";

export async function selectProgress(
  sql: SqlConnection,
  projectId: string,
  nodeIds?: readonly string[],
): Promise<ProgressByNodeId> {
  const condition = buildNodeCondition(projectId, nodeIds);
  const query = `
    SELECT '{' || coalesce(group_concat(json_quote(node_id) || ':' || record), '') || '}' AS record
    FROM node_progress WHERE ${condition.sql}`;
  const [progress = {}] = await selectRecords<ProgressByNodeId>(sql, query, condition.parameters);
  return progress;
}

export function selectProgressNodeIds(
  sql: SqlConnection,
  projectId: string,
  nodeIds?: readonly string[],
): Promise<string[]> {
  const condition = buildNodeCondition(projectId, nodeIds);
  const query = `SELECT node_id AS id FROM node_progress WHERE ${condition.sql}`;
  return selectIds(sql, query, condition.parameters);
}

export function upsertProgress(
  sql: SqlConnection,
  projectId: string,
  entries: readonly (readonly [nodeId: string, progress: ItemProgress])[],
) {
  const statement = `
    INSERT INTO node_progress
    SELECT
      ?, value ->> '$[0]', value ->> '$[1].isComplete', value ->> '$[1].flaggedCount' > 0,
      value ->> '$[1].openDeficiencyCount', value -> '$[1]'
    FROM ${JSONB_ROWS} WHERE true
    ON CONFLICT DO UPDATE SET
      is_complete = excluded.is_complete,
      is_flagged = excluded.is_flagged,
      open_deficiency_count = excluded.open_deficiency_count,
      record = excluded.record`;
  return runWithRows(sql, statement, [projectId], entries);
}

export function deleteProgress(sql: SqlConnection, projectId: string, nodeIds: readonly string[]) {
  const statement = `
    DELETE FROM node_progress WHERE project_id = ? AND node_id IN (SELECT value FROM json_each(?))`;
  return runWithRows(sql, statement, [projectId], nodeIds);
}
