import { ApiError } from "@/lib/api/apiError";
import { BlockerSet } from "@/lib/database/syncDependencies";
import { MAX_ATTEMPTS } from "@/lib/database/syncItems";
import type { Refusal, SyncItem } from "@/lib/database/types";

import type { SyncContext, SyncOutcome } from "./types";

/** The state of one pass over the queue. */
export interface PushRun {
  context: SyncContext;
  deviceId: string;
  /** Null to push every project. */
  projectId: string | null;
  /** The items that stay in the queue after this pass, and so hold back their dependants. */
  blockers: BlockerSet;
  outcome: SyncOutcome;
}

export function createPushRun(
  context: SyncContext,
  deviceId: string,
  projectId: string | null,
): PushRun {
  const outcome = { acceptedCount: 0, conflictCount: 0, refusedCount: 0 };
  return { context, deviceId, projectId, blockers: new BlockerSet(), outcome };
}

/** Null if the error says nothing about the content of the request. */
export function toRefusal(error: unknown): Refusal | null {
  if (!(error instanceof ApiError) || error.kind !== "refused") return null;
  return { code: error.code ?? "invalid_request", details: error.details };
}

export function countRefusal(item: SyncItem, { code, details }: Refusal): SyncItem {
  const attempts = item.attempts + 1;
  const state = attempts >= MAX_ATTEMPTS ? "failed" : "pending";
  return { ...item, state, attempts, last_error: { code, details } };
}
