import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseStorage } from "./adapters";
import { createSqlConnection } from "./sqlConnection";

export const databaseStorage: DatabaseStorage = {
  // Without useNewConnection, every caller shares one native connection and its transactions.
  open: async (name) =>
    createSqlConnection(await openDatabaseAsync(name, { useNewConnection: true })),
  remove: (name) => deleteDatabaseAsync(name),
};
