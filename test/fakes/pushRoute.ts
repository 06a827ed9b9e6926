import type { Account } from "@/domain/entities";
import { MAX_PUSH_BATCH_SIZE } from "@/domain/limits";

import type { AuthenticatedRequest, FakeRoutes } from "./fakeRoute";
import { FakeApiError, requireWriteAccess, type FakeState, type Schemas } from "./fakeState";
import { applyResponseItem } from "./responseItems";
import { applyNodeItem, applySubmitItem } from "./treeItems";

type PushItem = Schemas["PushRequest"]["items"][number];
type PushResult = Schemas["PushReply"]["results"][number];

function applyItem(state: FakeState, user: Account, deviceId: string, item: PushItem): PushResult {
  const project = state.getOrganisationProject(user, item.project_id);
  requireWriteAccess(user, project, deviceId);
  if (project.summary.status === "complete") throw new FakeApiError(409, "project_complete");
  if (item.entity === "response") return applyResponseItem(state, user, project, item);

  const accepted = { id: item.id, status: "ok", deficiency_number: null } as const;
  if (item.entity === "node") {
    return { ...accepted, server_rev: applyNodeItem(state, user, project, item) };
  }
  applySubmitItem(state, user, project, item);
  return { ...accepted, server_rev: null };
}

function applyItemOnce(state: FakeState, user: Account, deviceId: string, item: PushItem) {
  const receiptKey = `${user.id}/${item.id}`;
  try {
    const result = state.receipts.get(receiptKey) ?? applyItem(state, user, deviceId, item);
    if (result.status === "ok") state.receipts.set(receiptKey, result);
    return result;
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    return { id: item.id, status: "error", error: error.describe() } as const;
  }
}

async function pushItems({ state, request, user }: AuthenticatedRequest) {
  const { device_id, items } = (await request.json()) as Schemas["PushRequest"];
  if (items.length > MAX_PUSH_BATCH_SIZE) throw new FakeApiError(422, "invalid_request");
  const results = items.map((item) => applyItemOnce(state, user, device_id, item));
  const serverValues = results.flatMap((result) =>
    result.status === "conflict" ? result.server_value : [],
  );
  return { results, users: state.listUserNames(serverValues) } satisfies Schemas["PushReply"];
}

export const PUSH_ROUTES: FakeRoutes = {
  "POST /sync/push": { access: "user", handle: pushItems },
};
