import type { ResponseKey } from "./types";
import type { UserDatabase } from "./userDatabase";

/** The number of refusals after which an item is failed and waits for Retry or Discard. */
export const MAX_ATTEMPTS = 5;

export function createSyncItemFields(database: UserDatabase, projectId: string) {
  return {
    id: database.adapters.createUuid(),
    sequence: null,
    project_id: projectId,
    state: "pending",
    attempts: 0,
    last_error: null,
  } as const;
}

export function formatResponseKey({ node_id, step_key }: ResponseKey): string {
  return `${node_id}/${step_key}`;
}

/** If several entries share a response, the last one is kept. */
export function indexByResponseKey<Entry extends ResponseKey>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map((entry) => [formatResponseKey(entry), entry]));
}

export function listNodeIds(entries: readonly { node_id: string }[]): string[] {
  return [...new Set(entries.map((entry) => entry.node_id))];
}
