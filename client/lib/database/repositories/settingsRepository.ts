import type { SqlConnection } from "@/lib/device/adapters";

import { selectRecords } from "./jsonRows";

export async function selectSetting<Value>(sql: SqlConnection, key: string): Promise<Value | null> {
  const query = "SELECT value AS record FROM settings WHERE key = ?";
  const [value] = await selectRecords<Value>(sql, query, [key]);
  return value ?? null;
}

export async function selectSettings<Value>(
  sql: SqlConnection,
  keyPrefix: string,
): Promise<Record<string, Value>> {
  const rows = await sql.getAll<{ key: string; value: string }>(
    "SELECT key, value FROM settings WHERE instr(key, ?) = 1",
    [keyPrefix],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as Value]));
}

export async function upsertSetting(sql: SqlConnection, key: string, value: unknown) {
  await sql.run("INSERT OR REPLACE INTO settings VALUES (?, ?)", [key, JSON.stringify(value)]);
}

export async function deleteSetting(sql: SqlConnection, key: string) {
  await sql.run("DELETE FROM settings WHERE key = ?", [key]);
}
