import type { AppAdapters } from "@/lib/device/adapters";

import { createConnectionQueue, type ConnectionQueue } from "./connectionQueue";
import { getUserDirectory } from "./filePaths";
import { migrateDatabase } from "./migrations";

export type DatabaseAdapters = Pick<
  AppAdapters,
  "databases" | "files" | "createUuid" | "getCurrentTime"
>;

/** One user's SQLite database and photo directory. */
export interface UserDatabase extends ConnectionQueue {
  userId: string;
  adapters: DatabaseAdapters;
}

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  -- 16 MB. The default of 2 MB is less than the pages that one Fill reads and writes.
  PRAGMA cache_size = -16000;
`;

function getDatabaseName(userId: string): string {
  return `plenum-${userId}.db`;
}

export async function openUserDatabase(
  adapters: DatabaseAdapters,
  userId: string,
): Promise<UserDatabase> {
  const queue = createConnectionQueue(await adapters.databases.open(getDatabaseName(userId)));
  try {
    await queue.read((sql) => sql.execute(CONNECTION_SETTINGS));
    await migrateDatabase(queue);
  } catch (error) {
    await queue.close();
    throw error;
  }
  return { ...queue, userId, adapters };
}

export async function deleteUserData({ adapters, userId, close }: UserDatabase): Promise<void> {
  await close();
  await adapters.databases.remove(getDatabaseName(userId));
  await adapters.files.remove(getUserDirectory(userId));
}
