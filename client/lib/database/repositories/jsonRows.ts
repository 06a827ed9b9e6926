import type { SqlConnection, SqlValue } from "@/lib/device/adapters";

export interface SqlQuery {
  sql: string;
  parameters: SqlValue[];
}

/** Parses the JSON in the column named `record` of each row. */
export async function selectRecords<Parsed>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<Parsed[]> {
  const rows = await sql.getAll<{ record: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.record) as Parsed);
}

export async function selectIds(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await sql.getAll<{ id: string }>(query, parameters);
  return rows.map((row) => row.id);
}

/** Runs a statement whose last parameter is `rows` as a JSON array, unless rows is empty. */
export async function runWithRows(
  sql: SqlConnection,
  statement: string,
  parameters: SqlValue[],
  rows: readonly unknown[],
): Promise<{ changes: number }> {
  if (rows.length === 0) return { changes: 0 };
  return sql.run(statement, [...parameters, JSON.stringify(rows)]);
}

/** A WHERE condition for the rows of nodeIds, or of the whole project if nodeIds is omitted. */
export function buildNodeCondition(projectId: string, nodeIds?: readonly string[]): SqlQuery {
  if (!nodeIds) return { sql: "project_id = ?", parameters: [projectId] };
  return {
    sql: "project_id = ? AND node_id IN (SELECT value FROM json_each(?))",
    parameters: [projectId, JSON.stringify(nodeIds)],
  };
}

export function parseNullableJson<Parsed>(json: string | null): Parsed | null {
  return json === null ? null : (JSON.parse(json) as Parsed);
}
