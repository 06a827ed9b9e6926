import { EditRefusedError } from "./editRefusedError";
import { getProjectDirectory } from "./filePaths";
import {
  deleteInaccessibleEmptyProjects,
  deleteProjectContent,
  selectProject,
  selectRecordByteCounts,
} from "./repositories/projectRepository";
import type { UserDatabase } from "./userDatabase";

export interface ProjectStorageUsage {
  projectId: string;
  byteCount: number;
}

/** The records and photos of each project that is on the device. */
export async function getStorageUsage(database: UserDatabase): Promise<ProjectStorageUsage[]> {
  const recordUsages = await database.read(selectRecordByteCounts);
  return Promise.all(
    recordUsages.map(async ({ projectId, byteCount }) => {
      const directory = getProjectDirectory(database.userId, projectId);
      const photoByteCount = await database.adapters.files.getByteCount(directory);
      return { projectId, byteCount: byteCount + photoByteCount };
    }),
  );
}

/** The next sync tells the server. Rejects while the project has an unsynced item. */
export async function removeProjectDownload(
  database: UserDatabase,
  projectId: string,
): Promise<void> {
  await database.transaction(async (sql) => {
    const unsyncedCount = (await selectProject(sql, projectId))?.unsynced_count ?? 0;
    if (unsyncedCount > 0) {
      const message = `unsynced_count of project ${projectId} must be 0, got ${unsyncedCount}`;
      throw new EditRefusedError("unsynced_changes", message);
    }
    await deleteProjectContent(sql, projectId);
    await deleteInaccessibleEmptyProjects(sql);
  });
  await database.adapters.files.remove(getProjectDirectory(database.userId, projectId));
}
