import { MAX_ATTEMPTS } from "@/lib/database/syncItems";

import * as entry from "./entryActions";
import type { History, HistoryAction } from "./History";
import type { HistoryDevice } from "./HistoryDevice";
import { changeAssignees, reviewProject, updateTemplate } from "./serverActions";
import { editTree } from "./treeActions";

// About the statement count of a sync that pushes and pulls.
const MAX_CRASH_STATEMENT_INDEX = 80;

async function syncDevice(_history: History, device: HistoryDevice) {
  if (!device.isSyncing) await device.sync();
}

/** Long enough for a refused item to become failed. */
async function syncRepeatedly(history: History, device: HistoryDevice) {
  for (let index = 0; index <= MAX_ATTEMPTS; index++) {
    if (!(await device.getProject())?.unsynced_count) return;
    await syncDevice(history, device);
  }
  await entry.retryOrDiscard(history, device);
}

async function crashDevice({ random }: History, device: HistoryDevice) {
  if (device.isSyncing) return;
  await device.crashDuringSync(random.drawInteger(MAX_CRASH_STATEMENT_INDEX));
}

/** Picks an action for a device that is waiting for a reply, where the races are. */
async function editDuringSync(history: History) {
  const device = history.devices.find(({ isSyncing, isCrashing }) => isSyncing && !isCrashing);
  if (!device) return;
  const actions = [entry.typeInFocusedInput, entry.enterValue, entry.pickConflicts];
  await history.random.drawElement(actions)!(history, device);
}

async function deliverLateRequest({ network }: History) {
  await network.deliverLateRequest();
}

export const WEIGHTED_ACTIONS: [number, HistoryAction][] = [
  [24, entry.enterValue],
  [4, entry.focusInput],
  [10, entry.typeInFocusedInput],
  [12, editDuringSync],
  [4, entry.addPhoto],
  [2, entry.removePhoto],
  [8, entry.pickConflicts],
  [1, entry.retryOrDiscard],
  [2, entry.toggleSubmit],
  [2, entry.confirmPlanUpdates],
  [1, entry.removeDownload],
  [14, editTree],
  [26, syncDevice],
  [3, syncRepeatedly],
  [5, crashDevice],
  [4, deliverLateRequest],
  [2, changeAssignees],
  [1, updateTemplate],
  [5, reviewProject],
];
