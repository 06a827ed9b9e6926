import { getProject } from "@/lib/database/projectQueries";
import {
  markProjectSubmitted,
  updateSubmitRefusal,
} from "@/lib/database/repositories/projectRepository";
import {
  deleteSyncItems,
  selectSendableSubmitItems,
  updateSyncItemStates,
} from "@/lib/database/repositories/syncItemRepository";
import type { Refusal, SubmitSyncItem } from "@/lib/database/types";

import { toPushItem } from "./pushItems";
import { toRefusal, type PushRun } from "./pushRun";
import { sendPushItems } from "./syncRequests";

function claimSubmit(run: PushRun): Promise<SubmitSyncItem | undefined> {
  return run.context.database.transaction(async (sql) => {
    const [item] = await selectSendableSubmitItems(sql, run.projectId);
    if (item) await updateSyncItemStates(sql, [item], "sent");
    return item;
  });
}

/** Resolves to null if the server accepts the Submit. */
async function sendSubmit(run: PushRun, item: SubmitSyncItem): Promise<Refusal | null> {
  try {
    const [result] = (await sendPushItems(run.context, run.deviceId, [toPushItem(item)])).results;
    if (result?.status !== "error") return null;
    return { code: result.error.code, details: result.error.details };
  } catch (error) {
    const refusal = toRefusal(error);
    if (!refusal) throw error;
    return refusal;
  }
}

async function pushSubmit(run: PushRun, item: SubmitSyncItem): Promise<void> {
  const { database, listener } = run.context;
  const projectId = item.project_id;
  const refusal = await sendSubmit(run, item);
  await database.transaction(async (sql) => {
    await deleteSyncItems(sql, [item]);
    if (refusal) await updateSubmitRefusal(sql, projectId, refusal);
    else await markProjectSubmitted(sql, projectId, item.payload.review_round);
  });
  run.outcome[refusal ? "refusedCount" : "acceptedCount"] += 1;
  listener.onProjectChanged?.(projectId, []);
  const project = refusal && (await getProject(database, projectId));
  if (project)
    listener.onNotice?.({ kind: "submit_refused", projectId, projectName: project.name });
}

/** Sends each queued Submit whose project has no other unsynced item. */
export async function pushSubmits(run: PushRun): Promise<void> {
  for (let item = await claimSubmit(run); item; item = await claimSubmit(run)) {
    await pushSubmit(run, item);
  }
}
