import { mkdirSync, rmSync } from "node:fs";
import { join } from "node:path";

import Database from "better-sqlite3";

import type { DatabaseStorage, SqlConnection, SqlValue } from "@/lib/device/adapters";

/** Called before each statement. An exception that it throws fails the statement. */
type StatementHook = (sql: string) => void;

interface SqliteStorage extends DatabaseStorage {
  setStatementHook(hook: StatementHook | null): void;
  /** Closes every connection as a killed process would: open transactions roll back. */
  closeConnections(): void;
}

export function createSqliteStorage(directory: string): SqliteStorage {
  const openDatabases = new Set<Database.Database>();
  let statementHook: StatementHook | null = null;

  function createConnection(database: Database.Database): SqlConnection {
    return {
      async execute(sql) {
        statementHook?.(sql);
        database.exec(sql);
      },
      async run(sql, parameters) {
        statementHook?.(sql);
        return { changes: database.prepare(sql).run(parameters).changes };
      },
      async getAll<Row>(sql: string, parameters: SqlValue[]) {
        statementHook?.(sql);
        return database.prepare<[SqlValue[]], Row>(sql).all(parameters);
      },
      async close() {
        openDatabases.delete(database);
        database.close();
      },
    };
  }

  return {
    async open(name) {
      mkdirSync(directory, { recursive: true });
      const database = new Database(join(directory, name));
      openDatabases.add(database);
      return createConnection(database);
    },
    async remove(name) {
      for (const suffix of ["", "-wal", "-shm"]) {
        rmSync(join(directory, name + suffix), { force: true });
      }
    },
    setStatementHook(hook) {
      statementHook = hook;
    },
    closeConnections() {
      openDatabases.forEach((database) => database.close());
      openDatabases.clear();
    },
  };
}
