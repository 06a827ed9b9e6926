// An edit updates the stored progress from the few responses that it can affect. Reading every
// response of 1,000 items would take most of the time that a Fill has.

import { listAffectedSteps, updateItemProgress } from "@/domain/completion";
import type { ItemProgress, Step } from "@/domain/entities";
import type { SqlConnection } from "@/lib/device/adapters";

import type { NodesById } from "./displayedNodes";
import { selectProgress, upsertProgress } from "./repositories/progressRepository";
import type { ProgressByNodeId, ResponsesByNodeId, TemplateVersionsByTemplateId } from "./types";

export interface AffectedSteps {
  stepsByTemplateId: Map<string | null, Step[]>;
  /** The keys of those steps and of the edited ones, which may be of another template version. */
  stepKeys: string[];
}

export interface ItemEdits {
  affectedSteps: AffectedSteps;
  /** With their design values after the edit. */
  nodes: NodesById;
  /** The responses to affectedSteps.stepKeys, before and after the edit. */
  previousResponses: ResponsesByNodeId;
  responses: ResponsesByNodeId;
}

export function findAffectedSteps(
  versions: TemplateVersionsByTemplateId,
  editedStepKeys: ReadonlySet<string>,
): AffectedSteps {
  const stepsByTemplateId = new Map<string | null, Step[]>();
  for (const { template_id, steps } of Object.values(versions)) {
    stepsByTemplateId.set(template_id, listAffectedSteps(steps, editedStepKeys));
  }
  const affectedKeys = [...stepsByTemplateId.values()].flat().map((step) => step.step_key);
  return { stepsByTemplateId, stepKeys: [...new Set([...editedStepKeys, ...affectedKeys])] };
}

/** Resolves to the new progress of those nodes that are items. */
export async function updateEditedProgress(
  sql: SqlConnection,
  projectId: string,
  { affectedSteps, nodes, previousResponses, responses }: ItemEdits,
): Promise<ProgressByNodeId> {
  const progressByNodeId = await selectProgress(sql, projectId, [...nodes.keys()]);
  const entries: [string, ItemProgress][] = [];
  for (const { id, template_id, design_values } of nodes.values()) {
    const storedProgress = progressByNodeId[id];
    if (!storedProgress) continue;
    const progress = updateItemProgress(storedProgress, {
      steps: affectedSteps.stepsByTemplateId.get(template_id) ?? [],
      previousResponses: previousResponses[id] ?? {},
      responses: responses[id] ?? {},
      designValues: design_values,
    });
    progressByNodeId[id] = progress;
    entries.push([id, progress]);
  }
  await upsertProgress(sql, projectId, entries);
  return progressByNodeId;
}
