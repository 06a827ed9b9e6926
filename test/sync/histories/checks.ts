import { EMPTY_RESPONSE_CONTENT } from "@/domain/entities";
import { getProjectTree, getResponses, getSyncQueue, retrySyncItems } from "@/lib/database";
import { selectProjectSyncItems } from "@/lib/database/repositories/syncItemRepository";

import {
  confirmPlanUpdates,
  discardItem,
  listFailedItems,
  listItemValues,
  pickConflicts,
} from "./entryActions";
import type { History } from "./History";
import type { HistoryDevice } from "./HistoryDevice";
import { reopenProject } from "./serverActions";
import { fetchServerRecords } from "./serverRecords";
import { listResponseValues, type UniqueValue } from "./ValueLedger";

const MAX_SETTLING_SYNC_COUNT = 30;

function fetchRecords({ environment, project }: History) {
  return fetchServerRecords(environment.organisation.author, project);
}

async function isPhotoUploaded({ environment }: History, photoId: string): Promise<boolean> {
  const headers = { Authorization: `Bearer ${environment.organisation.author.token}` };
  const url = `${environment.server.apiUrl}/photos/${photoId}`;
  return (await fetch(url, { method: "HEAD", headers })).ok;
}

async function listServerValues(history: History): Promise<UniqueValue[]> {
  const values = [...history.treeModel.acceptedValues];
  for (const { photo_ids = [], ...response } of (await fetchRecords(history)).responses) {
    values.push(...listResponseValues(response));
    for (const id of photo_ids) if (await isPhotoUploaded(history, id)) values.push(id);
  }
  return values;
}

/** The values in the device's queue, all of which its badge must count. */
async function listUnsyncedValues(device: HistoryDevice): Promise<UniqueValue[]> {
  const items = await device.database.read((sql) => selectProjectSyncItems(sql, device.projectId));
  expect((await device.getProject())?.unsynced_count ?? 0).toBe(items.length);
  return items.flatMap(listItemValues);
}

/** Each saved value is on the server, was replaced by someone who saw it, or is visibly unsynced. */
export async function checkGuarantee(history: History): Promise<void> {
  const values = await listServerValues(history);
  for (const device of history.devices) values.push(...(await listUnsyncedValues(device)));
  expect({ lostValues: history.ledger.listLostValues(values) }).toEqual({ lostValues: [] });
}

/** Syncs as a user who empties the Sync screen. Only a move that cannot apply is discarded. */
async function emptyQueue(history: History, device: HistoryDevice): Promise<void> {
  for (let syncCount = 0; syncCount < MAX_SETTLING_SYNC_COUNT; syncCount++) {
    if (!(await device.getProject())?.unsynced_count) return;
    await pickConflicts(history, device);
    for (const item of await listFailedItems(device)) {
      if (item.last_error?.code === "invalid_parent") await discardItem(history, device, item);
      else await retrySyncItems(device.database, [item.id]);
    }
    expect(await device.sync()).toBeNull();
  }
  const queue = await getSyncQueue(device.database);
  throw new Error(`the queue of ${device.name} does not empty: ${JSON.stringify(queue)}`);
}

/** Ends the faults, and lets every device push and then pull everything. */
export async function settleDevices(history: History): Promise<void> {
  history.network.isReliable = true;
  await reopenProject(history);
  for (const device of history.devices) {
    history.log(`${device.name}: emptyQueue`);
    await emptyQueue(history, device);
  }
  for (const device of history.devices) {
    expect(await device.sync()).toBeNull();
    await confirmPlanUpdates(history, device);
  }
}

/** Everything that the device's screens show about the project, without its own sync time. */
async function readDisplayedProject(device: HistoryDevice, nodeIds: string[]) {
  const { database, projectId } = device;
  const { last_synced_at, is_assigned, submit_refusal, ...project } = (await device.getProject())!;
  const { nodes, templateVersions } = await getProjectTree(database, projectId);
  const versions = nodes.map(({ template_id }) => template_id && templateVersions[template_id]);
  return { project, nodes, versions, responses: await getResponses(database, projectId, nodeIds) };
}

async function readFreshDownload(history: History, nodeIds: string[]) {
  const device = history.createDevice("new device", history.environment.organisation.author);
  try {
    await device.restart();
    expect(await device.sync()).toBeNull();
    return await readDisplayedProject(device, nodeIds);
  } finally {
    device.adapters.dispose();
  }
}

/** The server equals the tree model, a fresh download equals the server, and so does each device. */
export async function checkConvergence(history: History): Promise<void> {
  const { nodes, responses } = await fetchRecords(history);
  const nodesById = new Map(nodes.map(({ server_rev, ...node }) => [node.id, node]));
  expect(nodesById).toEqual(history.treeModel.nodesById);

  const nodeIds = [...nodesById.keys()];
  const freshDownload = await readFreshDownload(history, nodeIds);
  for (const node of freshDownload.nodes) expect(node).toMatchObject(nodesById.get(node.id)!);
  for (const { server_rev, ...response } of responses) {
    const expected = { ...EMPTY_RESPONSE_CONTENT, ...response, base_rev: server_rev };
    expect(freshDownload.responses[response.node_id]?.[response.step_key]).toMatchObject(expected);
  }

  for (const device of history.devices) {
    history.log(`${device.name}: checkConvergence`);
    const { data } = await device.user.api.GET("/projects");
    if (data!.projects.some(({ id }) => id === device.projectId)) {
      expect(await readDisplayedProject(device, nodeIds)).toEqual(freshDownload);
    } else {
      expect(await device.getProject()).toBeNull();
    }
  }
}
