import {
  EMPTY_RESPONSE_CONTENT,
  type DisplayedResponse,
  type EntryMethod,
  type ResponseContent,
  type Step,
} from "@/domain/entities";
import {
  findResponseViolation,
  isContentEqual,
  pickResponseContent,
  sanitiseResponseContent,
} from "@/domain/responses";
import type { SqlConnection } from "@/lib/device/adapters";

import { readNodes } from "./displayedNodes";
import { displayResponses, overlayResponseItem } from "./displayedResponses";
import { findAffectedSteps, updateEditedProgress } from "./editedProgress";
import { EditRefusedError } from "./editRefusedError";
import { requireDownloadedProject } from "./repositories/projectRepository";
import {
  selectOwnRevisionRanges,
  selectResponseRecords,
  type OwnRevisionRange,
} from "./repositories/responseRepository";
import { selectSyncItems, upsertSyncItems } from "./repositories/syncItemRepository";
import { selectPinnedVersions } from "./repositories/templateRepository";
import { formatResponseKey, indexByResponseKey } from "./syncItems";
import type {
  ResponseEdit,
  ResponsePayload,
  ResponsesByNodeId,
  ResponseSyncItem,
  ResponseTarget,
  SavedResponses,
} from "./types";
import type { UserDatabase } from "./userDatabase";

interface ContentEdit extends ResponseTarget {
  changes: Partial<ResponseContent>;
  entryMethod: EntryMethod;
}

/**
 * Advances the displayed revision over this device's own acknowledgements, and over nothing else:
 * a pulled revision that the user has not seen must lead to a conflict.
 */
function resolveBaseRev(
  displayedRev: number | null,
  ownRange: OwnRevisionRange | undefined,
  queuedItem: ResponseSyncItem | undefined,
): number | null {
  let revision = displayedRev ?? 0;
  if (ownRange && ownRange.first_rev <= revision && revision <= ownRange.last_rev) {
    revision = ownRange.last_rev;
  }
  if (queuedItem) revision = Math.min(revision, queuedItem.payload.base_rev ?? 0);
  return revision === 0 ? null : revision;
}

function validateContent(step: Step, content: ResponseContent): void {
  const violation = findResponseViolation(step, content);
  if (!violation) return;
  const code = violation.code === "too_many_photos" ? violation.code : "invalid_response";
  throw new EditRefusedError(code, `${violation.field} of step ${step.id}: ${violation.code}`);
}

/** step_id and entry_method describe the value, so an edit that leaves the value keeps them. */
function resolveValueOrigin(
  edit: ContentEdit,
  content: ResponseContent,
  current: DisplayedResponse | undefined,
): Pick<ResponsePayload, "step_id" | "entry_method"> {
  const isValueKept =
    current !== undefined &&
    current.value_num === content.value_num &&
    current.value_text === content.value_text &&
    current.initial_num === content.initial_num;
  return isValueKept
    ? { step_id: current.step_id, entry_method: current.entry_method }
    : { step_id: edit.step.id, entry_method: edit.entryMethod };
}

/** A sent item is immutable, so it gets a successor. Any other item is replaced in place. */
export function buildResponseItem(
  database: UserDatabase,
  projectId: string,
  payload: ResponsePayload,
  queuedItem: ResponseSyncItem | undefined,
): ResponseSyncItem {
  return {
    id: database.adapters.createUuid(),
    sequence: queuedItem && queuedItem.state !== "sent" ? queuedItem.sequence : null,
    project_id: projectId,
    state: queuedItem?.state === "conflict" ? "conflict" : "pending",
    attempts: 0,
    last_error: null,
    entity: "response",
    node_id: payload.node_id,
    step_key: payload.step_key,
    payload,
  };
}

/** Null if edit leaves the content of current as it is. */
function buildPayload(
  edit: ContentEdit,
  current: DisplayedResponse | undefined,
  entry: Pick<ResponsePayload, "entered_by" | "entered_at" | "base_rev">,
): ResponsePayload | null {
  const currentContent = current ?? EMPTY_RESPONSE_CONTENT;
  const content = sanitiseResponseContent(
    Object.assign(pickResponseContent(currentContent), edit.changes),
  );
  const origin = resolveValueOrigin(edit, content, current);
  // A value kept from another template version need not fit this version's step.
  const isValueOfStep = origin.step_id === edit.step.id;
  validateContent(edit.step, isValueOfStep ? content : { ...content, value_text: null });
  if (isContentEqual(content, currentContent)) return null;
  const responseKey = { node_id: edit.nodeId, step_key: edit.step.step_key };
  return Object.assign(content, responseKey, origin, entry);
}

export async function writeResponseEdits(
  sql: SqlConnection,
  database: UserDatabase,
  projectId: string,
  edits: readonly ContentEdit[],
): Promise<Omit<SavedResponses, "project">> {
  const nodeIds = [...new Set(edits.map((edit) => edit.nodeId))];
  const editedKeys = new Set(edits.map((edit) => edit.step.step_key));
  const affectedSteps = findAffectedSteps(await selectPinnedVersions(sql, projectId), editedKeys);
  const scope = [projectId, nodeIds, affectedSteps.stepKeys] as const;
  const records = await selectResponseRecords(sql, ...scope);
  const queuedItems = await selectSyncItems(sql, "response", ...scope);
  const ownRanges = indexByResponseKey(await selectOwnRevisionRanges(sql, ...scope));
  const queued = indexByResponseKey(queuedItems);
  const responses = displayResponses(nodeIds, records, queuedItems);
  const previousResponses: ResponsesByNodeId = {};
  for (const nodeId of nodeIds) previousResponses[nodeId] = { ...responses[nodeId] };

  const entered_at = database.adapters.getCurrentTime().toISOString();
  const items = new Map<string, ResponseSyncItem>();
  const editedResponses = new Map<string, DisplayedResponse>();
  for (const edit of edits) {
    const key = formatResponseKey({ node_id: edit.nodeId, step_key: edit.step.step_key });
    const queuedItem = queued.get(key);
    const current = responses[edit.nodeId]?.[edit.step.step_key];
    const base_rev = resolveBaseRev(edit.baseRev, ownRanges.get(key), queuedItem);
    const entry = { entered_by: database.userId, entered_at, base_rev };
    const payload = buildPayload(edit, current, entry);
    if (payload) {
      const item = buildResponseItem(database, projectId, payload, queuedItem);
      items.set(key, item);
      editedResponses.set(key, overlayResponseItem(responses, item));
    } else if (current) {
      editedResponses.set(key, current);
    }
  }

  await upsertSyncItems(sql, [...items.values()]);
  const nodes = await readNodes(sql, projectId, nodeIds);
  const itemEdits = { affectedSteps, nodes, previousResponses, responses };
  const progressByNodeId = await updateEditedProgress(sql, projectId, itemEdits);
  return { responses: [...editedResponses.values()], progressByNodeId };
}

export function saveResponseEdits(
  database: UserDatabase,
  projectId: string,
  edits: readonly ResponseEdit[],
): Promise<SavedResponses> {
  return database.transaction(async (sql) => {
    await requireDownloadedProject(sql, projectId);
    const saved = await writeResponseEdits(sql, database, projectId, edits);
    return { ...saved, project: await requireDownloadedProject(sql, projectId) };
  });
}
