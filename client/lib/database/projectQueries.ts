import { EMPTY_RESPONSE_CONTENT, type DisplayedResponse } from "@/domain/entities";
import { isContentEqual } from "@/domain/responses";
import { buildTree, getDescendants, type EquipmentTree } from "@/domain/tree";
import type { SqlConnection } from "@/lib/device/adapters";

import { readNodes, toDisplayedNodes } from "./displayedNodes";
import { flattenResponses, readResponses } from "./displayedResponses";
import { selectProgress } from "./repositories/progressRepository";
import { selectProject, selectProjects } from "./repositories/projectRepository";
import { selectDeficiencyNodeIds } from "./repositories/responseRepository";
import { selectCatalogue, selectPinnedVersions } from "./repositories/templateRepository";
import { selectUserNames } from "./repositories/userRepository";
import type { DeviceProject, ProjectTree } from "./types";
import type { UserDatabase } from "./userDatabase";

async function readTree(sql: SqlConnection, projectId: string): Promise<EquipmentTree> {
  return buildTree([...(await readNodes(sql, projectId)).values()]);
}

export function listProjects(database: UserDatabase) {
  return database.read(selectProjects);
}

export function getProject(database: UserDatabase, projectId: string) {
  return database.read((sql) => selectProject(sql, projectId));
}

export function isProjectEditable(
  project: Pick<DeviceProject, "status" | "is_submit_queued">,
): boolean {
  return !project.is_submit_queued && !["submitted", "complete"].includes(project.status);
}

/** Omits the nodes that are deleted, themselves or through an ancestor. */
export function getProjectTree(database: UserDatabase, projectId: string): Promise<ProjectTree> {
  return database.read(async (sql) => {
    const nodes = (await readTree(sql, projectId)).entries.map((entry) => entry.node);
    return {
      nodes: await toDisplayedNodes(sql, projectId, nodes, await selectProgress(sql, projectId)),
      templateVersions: await selectPinnedVersions(sql, projectId),
    };
  });
}

/** Includes the deleted nodes among nodeIds. */
export function getNodes(database: UserDatabase, projectId: string, nodeIds: readonly string[]) {
  return database.read(async (sql) => {
    const nodes = [...(await readNodes(sql, projectId, nodeIds)).values()];
    return toDisplayedNodes(sql, projectId, nodes, await selectProgress(sql, projectId, nodeIds));
  });
}

export function getResponses(
  database: UserDatabase,
  projectId: string,
  nodeIds: readonly string[],
) {
  return database.read((sql) => readResponses(sql, projectId, nodeIds));
}

export function listDeficiencies(
  database: UserDatabase,
  projectId: string,
): Promise<DisplayedResponse[]> {
  return database.read(async (sql) => {
    const tree = await readTree(sql, projectId);
    const nodeIds = await selectDeficiencyNodeIds(sql, projectId);
    return flattenResponses(await readResponses(sql, projectId, nodeIds)).filter(
      (response) => response.deficiency_status !== null && tree.entriesById.has(response.node_id),
    );
  });
}

/** Counts the responses that are not blank, of rootIds and their descendants. */
export function countSubtreeResponses(
  database: UserDatabase,
  projectId: string,
  rootIds: readonly string[],
): Promise<number> {
  return database.read(async (sql) => {
    const tree = await readTree(sql, projectId);
    const descendantIds = rootIds.flatMap((id) =>
      getDescendants(tree, id).map((entry) => entry.node.id),
    );
    const responsesByNodeId = await readResponses(sql, projectId, [...rootIds, ...descendantIds]);
    return flattenResponses(responsesByNodeId).filter(
      (response) => !isContentEqual(response, EMPTY_RESPONSE_CONTENT),
    ).length;
  });
}

export function listCatalogueTemplates(database: UserDatabase) {
  return database.read(selectCatalogue);
}

/** Maps a user id to its display name, for each user who entered a response on this device. */
export function getUserNames(database: UserDatabase) {
  return database.read(selectUserNames);
}
