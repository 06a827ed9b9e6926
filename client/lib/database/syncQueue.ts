import type { EquipmentNode, Step } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import { readNodes } from "./displayedNodes";
import { displayResponseRecord } from "./displayedResponses";
import { selectProjects } from "./repositories/projectRepository";
import { selectResponseRecords } from "./repositories/responseRepository";
import { countSyncItemsByEntity, selectProjectSyncItems } from "./repositories/syncItemRepository";
import { selectPinnedVersions, selectVersionsByStepIds } from "./repositories/templateRepository";
import { selectUserNames } from "./repositories/userRepository";
import { groupDependants } from "./syncDependencies";
import { formatResponseKey, indexByResponseKey, listNodeIds } from "./syncItems";
import type { DeviceProject, ResponseCopy, ResponseSyncItem, SyncEntity, SyncItem } from "./types";
import type { UserDatabase } from "./userDatabase";

export interface DescribedSyncItem<Item extends SyncItem = SyncItem> {
  item: Item;
  node: EquipmentNode | null;
  step: Step | null;
}

export interface ResponseConflict extends DescribedSyncItem<ResponseSyncItem> {
  serverCopy: ResponseCopy;
  serverUserName: string | null;
}

export interface RefusedSyncItem extends DescribedSyncItem {
  dependantCount: number;
}

export interface ProjectSyncQueue {
  project: DeviceProject;
  countsByEntity: Partial<Record<SyncEntity, number>>;
  conflicts: ResponseConflict[];
  /** Failed items, and refused items that will be tried again. */
  refusedItems: RefusedSyncItem[];
}

async function describeSyncItems<Item extends SyncItem>(
  sql: SqlConnection,
  projectId: string,
  items: readonly Item[],
): Promise<DescribedSyncItem<Item>[]> {
  const nodeIds = items.flatMap((item) => item.node_id ?? []);
  const nodes = await readNodes(sql, projectId, nodeIds);
  const stepIds = items.flatMap(({ payload }) => ("step_id" in payload ? payload.step_id : []));
  // The pinned versions come last, so that an older version supplies only the removed steps.
  const versions = [
    ...(await selectVersionsByStepIds(sql, [...new Set(stepIds)])),
    ...Object.values(await selectPinnedVersions(sql, projectId)),
  ];
  const steps = new Map(versions.flatMap(({ steps }) => steps).map((s) => [s.step_key, s]));
  return items.map((item) => ({
    item,
    node: nodes.get(item.node_id ?? "") ?? null,
    step: steps.get(item.step_key ?? "") ?? null,
  }));
}

async function readConflicts(
  sql: SqlConnection,
  projectId: string,
  items: readonly SyncItem[],
): Promise<ResponseConflict[]> {
  const conflictItems = items.filter(
    (item): item is ResponseSyncItem => item.entity === "response" && item.state === "conflict",
  );
  const nodeIds = listNodeIds(conflictItems);
  const records = indexByResponseKey(await selectResponseRecords(sql, projectId, nodeIds));
  const userNames = await selectUserNames(sql);
  return (await describeSyncItems(sql, projectId, conflictItems)).flatMap((described) => {
    const record = records.get(formatResponseKey(described.item));
    if (!record) return [];
    const serverCopy = { ...displayResponseRecord(record), server_rev: record.server_rev };
    return { ...described, serverCopy, serverUserName: userNames[serverCopy.entered_by] ?? null };
  });
}

async function readRefusedItems(
  sql: SqlConnection,
  projectId: string,
  items: readonly SyncItem[],
): Promise<RefusedSyncItem[]> {
  const isRefused = (item: SyncItem) => item.last_error !== null;
  const dependantsById = groupDependants(items, isRefused);
  return (await describeSyncItems(sql, projectId, items.filter(isRefused))).map((described) => ({
    ...described,
    dependantCount: dependantsById.get(described.item.id)?.length ?? 0,
  }));
}

async function readProjectQueue(
  sql: SqlConnection,
  project: DeviceProject,
): Promise<ProjectSyncQueue> {
  const counts = await countSyncItemsByEntity(sql, project.id);
  const countsByEntity = Object.fromEntries(counts.map(({ entity, count }) => [entity, count]));
  if (project.conflict_count === 0 && counts.every(({ refusedCount }) => refusedCount === 0)) {
    return { project, countsByEntity, conflicts: [], refusedItems: [] };
  }
  const items = await selectProjectSyncItems(sql, project.id);
  return {
    project,
    countsByEntity,
    conflicts: await readConflicts(sql, project.id, items),
    refusedItems: await readRefusedItems(sql, project.id, items),
  };
}

/** The queue of each project that has an unsynced item or a refused Submit. */
export function getSyncQueue(database: UserDatabase): Promise<ProjectSyncQueue[]> {
  return database.read(async (sql) => {
    const queues: ProjectSyncQueue[] = [];
    for (const project of await selectProjects(sql)) {
      if (project.unsynced_count === 0 && project.submit_refusal === null) continue;
      queues.push(await readProjectQueue(sql, project));
    }
    return queues;
  });
}

export async function readDependants(sql: SqlConnection, item: SyncItem): Promise<SyncItem[]> {
  const items = await selectProjectSyncItems(sql, item.project_id);
  return groupDependants(items, ({ id }) => id === item.id).get(item.id) ?? [];
}

/** The items that discardSyncItem would discard together with item. */
export function listDependants(database: UserDatabase, item: SyncItem) {
  return database.read(async (sql) =>
    describeSyncItems(sql, item.project_id, await readDependants(sql, item)),
  );
}
