import type { EquipmentNode, ResponseContent, Step, TemplateVersion } from "@/domain/entities";
import * as device from "@/lib/database";
import { refreshTreeProgress } from "@/lib/database/progress";
import { upsertNodeCopies } from "@/lib/database/repositories/nodeRepository";
import {
  updateCursor,
  upsertProjectSummaries,
} from "@/lib/database/repositories/projectRepository";
import { upsertServerResponses } from "@/lib/database/repositories/responseRepository";
import {
  selectProjectSyncItems,
  upsertSyncItems,
} from "@/lib/database/repositories/syncItemRepository";
import { upsertServerVersions } from "@/lib/database/repositories/templateRepository";

import { createTestAdapters } from "./testAdapters";
import { buildNode, buildStep } from "../builders/entityBuilders";

export const PROJECT_ID = "project";

export const AIRFLOW = buildStep({
  design_source: "per_equipment",
  tolerance_pct: 10,
  required: true,
});
export const NAMEPLATE = buildStep({ id: "photo-step", step_key: "nameplate", input: "photo" });

export function buildVersion(
  number: number,
  steps: Step[],
  template_id = "outlet",
): TemplateVersion {
  return { id: `${template_id}-${number}`, template_id, template_name: "Outlet", number, steps };
}

const OUTLET = { parent_id: "ahu", template_id: "outlet", design_values: { airflow: 500 } };
const DEFAULT_NODES = [
  buildNode({ id: "ahu", kind: "system" }),
  buildNode({ id: "sd-1", ...OUTLET }),
  buildNode({ id: "sd-2", ...OUTLET }),
];

const PROJECT: device.ProjectSummary = {
  id: PROJECT_ID,
  name: "Harbor Point Offices",
  site: "",
  work_type: "tab",
  status: "assigned",
  version: 1,
  review_round: 0,
  return_comment: "",
  updated_at: "cursor",
  is_assigned: true,
};

interface ServerRecords {
  nodes?: EquipmentNode[];
  versions?: TemplateVersion[];
  responses?: device.ResponseRecord[];
}

/** Another user's airflow response. */
export function buildServerResponse(
  node_id: string,
  server_rev: number,
  content: Partial<ResponseContent>,
): device.ResponseRecord {
  const entry = { entered_by: "alex", entered_at: "2027-01-08T11:40:00Z" };
  return {
    node_id,
    step_key: AIRFLOW.step_key,
    step_id: AIRFLOW.id,
    server_rev,
    ...entry,
    ...content,
  };
}

/** A database with one downloaded project, for unit tests that need no server. */
export async function openSeededDatabase(nodes = DEFAULT_NODES) {
  const adapters = createTestAdapters();
  const database = await device.openUserDatabase(adapters, "sam");

  function receiveRecords({ nodes = [], versions = [], responses = [] }: ServerRecords) {
    return database.transaction(async (sql) => {
      await upsertProjectSummaries(sql, [PROJECT]);
      await updateCursor(sql, PROJECT_ID, PROJECT.updated_at, "downloaded");
      await upsertServerVersions(sql, PROJECT_ID, versions);
      const copies = nodes.map((node) => ({ ...node, server_rev: 1 }));
      await upsertNodeCopies(sql, PROJECT_ID, copies);
      await upsertServerResponses(sql, PROJECT_ID, responses);
      await refreshTreeProgress(sql, PROJECT_ID, () => true);
    });
  }
  await receiveRecords({ nodes, versions: [buildVersion(1, [AIRFLOW, NAMEPLATE])] });

  const listItems = () => database.read((sql) => selectProjectSyncItems(sql, PROJECT_ID));

  return {
    adapters,
    database,
    receiveRecords,
    listItems,
    getProject: async () => (await device.getProject(database, PROJECT_ID))!,
    getNode: async (nodeId: string) =>
      (await device.getProjectTree(database, PROJECT_ID)).nodes.find(({ id }) => id === nodeId),
    getResponse: async (nodeId: string) =>
      (await device.getResponses(database, PROJECT_ID, [nodeId]))[nodeId]?.[AIRFLOW.step_key],
    editTree: (...edits: device.TreeEdit[]) => device.saveTreeEdits(database, PROJECT_ID, edits),
    saveResponse(nodeId: string, changes: device.ResponseEdit["changes"], baseRev?: number) {
      const edit = { nodeId, step: AIRFLOW, changes, baseRev: baseRev ?? null };
      return device.saveResponseEdits(database, PROJECT_ID, [{ ...edit, entryMethod: "typed" }]);
    },
    addPhoto(nodeId: string) {
      const target = { nodeId, step: AIRFLOW, baseRev: null };
      return device.addPhoto(database, PROJECT_ID, target, adapters.files.createCapturedPhoto());
    },
    /** Gives the item at that queue index the state that a push would, and returns it. */
    async setItemState(index: number, state: device.SyncItem["state"]) {
      const last_error = state === "failed" ? { code: "invalid_request", details: {} } : null;
      const item = { ...(await listItems())[index]!, state, last_error };
      await database.transaction((sql) => upsertSyncItems(sql, [item]));
      return item;
    },
  };
}

export type SeededDatabase = Awaited<ReturnType<typeof openSeededDatabase>>;
