import type { SqlConnection, SqlValue } from "@/lib/device/adapters";

export interface SqlQuery {
  sql: string;
  parameters: SqlValue[];
}

/**
 * Like json_each(?), with each `value` as JSONB, which is not parsed again for each field that is
 * read from it.
 */
export const JSONB_ROWS = `(
  WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  SELECT value FROM parsed
)`;

/** Parses the JSON in the column named `record` of each row. */
export async function selectRecords<Parsed>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<Parsed[]> {
  const rows = await sql.getAll<{ record: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.record) as Parsed);
}

/** In no order. One JSON array crosses the native boundary much faster than a row a record. */
export async function selectRecordSet<Parsed>(
  sql: SqlConnection,
  table: string,
  condition: SqlQuery,
): Promise<Parsed[]> {
  const query = `
    SELECT '[' || coalesce(group_concat(record), '') || ']' AS record
    FROM ${table} WHERE ${condition.sql}`;
  const [records = []] = await selectRecords<Parsed[]>(sql, query, condition.parameters);
  return records;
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

/**
 * A WHERE condition for the rows of nodeIds, or of the whole project if nodeIds is omitted.
 * stepKeys narrows it to those steps.
 */
export function buildNodeCondition(
  projectId: string,
  nodeIds?: readonly string[],
  stepKeys?: readonly string[],
): SqlQuery {
  const condition: SqlQuery = { sql: "project_id = ?", parameters: [projectId] };
  if (nodeIds) {
    condition.sql += " AND node_id IN (SELECT value FROM json_each(?))";
    condition.parameters.push(JSON.stringify(nodeIds));
  }
  if (stepKeys) {
    // The unary plus makes SQLite scan each node's index entries, and not seek each pair.
    condition.sql += " AND +step_key IN (SELECT value FROM json_each(?))";
    condition.parameters.push(JSON.stringify(stepKeys));
  }
  return condition;
}

export function parseNullableJson<Parsed>(json: string | null): Parsed | null {
  return json === null ? null : (JSON.parse(json) as Parsed);
}
