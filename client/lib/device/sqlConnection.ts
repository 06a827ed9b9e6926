import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "./adapters";

/**
 * Prepares each SQL text once. Preparing and finalising are each a round trip to the native thread,
 * so this halves the round trips of a keystroke. The caller runs one statement at a time.
 */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function runStatement<Result>(
    sql: string,
    task: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      return await task(statement);
    } catch (error) {
      // A failed statement keeps its error, and finalising it reports that error again.
      statementsBySql.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql) => database.execAsync(sql),
    run: (sql, parameters) => runStatement(sql, (statement) => statement.executeAsync(parameters)),
    getAll: <Row>(sql: string, parameters: SqlValue[]) =>
      runStatement(sql, async (statement) =>
        (await statement.executeAsync<Row>(parameters)).getAllAsync(),
      ),
    async close() {
      for (const statement of statementsBySql.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}
