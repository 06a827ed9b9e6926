import { EMPTY_RESPONSE_CONTENT, type Account } from "@/domain/entities";
import { findResponseViolation, isContentEqual, sanitiseResponseContent } from "@/domain/responses";

import {
  advanceTimestamp,
  FakeApiError,
  type FakeProject,
  type FakeResponse,
  type FakeState,
  type Schemas,
} from "./fakeState";

type ResponseItem = Schemas["ResponseItem"];

function findStep(state: FakeState, project: FakeProject, stepId: string) {
  return [...project.versionsByTemplateId.keys()]
    .flatMap((templateId) => state.templatesById.get(templateId)!.versions)
    .flatMap((version) => version.steps)
    .find((step) => step.id === stepId);
}

function writeRevision(
  state: FakeState,
  user: Account,
  project: FakeProject,
  { entity_id, payload }: ResponseItem,
  content: Partial<FakeResponse>,
): FakeResponse {
  const numbers = project.deficiencyNumbersByResponseId;
  if (content.deficiency_status && !numbers.has(entity_id))
    numbers.set(entity_id, numbers.size + 1);
  const record: FakeResponse = {
    ...EMPTY_RESPONSE_CONTENT,
    ...content,
    node_id: payload.node_id,
    step_key: payload.step_key,
    step_id: payload.step_id,
    entry_method: payload.entry_method ?? "typed",
    entered_by: user.id,
    entered_at: new Date(payload.entered_at).toISOString(),
    server_rev: (project.responsesById.get(entity_id)?.record.server_rev ?? 0) + 1,
    deficiency_number: content.deficiency_status ? numbers.get(entity_id)! : null,
  };
  project.responsesById.set(entity_id, { record, changedAt: advanceTimestamp(project) });
  for (const photoId of record.photo_ids.filter((id) => !state.photosById.has(id))) {
    state.photosById.set(photoId, { projectId: project.summary.id, content: null });
  }
  project.summary.version += 1;
  if (project.summary.status === "assigned") project.summary.status = "in_progress";
  return record;
}

export function applyResponseItem(
  state: FakeState,
  user: Account,
  project: FakeProject,
  item: ResponseItem,
): Schemas["AcceptedResult"] | Schemas["ConflictResult"] {
  const { id, payload } = item;
  const step = findStep(state, project, payload.step_id);
  if (!step || !project.nodesById.has(payload.node_id)) throw new FakeApiError(404, "not_found");
  const content = sanitiseResponseContent({ ...EMPTY_RESPONSE_CONTENT, ...payload });
  const violation = findResponseViolation(step, content);
  if (violation) {
    const details = { field: violation.field, reason: violation.code };
    throw new FakeApiError(422, "invalid_response", details);
  }
  if (state.forcedConflict) {
    writeRevision(state, state.forcedConflict.user, project, item, state.forcedConflict.content);
    state.forcedConflict = null;
  }

  let record = project.responsesById.get(item.entity_id)?.record;
  if (!record || !isContentEqual(record, content)) {
    if (record && record.server_rev !== payload.base_rev) {
      return { id, status: "conflict", server_value: record };
    }
    record = writeRevision(state, user, project, item, content);
  }
  const { server_rev, deficiency_number } = record;
  return { id, status: "ok", server_rev, deficiency_number };
}
