import type { EquipmentNode } from "@/domain/entities";
import type { components } from "@/lib/api/schema.generated";

import { listNestedValues, type UniqueValue } from "./ValueLedger";

type Schemas = components["schemas"];
type NodeItem = Schemas["NodeUpsertItem"] | Schemas["NodeDeleteItem"];

export function formatDeletion(nodeId: string): UniqueValue {
  return `deletion of ${nodeId}`;
}

/** The tree that results if each edit that the server accepted is applied exactly once, in order. */
export class TreeModel {
  readonly nodesById = new Map<string, EquipmentNode>();
  readonly acceptedValues: UniqueValue[] = [];
  private readonly appliedItemIds = new Set<string>();

  constructor(nodes: readonly Schemas["NodeRecord"][]) {
    nodes.forEach(({ server_rev, ...node }) => this.nodesById.set(node.id, node));
  }

  recordPush({ items }: Schemas["PushRequest"], { results }: Schemas["PushReply"]): void {
    items.forEach((item, index) => {
      const isAccepted = results[index]?.status === "ok";
      if (item.entity !== "node" || !isAccepted || this.appliedItemIds.has(item.id)) return;
      this.appliedItemIds.add(item.id);
      this.acceptedValues.push(...listNestedValues(item.payload));
      if (item.op === "delete") this.acceptedValues.push(formatDeletion(item.entity_id));
      this.applyItem(item);
    });
  }

  private applyItem(item: NodeItem): void {
    const node = this.nodesById.get(item.entity_id)!;
    if (item.op === "delete") {
      node.deleted = true;
    } else if (item.payload.action === "add") {
      const { action, template_version_id, ...fields } = item.payload;
      const defaults = { tag: "", template_id: null, design_values: {}, deleted: false };
      this.nodesById.set(item.entity_id, { id: item.entity_id, ...defaults, ...fields });
    } else if (item.payload.action === "patch") {
      const { action, template_version_id, design_values, ...fields } = item.payload;
      Object.assign(node, fields);
      Object.assign(node.design_values, design_values);
    } else {
      const wasDeleted = this.isDeleted(node.id);
      node.parent_id = item.payload.parent_id;
      node.sort = item.payload.sort;
      if (wasDeleted && !this.isDeleted(node.id)) node.deleted = true;
    }
  }

  private isDeleted(nodeId: string | null): boolean {
    const node = nodeId === null ? undefined : this.nodesById.get(nodeId);
    return node !== undefined && (node.deleted || this.isDeleted(node.parent_id));
  }
}
