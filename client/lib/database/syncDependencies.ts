import { formatResponseKey } from "./syncItems";
import type { NodeSyncItem, SyncItem } from "./types";

// An item depends on an earlier one if it requires a key that the earlier one provides.

function listFieldKeys({ node_id, payload }: NodeSyncItem): string[] {
  if (payload.action === "move") return [`parent_id:${node_id}`, `sort:${node_id}`];
  if (payload.action !== "patch") return [];
  const fields = (["name", "tag", "sort", "template_id"] as const).filter(
    (name) => name in payload,
  );
  const designKeys = Object.keys(payload.design_values ?? {});
  return [...fields, ...designKeys].map((field) => `${field}:${node_id}`);
}

function listProvidedKeys(item: SyncItem): string[] {
  if (item.entity === "response") return [formatResponseKey(item)];
  if (item.entity !== "node") return [];
  return item.payload.action === "add" ? [item.node_id] : listFieldKeys(item);
}

function listRequiredKeys(item: SyncItem): string[] {
  switch (item.entity) {
    case "response":
      return [item.node_id, `template_id:${item.node_id}`, formatResponseKey(item)];
    case "photo":
      return item.payload.is_referenced ? [] : [formatResponseKey(item)];
    case "node": {
      const parentId = "parent_id" in item.payload ? item.payload.parent_id : null;
      // Two edits of one field keep their order, or a retry would overwrite the later one.
      return [item.node_id, ...(parentId ? [parentId] : []), ...listFieldKeys(item)];
    }
    case "submit":
      return [];
  }
}

/** Items that hold back their dependants. Offer it items in sequence order. */
export class BlockerSet {
  private readonly blockersByKey = new Map<string, SyncItem>();

  /** rootBlocker is the item that findBlocker reports for the dependants of item. */
  add(item: SyncItem, rootBlocker: SyncItem = item): void {
    for (const key of listProvidedKeys(item)) this.blockersByKey.set(key, rootBlocker);
  }

  findBlocker(item: SyncItem): SyncItem | undefined {
    const key = listRequiredKeys(item).find((required) => this.blockersByKey.has(required));
    return key === undefined ? undefined : this.blockersByKey.get(key);
  }
}

/** Maps the id of each item for which isBlocker is true to its direct and indirect dependants. */
export function groupDependants(
  items: readonly SyncItem[],
  isBlocker: (item: SyncItem) => boolean,
): Map<string, SyncItem[]> {
  const blockers = new BlockerSet();
  const dependantsById = new Map<string, SyncItem[]>();
  // Photos come last: a photo can be older than the item that now carries its response.
  const photoItems = items.filter((item) => item.entity === "photo");
  for (const item of [...items.filter(({ entity }) => entity !== "photo"), ...photoItems]) {
    const blocker = isBlocker(item) ? item : blockers.findBlocker(item);
    if (!blocker) continue;
    blockers.add(item, blocker);
    if (blocker === item) dependantsById.set(item.id, []);
    else dependantsById.get(blocker.id)?.push(item);
  }
  return dependantsById;
}
