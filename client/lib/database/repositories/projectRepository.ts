import type { SqlConnection } from "@/lib/device/adapters";

import { EditRefusedError } from "../editRefusedError";
import type { DeviceProject, DownloadState, ProjectSummary, Refusal } from "../types";
import { parseNullableJson, runWithRows, selectIds } from "./jsonRows";

type BooleanField = "is_accessible" | "is_submit_queued" | "has_plan_update";
type ProjectRow = Omit<DeviceProject, keyof ProjectSummary | BooleanField | "submit_refusal"> &
  Record<BooleanField, number> & { record: string; submit_refusal: string | null };

const SELECT_PROJECTS = `
  SELECT
    record, is_accessible, download_state, last_synced_at, submit_refusal,
    item_count, complete_count, flagged_count, open_deficiency_count, unsynced_count,
    (SELECT count(*) FROM sync_items WHERE project_id = projects.id AND state = 'conflict')
      AS conflict_count,
    (SELECT count(*) FROM sync_items WHERE project_id = projects.id AND state = 'failed')
      AS failed_count,
    EXISTS (SELECT 1 FROM sync_items WHERE project_id = projects.id AND entity = 'submit')
      AS is_submit_queued,
    EXISTS (
      SELECT 1 FROM project_templates
      WHERE project_id = projects.id AND pinned_version_id <> server_version_id
    ) AS has_plan_update
  FROM projects`;

const PROJECT_CONTENT_TABLES = [
  "cancelled_uploads",
  "node_progress",
  "own_revision_ranges",
  "response_copies",
  "node_copies",
  "project_templates",
];

function parseProjectRow({ record, ...row }: ProjectRow): DeviceProject {
  return {
    ...(JSON.parse(record) as ProjectSummary),
    ...row,
    is_accessible: row.is_accessible === 1,
    is_submit_queued: row.is_submit_queued === 1,
    has_plan_update: row.has_plan_update === 1,
    submit_refusal: parseNullableJson<Refusal>(row.submit_refusal),
  };
}

export async function selectProjects(sql: SqlConnection): Promise<DeviceProject[]> {
  const query = `${SELECT_PROJECTS} ORDER BY record ->> 'name' COLLATE NOCASE, id`;
  return (await sql.getAll<ProjectRow>(query, [])).map(parseProjectRow);
}

export async function selectProject(
  sql: SqlConnection,
  projectId: string,
): Promise<DeviceProject | null> {
  const [row] = await sql.getAll<ProjectRow>(`${SELECT_PROJECTS} WHERE id = ?`, [projectId]);
  return row ? parseProjectRow(row) : null;
}

export async function requireDownloadedProject(
  sql: SqlConnection,
  projectId: string,
): Promise<DeviceProject> {
  const project = await selectProject(sql, projectId);
  if (project?.download_state === "downloaded") return project;
  throw new EditRefusedError("project_not_on_device", `project ${projectId} is not downloaded`);
}

export function upsertProjectSummaries(sql: SqlConnection, projects: readonly ProjectSummary[]) {
  // "WHERE true" resolves SQLite's parsing ambiguity between a join's ON and ON CONFLICT.
  const statement = `
    INSERT INTO projects (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET record = excluded.record, is_accessible = 1`;
  return runWithRows(sql, statement, [], projects);
}

export function markProjectsInaccessible(sql: SqlConnection, projectIds: readonly string[]) {
  const statement = `
    UPDATE projects SET is_accessible = 0 WHERE id IN (SELECT value FROM json_each(?))`;
  return runWithRows(sql, statement, [], projectIds);
}

export async function markProjectSubmitted(
  sql: SqlConnection,
  projectId: string,
  reviewRound: number,
) {
  await sql.run(
    `UPDATE projects SET record = json_set(record, '$.status', 'submitted', '$.return_comment', '')
     WHERE id = ? AND record ->> 'review_round' = ? AND record ->> 'status' <> 'complete'`,
    [projectId, reviewRound],
  );
}

export async function updateSubmitRefusal(
  sql: SqlConnection,
  projectId: string,
  refusal: Refusal | null,
) {
  const json = refusal && JSON.stringify(refusal);
  await sql.run("UPDATE projects SET submit_refusal = ? WHERE id = ?", [json, projectId]);
}

export async function selectCursor(sql: SqlConnection, projectId: string): Promise<string | null> {
  const query = "SELECT cursor FROM projects WHERE id = ?";
  const [row] = await sql.getAll<{ cursor: string | null }>(query, [projectId]);
  return row?.cursor ?? null;
}

export async function updateCursor(
  sql: SqlConnection,
  projectId: string,
  cursor: string | null,
  downloadState: DownloadState,
) {
  const statement = "UPDATE projects SET cursor = ?, download_state = ? WHERE id = ?";
  await sql.run(statement, [cursor, downloadState, projectId]);
}

/** Accessible projects whose download is unfinished or older than the server's latest change. */
export function selectOutdatedProjectIds(sql: SqlConnection): Promise<string[]> {
  const query = `
    SELECT id FROM projects
    WHERE is_accessible AND cursor IS NOT NULL
      AND (download_state = 'partial' OR cursor <> record ->> 'updated_at')
    ORDER BY download_state = 'partial', id`;
  return selectIds(sql, query, []);
}

/** Sets last_synced_at of projectId, or of every downloaded project if projectId is null. */
export async function updateLastSyncTime(
  sql: SqlConnection,
  projectId: string | null,
  time: string,
) {
  await sql.run(
    `UPDATE projects SET last_synced_at = ?
     WHERE download_state = 'downloaded' AND id = coalesce(?, id)`,
    [time, projectId],
  );
}

/** Returns the project to the state "not_downloaded", and records a release for the server. */
export async function deleteProjectContent(sql: SqlConnection, projectId: string) {
  for (const table of PROJECT_CONTENT_TABLES) {
    await sql.run(`DELETE FROM ${table} WHERE project_id = ?`, [projectId]);
  }
  await sql.run(
    `UPDATE projects
     SET download_state = 'not_downloaded', cursor = NULL, last_synced_at = NULL, submit_refusal = NULL
     WHERE id = ?`,
    [projectId],
  );
  await sql.run("INSERT OR IGNORE INTO project_releases VALUES (?)", [projectId]);
}

export async function deleteInaccessibleEmptyProjects(sql: SqlConnection) {
  await sql.execute(
    "DELETE FROM projects WHERE NOT is_accessible AND download_state = 'not_downloaded'",
  );
}

export function selectReleasedProjectIds(sql: SqlConnection): Promise<string[]> {
  return selectIds(sql, "SELECT project_id AS id FROM project_releases", []);
}

export async function deleteRelease(sql: SqlConnection, projectId: string) {
  await sql.run("DELETE FROM project_releases WHERE project_id = ?", [projectId]);
}

/** The size of each downloaded project's records, without indexes or photos. */
export function selectRecordByteCounts(sql: SqlConnection) {
  return sql.getAll<{ projectId: string; byteCount: number }>(
    `SELECT
       id AS projectId,
       (SELECT total(octet_length(record)) FROM node_copies WHERE project_id = projects.id)
       + (SELECT total(octet_length(record)) FROM response_copies WHERE project_id = projects.id)
       + (SELECT total(octet_length(payload)) FROM sync_items WHERE project_id = projects.id)
         AS byteCount
     FROM projects WHERE download_state <> 'not_downloaded'`,
    [],
  );
}
