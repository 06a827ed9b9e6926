import type { SqlConnection } from "@/lib/device/adapters";

import type { ResponseKey } from "../types";
import { runWithRows } from "./jsonRows";

export interface CancelledUpload extends ResponseKey {
  photo_id: string;
}

export function selectCancelledUploads(sql: SqlConnection, projectId: string) {
  const query = "SELECT photo_id, node_id, step_key FROM cancelled_uploads WHERE project_id = ?";
  return sql.getAll<CancelledUpload>(query, [projectId]);
}

export function insertCancelledUploads(
  sql: SqlConnection,
  projectId: string,
  uploads: readonly CancelledUpload[],
) {
  const statement = `
    INSERT INTO cancelled_uploads
    SELECT ?, value ->> 'photo_id', value ->> 'node_id', value ->> 'step_key' FROM json_each(?)`;
  return runWithRows(sql, statement, [projectId], uploads);
}

export function deleteCancelledUploads(
  sql: SqlConnection,
  projectId: string,
  uploads: readonly CancelledUpload[],
) {
  const statement = `
    DELETE FROM cancelled_uploads
    WHERE project_id = ? AND photo_id IN (SELECT value ->> 'photo_id' FROM json_each(?))`;
  return runWithRows(sql, statement, [projectId], uploads);
}
