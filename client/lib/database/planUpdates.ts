import { refreshTreeProgress } from "./progress";
import { requireDownloadedProject, updateSubmitRefusal } from "./repositories/projectRepository";
import { selectPlanUpdates, updatePins } from "./repositories/templateRepository";
import type { UserDatabase } from "./userDatabase";

export function listPlanUpdates(database: UserDatabase, projectId: string) {
  return database.read((sql) => selectPlanUpdates(sql, projectId));
}

/** versionIds are the versions that the user confirmed. One that was superseded since is skipped. */
export function applyPlanUpdates(
  database: UserDatabase,
  projectId: string,
  versionIds: readonly string[],
): Promise<void> {
  return database.transaction(async (sql) => {
    const templateIds = new Set<string | null>(await updatePins(sql, projectId, versionIds));
    await refreshTreeProgress(sql, projectId, (node) => templateIds.has(node.template_id));
    const project = await requireDownloadedProject(sql, projectId);
    if (!project.has_plan_update && project.submit_refusal?.code === "plan_update_required") {
      await updateSubmitRefusal(sql, projectId, null);
    }
  });
}
