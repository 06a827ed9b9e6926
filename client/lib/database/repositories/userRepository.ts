import type { SqlConnection } from "@/lib/device/adapters";

import { runWithRows } from "./jsonRows";

export interface UserName {
  id: string;
  display_name: string;
}

export async function selectUserNames(sql: SqlConnection): Promise<Record<string, string>> {
  const users = await sql.getAll<UserName>("SELECT id, display_name FROM users", []);
  return Object.fromEntries(users.map((user) => [user.id, user.display_name]));
}

export function upsertUserNames(sql: SqlConnection, users: readonly UserName[]) {
  const statement = `
    INSERT OR REPLACE INTO users SELECT value ->> 'id', value ->> 'display_name' FROM json_each(?)`;
  return runWithRows(sql, statement, [], users);
}
