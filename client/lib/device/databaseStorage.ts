import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseStorage, SqlValue } from "./adapters";

export const databaseStorage: DatabaseStorage = {
  async open(name) {
    // Without useNewConnection, every caller shares one native connection and its transactions.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      execute: (sql) => database.execAsync(sql),
      run: (sql, parameters) => database.runAsync(sql, parameters),
      getAll: <Row>(sql: string, parameters: SqlValue[]) =>
        database.getAllAsync<Row>(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
