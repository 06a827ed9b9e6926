import type { SyncItemState } from "@/domain/entities";
import type { SqlConnection, SqlValue } from "@/lib/device/adapters";

import type { SyncEntity, SyncItem, SyncItemOf } from "../types";
import { buildNodeCondition, JSONB_ROWS, runWithRows, selectIds, selectRecords } from "./jsonRows";

/** Its parameter is a project id, or null for every project. */
const PROJECT_CONDITION = "project_id = coalesce(?, project_id)";
const ID_CONDITION = "id IN (SELECT value FROM json_each(?))";

function selectWhere<Item extends SyncItem>(
  sql: SqlConnection,
  condition: string,
  parameters: SqlValue[],
  limit = -1,
): Promise<Item[]> {
  const query = `
    SELECT json_object(
      'sequence', sequence, 'id', id, 'project_id', project_id, 'entity', entity,
      'node_id', node_id, 'step_key', step_key, 'payload', json(payload), 'state', state,
      'attempts', attempts, 'last_error', json(last_error)
    ) AS record
    FROM sync_items WHERE ${condition} ORDER BY sequence LIMIT ?`;
  return selectRecords(sql, query, [...parameters, limit]);
}

export function selectSyncItems<Entity extends SyncEntity>(
  sql: SqlConnection,
  entity: Entity,
  projectId: string,
  nodeIds?: readonly string[],
  stepKeys?: readonly string[],
): Promise<SyncItemOf<Entity>[]> {
  const condition = buildNodeCondition(projectId, nodeIds, stepKeys);
  return selectWhere(sql, `entity = ? AND ${condition.sql}`, [entity, ...condition.parameters]);
}

export function selectProjectSyncItems(sql: SqlConnection, projectId: string) {
  return selectWhere<SyncItem>(sql, "project_id = ?", [projectId]);
}

export function selectSyncItemsById(sql: SqlConnection, itemIds: readonly string[]) {
  return selectWhere<SyncItem>(sql, ID_CONDITION, [JSON.stringify(itemIds)]);
}

/** Response and node items after afterSequence, of projectId or of all projects if it is null. */
export function selectRecordItemPage(
  sql: SqlConnection,
  projectId: string | null,
  afterSequence: number,
  limit: number,
) {
  const condition = `sequence > ? AND entity IN ('response', 'node') AND ${PROJECT_CONDITION}`;
  return selectWhere<SyncItemOf<"response" | "node">>(
    sql,
    condition,
    [afterSequence, projectId],
    limit,
  );
}

export async function countSendableRecordItems(sql: SqlConnection, projectId: string | null) {
  const [row] = await sql.getAll<{ count: number }>(
    `SELECT count(*) AS count FROM sync_items
     WHERE entity IN ('response', 'node') AND state IN ('pending', 'sent') AND ${PROJECT_CONDITION}`,
    [projectId],
  );
  return row?.count ?? 0;
}

/** Pending photos, except those that wait for their response to be accepted. */
export function selectUploadablePhotoItems(sql: SqlConnection, projectId: string | null) {
  const condition = `
    entity = 'photo' AND state = 'pending' AND ${PROJECT_CONDITION} AND (
      payload ->> 'is_referenced' OR NOT EXISTS (
        SELECT 1 FROM sync_items AS response
        WHERE (response.project_id, response.entity, response.node_id, response.step_key)
          = (sync_items.project_id, 'response', sync_items.node_id, sync_items.step_key)
      )
    )`;
  return selectWhere<SyncItemOf<"photo">>(sql, condition, [projectId]);
}

/** Submit items that are the only unsynced item of their project. */
export function selectSendableSubmitItems(sql: SqlConnection, projectId: string | null) {
  const condition = `
    entity = 'submit' AND ${PROJECT_CONDITION}
    AND project_id IN (SELECT id FROM projects WHERE unsynced_count = 1)`;
  return selectWhere<SyncItemOf<"submit">>(sql, condition, [projectId]);
}

export function selectConflictNodeIds(sql: SqlConnection, projectId: string): Promise<string[]> {
  const query = "SELECT node_id AS id FROM sync_items WHERE project_id = ? AND state = 'conflict'";
  return selectIds(sql, query, [projectId]);
}

export function countSyncItemsByEntity(sql: SqlConnection, projectId: string) {
  return sql.getAll<{ entity: SyncEntity; count: number; refusedCount: number }>(
    `SELECT entity, count(*) AS count, count(last_error) AS refusedCount
     FROM sync_items WHERE project_id = ? GROUP BY entity`,
    [projectId],
  );
}

/** Appends the items whose sequence is null, in order, and replaces the others in place. */
export function upsertSyncItems(sql: SqlConnection, items: readonly SyncItem[]) {
  const statement = `
    INSERT INTO sync_items
    SELECT
      value ->> 'sequence', value ->> 'id', value ->> 'project_id', value ->> 'entity',
      value ->> 'node_id', value ->> 'step_key', value -> 'payload', value ->> 'state',
      value ->> 'attempts', value ->> 'last_error'
    FROM ${JSONB_ROWS} WHERE true
    ON CONFLICT (sequence) DO UPDATE SET
      id = excluded.id,
      payload = excluded.payload,
      state = excluded.state,
      attempts = excluded.attempts,
      last_error = excluded.last_error`;
  return runWithRows(sql, statement, [], items);
}

export function updateSyncItemStates(
  sql: SqlConnection,
  items: readonly SyncItem[],
  state: SyncItemState,
) {
  const itemIds = items.map((item) => item.id);
  return runWithRows(
    sql,
    `UPDATE sync_items SET state = ? WHERE ${ID_CONDITION}`,
    [state],
    itemIds,
  );
}

export function deleteSyncItems(sql: SqlConnection, items: readonly SyncItem[]) {
  const itemIds = items.map((item) => item.id);
  return runWithRows(sql, `DELETE FROM sync_items WHERE ${ID_CONDITION}`, [], itemIds);
}
