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
    // As on the phone, each statement is prepared once. A statement also keeps its last result's
    // memory until it is garbage-collected.
    const statementsBySql = new Map<string, Database.Statement<[SqlValue[]]>>();

    function getStatement(sql: string) {
      const statement = statementsBySql.get(sql) ?? database.prepare<[SqlValue[]]>(sql);
      statementsBySql.set(sql, statement);
      return statement;
    }

    return {
      async execute(sql) {
        statementHook?.(sql);
        database.exec(sql);
      },
      async run(sql, parameters) {
        statementHook?.(sql);
        return { changes: getStatement(sql).run(parameters).changes };
      },
      async getAll<Row>(sql: string, parameters: SqlValue[]) {
        statementHook?.(sql);
        return getStatement(sql).all(parameters) as Row[];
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
