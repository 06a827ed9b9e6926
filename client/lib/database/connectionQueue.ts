import type { SqlConnection } from "@/lib/device/adapters";

export type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task that awaits another task deadlocks. */
export interface ConnectionQueue {
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Resolves after the commit. If task or the commit fails, nothing is written. */
  transaction<Result>(task: SqlTask<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runTransaction<Result>(sql: SqlConnection, task: SqlTask<Result>): Promise<Result> {
  try {
    await sql.execute("BEGIN IMMEDIATE");
    const result = await task(sql);
    await sql.execute("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back by itself, and ROLLBACK then fails.
    await sql.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export function createConnectionQueue(connection: SqlConnection): ConnectionQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: SqlTask<Result>): Promise<Result> {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    transaction: (task) => enqueueTask((sql) => runTransaction(sql, task)),
    close: () => enqueueTask((sql) => sql.close()),
  };
}
