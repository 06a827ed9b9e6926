import type { TemplateVersion } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import type { CatalogueTemplate, PlanUpdate, TemplateVersionsByTemplateId } from "../types";
import { runWithRows, selectIds, selectRecords } from "./jsonRows";

function insertTemplateVersions(sql: SqlConnection, versions: readonly TemplateVersion[]) {
  const statement = `
    INSERT INTO template_versions SELECT value ->> 'id', value FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET record = excluded.record`;
  return runWithRows(sql, statement, [], versions);
}

/** Records the server's versions. A template that is new to the project is also pinned to it. */
export async function upsertServerVersions(
  sql: SqlConnection,
  projectId: string,
  versions: readonly TemplateVersion[],
) {
  await insertTemplateVersions(sql, versions);
  const statement = `
    INSERT INTO project_templates
    SELECT ?, value ->> 'template_id', value ->> 'id', value ->> 'id' FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET server_version_id = excluded.server_version_id`;
  await runWithRows(sql, statement, [projectId], versions);
}

export async function insertLocalPin(
  sql: SqlConnection,
  projectId: string,
  version: TemplateVersion,
) {
  await insertTemplateVersions(sql, [version]);
  const statement = "INSERT INTO project_templates VALUES (?, ?, ?, NULL)";
  await sql.run(statement, [projectId, version.template_id, version.id]);
}

/** Deletes the pins that neither the server, a node copy nor a queued edit uses. */
export async function deleteUnusedLocalPins(sql: SqlConnection, projectId: string) {
  await sql.run(
    `DELETE FROM project_templates AS pin
     WHERE project_id = ? AND server_version_id IS NULL AND NOT EXISTS (
       SELECT 1 FROM sync_items
       WHERE project_id = pin.project_id AND payload ->> 'template_id' = pin.template_id
       UNION ALL
       SELECT 1 FROM node_copies
       WHERE project_id = pin.project_id AND record ->> 'template_id' = pin.template_id
     )`,
    [projectId],
  );
}

/** Moves the pins whose server version is in versionIds, and returns their template ids. */
export function updatePins(sql: SqlConnection, projectId: string, versionIds: readonly string[]) {
  const statement = `
    UPDATE project_templates SET pinned_version_id = server_version_id
    WHERE project_id = ? AND server_version_id IN (SELECT value FROM json_each(?))
    RETURNING template_id AS id`;
  return selectIds(sql, statement, [projectId, JSON.stringify(versionIds)]);
}

export async function selectPinnedVersions(
  sql: SqlConnection,
  projectId: string,
): Promise<TemplateVersionsByTemplateId> {
  const query = `
    SELECT record FROM project_templates JOIN template_versions ON id = pinned_version_id
    WHERE project_id = ?`;
  const versions = await selectRecords<TemplateVersion>(sql, query, [projectId]);
  return Object.fromEntries(versions.map((version) => [version.template_id, version]));
}

export function selectPlanUpdates(sql: SqlConnection, projectId: string): Promise<PlanUpdate[]> {
  const query = `
    SELECT json_object('current', json(pinned.record), 'next', json(server.record)) AS record
    FROM project_templates
    JOIN template_versions AS pinned ON pinned.id = pinned_version_id
    JOIN template_versions AS server ON server.id = server_version_id
    WHERE project_id = ? AND pinned_version_id <> server_version_id
    ORDER BY server.record ->> 'template_name'`;
  return selectRecords(sql, query, [projectId]);
}

/** The stored versions that contain any of stepIds, whether or not they are still pinned. */
export function selectVersionsByStepIds(sql: SqlConnection, stepIds: readonly string[]) {
  const query = `
    SELECT record FROM template_versions WHERE EXISTS (
      SELECT 1 FROM json_each(record, '$.steps') AS step
      WHERE step.value ->> 'id' IN (SELECT value FROM json_each(?))
    )`;
  return selectRecords<TemplateVersion>(sql, query, [JSON.stringify(stepIds)]);
}

export function selectCatalogue(sql: SqlConnection): Promise<CatalogueTemplate[]> {
  const query = "SELECT record FROM catalogue_templates ORDER BY record ->> 'name' COLLATE NOCASE";
  return selectRecords(sql, query, []);
}

export async function selectCatalogueTemplate(sql: SqlConnection, templateId: string) {
  const query = "SELECT record FROM catalogue_templates WHERE id = ?";
  const [template] = await selectRecords<CatalogueTemplate>(sql, query, [templateId]);
  return template ?? null;
}

export async function replaceCatalogue(
  sql: SqlConnection,
  templates: readonly CatalogueTemplate[],
) {
  await sql.execute("DELETE FROM catalogue_templates");
  const statement =
    "INSERT INTO catalogue_templates SELECT value ->> 'id', value FROM json_each(?)";
  await runWithRows(sql, statement, [], templates);
}
