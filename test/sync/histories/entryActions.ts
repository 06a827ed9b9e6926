// What a user does on the entry screens and on the Sync screen.
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import * as database from "@/lib/database";

import type { History } from "./History";
import type { FocusedInput, HistoryDevice } from "./HistoryDevice";
import { formatDeletion } from "./TreeModel";
import { listNestedValues, listResponseValues } from "./ValueLedger";

/** Null while the app would not let the user edit. Nodes are ordered by name, as ids are random. */
export async function readEditableTree(device: HistoryDevice) {
  const project = await device.getProject();
  if (project?.download_state !== "downloaded" || !database.isProjectEditable(project)) return null;
  const tree = await database.getProjectTree(device.database, device.projectId);
  return { ...tree, nodes: tree.nodes.sort((left, right) => left.name.localeCompare(right.name)) };
}

async function openRandomStep({ random }: History, device: HistoryDevice) {
  const tree = await readEditableTree(device);
  const node = random.drawElement(tree?.nodes.filter(({ template_id }) => template_id) ?? []);
  if (!tree || !node) return null;
  const step = random.drawElement(tree.templateVersions[node.template_id!]!.steps)!;
  const responses = await database.getResponses(device.database, device.projectId, [node.id]);
  const response = responses[node.id]?.[step.step_key];
  return { target: { nodeId: node.id, step, baseRev: response?.base_rev ?? null }, response };
}

export async function focusInput(history: History, device: HistoryDevice) {
  const opened = await openRandomStep(history, device);
  const field = history.random.drawBoolean(75) ? "value_num" : "note";
  const displayedValue = opened?.response?.[field];
  device.focusedInput = opened && { target: opened.target, field, displayedValue };
}

function createInputValue({ random, ledger }: History, field: FocusedInput["field"]) {
  const isCleared = random.drawBoolean(10);
  if (field === "note") return isCleared ? "" : ledger.createText();
  return isCleared ? null : ledger.createNumber();
}

export async function typeInFocusedInput(history: History, device: HistoryDevice) {
  const input = device.focusedInput;
  const tree = await readEditableTree(device);
  if (!input || !tree?.nodes.some(({ id }) => id === input.target.nodeId)) return;
  const value = createInputValue(history, input.field);
  history.log(`${input.field} of ${input.target.nodeId}: ${input.displayedValue} -> ${value}`);
  await database.saveResponseEdits(device.database, device.projectId, [
    { ...input.target, changes: { [input.field]: value }, entryMethod: "typed" },
  ]);
  history.ledger.recordSaved(value);
  history.ledger.recordReplaced([input.displayedValue]);
  input.displayedValue = value;
}

export async function enterValue(history: History, device: HistoryDevice) {
  await focusInput(history, device);
  await typeInFocusedInput(history, device);
}

export async function addPhoto(history: History, device: HistoryDevice) {
  const opened = await openRandomStep(history, device);
  if (!opened || opened.response?.photo_ids.length === MAX_PHOTOS_PER_RESPONSE) return;
  const uri = device.adapters.files.createCapturedPhoto();
  const saved = await database.addPhoto(device.database, device.projectId, opened.target, uri);
  history.ledger.recordSaved(saved.responses[0]!.photo_ids.at(-1)!);
}

export async function removePhoto(history: History, device: HistoryDevice) {
  const opened = await openRandomStep(history, device);
  const photoId = opened?.response?.photo_ids[0];
  if (!opened || !photoId) return;
  await database.removePhoto(device.database, device.projectId, opened.target, photoId);
  history.ledger.recordReplaced([photoId]);
}

/** The user sees both sides, gives up the other side's reading and note, and keeps every photo. */
export async function pickConflicts({ random, ledger }: History, device: HistoryDevice) {
  const [queue] = await database.getSyncQueue(device.database);
  for (const conflict of queue?.conflicts ?? []) {
    const side = random.drawBoolean(50) ? "device" : "server";
    const sides = [conflict.item.payload, conflict.serverCopy];
    const [picked, other] = side === "device" ? sides : sides.reverse();
    await database.resolveConflict(device.database, { conflict, side });
    const pickedValues = listResponseValues(picked!);
    const otherValues = listResponseValues({ ...other, photo_ids: [] });
    ledger.recordReplaced(otherValues.filter((value) => !pickedValues.includes(value)));
  }
}

export async function listFailedItems(device: HistoryDevice) {
  const [queue] = await database.getSyncQueue(device.database);
  return (queue?.refusedItems ?? [])
    .map(({ item }) => item)
    .filter(({ state }) => state === "failed");
}

export function listItemValues({ node_id, payload }: database.SyncItem) {
  const isDeletion = "action" in payload && payload.action === "delete";
  return isDeletion ? [formatDeletion(node_id!)] : listNestedValues(payload);
}

/** The user gives up the item, and the dependants that the confirmation lists. */
export async function discardItem(
  history: History,
  device: HistoryDevice,
  item: database.SyncItem,
) {
  const dependants = await database.listDependants(device.database, item);
  await database.discardSyncItem(device.database, item);
  const discardedItems = [item, ...dependants.map((dependant) => dependant.item)];
  history.ledger.recordReplaced(discardedItems.flatMap(listItemValues));
}

export async function retryOrDiscard(history: History, device: HistoryDevice) {
  for (const item of await listFailedItems(device)) {
    if (history.random.drawBoolean(50)) await discardItem(history, device, item);
    else await database.retrySyncItems(device.database, [item.id]);
  }
}

export async function toggleSubmit(_history: History, device: HistoryDevice) {
  if (await readEditableTree(device)) await database.queueSubmit(device.database, device.projectId);
  else await database.cancelSubmit(device.database, device.projectId);
}

export async function confirmPlanUpdates(_history: History, device: HistoryDevice) {
  if ((await device.getProject())?.download_state !== "downloaded") return;
  const updates = await database.listPlanUpdates(device.database, device.projectId);
  const versionIds = updates.map(({ next }) => next.id);
  await database.applyPlanUpdates(device.database, device.projectId, versionIds);
  device.focusedInput = null;
}

export async function removeDownload(_history: History, device: HistoryDevice) {
  const project = await device.getProject();
  if (project?.download_state !== "downloaded" || project.unsynced_count > 0) return;
  await database.removeProjectDownload(device.database, device.projectId);
  device.focusedInput = null;
}
